import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { launchApp } from '../../../test/support/renderApp';
import { createPhone, dumpJournal, listFiles } from '../../../test/support/security/backupFixtures';
import { deleteAllData } from '../../../test/support/security/securityActions';
import { pressControl } from '../../../test/support/userActions';
import { DATABASE_KEY_NAME } from '../../services/startup/databaseKey';

async function openSettingsOnUsedPhone() {
  const phone = await createPhone({ photoCount: 1, settings: { weightUnit: 'lb' } });
  await phone.seedSubscriber('active');
  await launchApp(phone);
  await phone.documents.shareText('weights.csv', 'date,kg');
  phone.cachedImageUris.add('file:///cache/picked.jpg');
  await pressControl('Settings');
  return phone;
}

async function listStoredData(phone) {
  return {
    files: listFiles(phone),
    rows: Object.values((await dumpJournal(phone)).tables).flat(),
    secretNames: [...phone.secretStorage.items.keys()],
    plainItems: [...phone.plainStorage.items],
    reminderIds: await phone.reminders.listIds(),
    cachedImageUris: [...phone.cachedImageUris],
  };
}

test('after Delete all, the phone holds only what a first launch creates', async () => {
  const newPhone = createTestServices();
  await launchApp(newPhone);
  const expectedData = await listStoredData(newPhone);
  screen.unmount();

  const phone = await openSettingsOnUsedPhone();
  const oldKey = phone.secretStorage.items.get(DATABASE_KEY_NAME);
  await deleteAllData();
  await screen.findByText('I understand and accept');

  expect(await listStoredData(phone)).toEqual(expectedData);
  expect(phone.secretStorage.items.get(DATABASE_KEY_NAME)).not.toBe(oldKey);
});

test('Delete all signs out', async () => {
  const phone = await openSettingsOnUsedPhone();
  const signOut = jest.spyOn(phone.account, 'signOut');
  await deleteAllData();
  await screen.findByText('I understand and accept');
  expect(signOut).toHaveBeenCalled();
});

test('declining the second confirmation deletes nothing', async () => {
  const phone = await openSettingsOnUsedPhone();
  const expectedJournal = await dumpJournal(phone);
  await pressControl(/^Delete all data/);
  await pressControl('Continue');
  await pressControl('Keep my data');
  expect(await dumpJournal(phone)).toEqual(expectedJournal);
});

test('a deletion that fails halfway says so and can be finished', async () => {
  const phone = await openSettingsOnUsedPhone();
  jest.spyOn(phone.photoStore, 'deleteAll').mockRejectedValueOnce(new Error('Permission denied'));
  await deleteAllData();
  await pressControl('Delete again');
  await screen.findByText('I understand and accept');
  expect(await phone.photoStore.listFileNames()).toEqual([]);
});
