import { TEST_LOGIN } from '../../../dev/emulators/settings';
import { fillField, pressControl } from '../userActions';

/** Fills the open account sheet and presses `submitLabel`. */
export async function submitCredentials(
  submitLabel: 'Sign in' | 'Create account',
  { email, password } = TEST_LOGIN,
): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressControl(submitLabel);
}
