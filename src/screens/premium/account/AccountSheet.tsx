import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/Notice';
import { SheetPanel } from '../../../components/overlays/SheetPanel';
import { Row } from '../../../components/Stack';
import {
  CREDENTIALS_SCHEMAS,
  MAX_EMAIL_LENGTH,
  MIN_PASSWORD_LENGTH,
  type AccountAction,
  type Credentials,
} from '../../../domain/premium/credentials';
import { usePremiumStore } from '../../../hooks/usePremium';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServices } from '../../../hooks/useServices';
import { PasswordField } from './PasswordField';
import { useAccountSubmission } from './useAccountSubmission';

interface ActionContent {
  title: string;
  message: string;
  submitLabel: string;
  links: { label: string; action: AccountAction }[];
}

const CONTENT: Record<AccountAction, ActionContent> = {
  signUp: {
    title: 'Create your account',
    message: 'It holds your subscription and nothing else. Your journal stays on this phone.',
    submitLabel: 'Create account',
    links: [{ label: 'I already have an account', action: 'signIn' }],
  },
  signIn: {
    title: 'Welcome back',
    message: 'Sign in with the e-mail that you subscribed with.',
    submitLabel: 'Sign in',
    links: [
      { label: 'Forgot password?', action: 'resetPassword' },
      { label: 'Create an account', action: 'signUp' },
    ],
  },
  resetPassword: {
    title: 'Reset your password',
    message: 'You will get an e-mail with a link for choosing a new one.',
    submitLabel: 'Send link',
    links: [{ label: 'Back to sign in', action: 'signIn' }],
  },
};

interface AccountSheetProps {
  initialAction: AccountAction;
  /** Called after a sign-in, and when the user dismisses the sheet. */
  onClose(): void;
}

export function AccountSheet({ initialAction, onClose }: AccountSheetProps): ReactElement {
  const { account } = useServices();
  const store = usePremiumStore();
  const [action, setAction] = useState(initialAction);
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const form = useRecordForm(CREDENTIALS_SCHEMAS[action], { email: '', password: '' });
  const { isSubmitting, errorMessage, clearError, submit } = useAccountSubmission(
    form,
    sendCredentials,
  );
  const { title, message, submitLabel, links } = CONTENT[action];
  const hasPassword = action !== 'resetPassword';

  async function sendCredentials(credentials: Credentials): Promise<void> {
    if (action === 'resetPassword') {
      await account.sendPasswordReset(credentials.email);
      setResetEmail(credentials.email);
      setAction('signIn');
      return;
    }
    await account[action](credentials);
    store.getState().setSignedIn(true);
    onClose();
  }

  function switchAction(nextAction: AccountAction): void {
    form.clearErrors();
    clearError();
    setResetEmail(null);
    setAction(nextAction);
  }

  return (
    <SheetPanel title={title} onClose={onClose}>
      <AppText color="secondary">{message}</AppText>
      {resetEmail ? (
        <Notice
          tone="success"
          icon="mail"
          message={`If ${resetEmail} has an account, a reset link is on its way.`}
        />
      ) : null}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
        enterKeyHint={hasPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={hasPassword ? () => form.setFocus('password') : submit}
      />
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          hint={action === 'signUp' ? `${MIN_PASSWORD_LENGTH} characters or more.` : undefined}
          isNew={action === 'signUp'}
          onSubmit={submit}
        />
      )}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={submitLabel} variant="primary" isBusy={isSubmitting} onPress={submit} />
      <Row gap="none" justify="center" isWrapping>
        {links.map((link) => (
          <Button
            key={link.action}
            label={link.label}
            variant="plain"
            isCompact
            isDisabled={isSubmitting}
            onPress={() => switchAction(link.action)}
          />
        ))}
      </Row>
    </SheetPanel>
  );
}
