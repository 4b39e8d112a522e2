import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';

/** Presses the visible control whose accessible name is `label`. */
export async function pressControl(
  label: string | RegExp,
  role: RegExp = /^(button|tab|radio|checkbox)$/,
): Promise<void> {
  const control = await screen.findByRole(role, { name: label });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
  const control = await screen.findByRole('switch', { name: label });
  await act(async () => fireEvent(control, 'valueChange', value));
}

/** Opens the date or time box `label` and picks `value` (`YYYY-MM-DD` or `HH:mm`). */
export async function pickDateOrTime(
  services: TestServices,
  label: string,
  value: string,
): Promise<void> {
  services.dateTimePicker.open.mockResolvedValueOnce(value);
  await pressControl(new RegExp(`^${label}: `));
}

/** Opens a module by its name on the More tab. */
export async function openModule(name: string): Promise<void> {
  await pressControl('More', /tab/);
  await pressControl(new RegExp(`^${name}(,|$)`), /button/);
}

/** Opens a form through the plus sheet on Home. */
export async function startEntry(name: string): Promise<void> {
  await pressControl('New entry');
  await pressControl(name);
}

/** Sends the app to the background, lets `durationMs` pass and brings it back. */
export async function backgroundApp(services: TestServices, durationMs: number): Promise<void> {
  await act(async () => services.lifecycle.setState('background'));
  services.clock.advanceTime(durationMs);
  await act(async () => services.lifecycle.setState('active'));
}
