import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/emulators/settings';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { submitCredentials } from '../support/premium/accountActions';
import { launchApp } from '../support/renderApp';
import { openBackupFile } from '../support/security/securityActions';
import {
  fillField,
  openModule,
  pickDateOrTime,
  pressControl,
  setSwitch,
  startEntry,
} from '../support/userActions';

// Unless its comment says otherwise, each action starts and ends on Home.

const PASSPHRASE = 'correct horse battery';

async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
}

async function returnHome(): Promise<void> {
  await pressControl('Back');
  await pressControl('Home', /tab/);
}

/** Starts on the welcome screen. */
export async function completeOnboarding(): Promise<void> {
  await setSwitch('I understand and accept', true);
  await pressControl('Continue');
  await pressControl('Next');
  await pressControl('Start my journal');
}

/** 30 mg, low at 15 mg. Mondays at 09:00: 2.5 mg, and 5 mg from 1 February. */
export async function addWeeklyPen(phone: TestServices): Promise<void> {
  await pressControl('Add first product');
  await pressControl('Pen');
  await fillFields({
    Name: 'Tirzepatide',
    Strength: '30',
    'Quantity on hand': '30',
    'Reorder at': '15',
  });
  await pressControl('Save product');
  await pressControl('Add schedule');
  await fillField('Dose', '2.5');
  await pressControl('Add a dose change');
  await pickDateOrTime(phone, 'From', '2027-02-01');
  await fillField('New dose', '5');
  await pressControl('Save schedule');
}

/** Two vials of 5 mg in 2 ml. Daily at 20:00: 10 syringe units, which is 0.1 ml or 0.25 mg. */
export async function addDailyVial(phone: TestServices): Promise<void> {
  await startEntry('Product');
  await fillFields({
    Name: 'BPC-157',
    Strength: '5',
    'Liquid in one vial': '2',
    'Quantity on hand': '10',
  });
  await pressControl('Save product');
  await openModule('Schedules');
  await pressControl('New schedule');
  await pressControl(/^Product: /);
  await pressControl(/^BPC-157/);
  await fillField('Dose', '10');
  await pressControl('units');
  await pressControl('At an interval');
  await fillField('Every', '1');
  await pickDateOrTime(phone, 'Time', '20:00');
  await pressControl('Save schedule');
  await returnHome();
}

export async function logWeight(kilogramsText: string): Promise<void> {
  await startEntry('Weight');
  await fillField('Weight', kilogramsText);
  await pressControl('Save weight');
}

export async function logHbA1c(percentText: string): Promise<void> {
  await startEntry('Lab results');
  await fillFields({
    Name: 'HbA1c',
    Result: percentText,
    Unit: '%',
    'Lower limit': '4.5',
    'Upper limit': '5.6',
  });
  await pressControl('Save results');
}

export async function logNausea(): Promise<void> {
  await startEntry('Side effect');
  await pressControl('Nausea');
  await pressControl('3, Moderate');
  await pressControl('Save side effect');
}

/** A night of quality 4 that began at 23:00. */
export async function logSleep(phone: TestServices, wakeTime: string): Promise<void> {
  await startEntry('Sleep');
  await pickDateOrTime(phone, 'Bedtime time', '23:00');
  await pickDateOrTime(phone, 'Wake time', wakeTime);
  await pressControl('4, Good');
  await pressControl('Save sleep');
}

/** A meal of 4 × 30 + 4 × 40 + 9 × 10 = 370 kcal, 500 ml of water and a mood of 3. */
export async function logFirstLunch(): Promise<void> {
  await pressControl('Add first meal');
  await fillFields({ Name: 'Chicken and rice', Protein: '30', Carbs: '40', Fat: '10' });
  await pressControl('Save meal');
  await pressControl('Add first drink');
  await fillField('Amount', '500');
  await pressControl('Save drink');
  await pressControl('Add first mood');
  await pressControl('3, Okay');
  await pressControl('Save mood');
}

/** The same meal, 250 ml of water and a mood of 4, through Home's shortcuts. */
export async function repeatLunch(): Promise<void> {
  await pressControl('Add 250 ml of water');
  await pressControl('Log mood 4, Good');
  await pressControl('Repeat a meal');
  await pressControl(/^Chicken and rice, /);
}

export async function startTrial(): Promise<void> {
  await openModule('Report');
  await pressControl('Start 3-day free trial');
  await pressControl('I already have an account');
  await submitCredentials('Sign in');
  await screen.findByRole('button', { name: 'Create PDF' });
  await returnHome();
}

export async function buySubscription(): Promise<void> {
  await openModule('Report');
  await pressControl('Subscribe');
  await screen.findByRole('button', { name: 'Create PDF' });
  await returnHome();
}

/** Returns the text of the 30-day report, and ends on the Report screen. */
export async function createReportText({ documents }: TestServices): Promise<string> {
  const previousFileCount = documents.sharedFiles.length;
  await openModule('Report');
  await pressControl('30 days');
  await pressControl('Create PDF');
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(previousFileCount + 1));
  const html = String(documents.sharedFiles.at(-1)?.content);
  return html.replace(/<(style|svg).*?<\/\1>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

/** Backs up `oldPhone`, then restores the journal and the subscription on the returned phone. */
export async function moveToNewPhone(oldPhone: TestServices): Promise<TestServices> {
  await openModule('Backup and import');
  await pressControl('Create a backup');
  await fillFields({ Passphrase: PASSPHRASE, 'Repeat the passphrase': PASSPHRASE });
  await pressControl('Create and share');
  await pressControl('Yes, it is saved');
  screen.unmount();

  const newPhone = createTestServices();
  newPhone.clock.advanceTime(oldPhone.clock.getTime() - newPhone.clock.getTime());
  newPhone.fakeStore.setPurchase('active', TEST_LOGIN.email);
  const uri = join(newPhone.directory, 'received.ampoule');
  writeFileSync(uri, oldPhone.documents.sharedFiles.at(-1)?.content ?? '');
  await launchApp(newPhone);
  await openBackupFile(newPhone, { uri, passphrase: PASSPHRASE });
  await pressControl('Restore this backup');
  await screen.findByText('Backup restored');
  await openModule('Report');
  await pressControl('Restore purchase');
  await submitCredentials('Sign in');
  await screen.findByRole('button', { name: 'Create PDF' });
  await returnHome();
  return newPhone;
}
