import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { readCsvFixture } from '../../../test/support/csvFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { openModule, pressControl } from '../../../test/support/userActions';
import { injections } from '../../database/schema/doses';
import { waterLogs } from '../../database/schema/food';
import { bodyMetrics } from '../../database/schema/progress';
import { MAX_IMPORT_BYTES } from '../../domain/import/parseImportFile';

async function openImport() {
  const app = await renderApp();
  await openModule('Backup and import');
  await pressControl(/^Import from CSV/);
  return app;
}

async function chooseFile(text) {
  const app = await openImport();
  app.services.documents.queuePick('history.csv', text);
  await pressControl('Choose a file');
  return app;
}

test('cancelling the picker keeps the introduction', async () => {
  await openImport();
  await pressControl('Choose a file');
  expect(screen.getByText('Bring your history')).toBeOnTheScreen();
});

test('the preview shows the date range, new products and skipped rows', async () => {
  await chooseFile(readCsvFixture('shotsy-localized'));
  expect(await screen.findByText('3 Nov 2025 to 10 Nov 2025')).toBeOnTheScreen();
  expect(screen.getByText('TB-500')).toBeOnTheScreen();
  expect(screen.getByText('“Tirzepatide 5mg” is not marked as taken.')).toBeOnTheScreen();
});

test('the same file adds nothing the second time', async () => {
  const { services, database } = await chooseFile(readCsvFixture('shotsy-us'));
  await pressControl('Import 8 records');
  services.documents.queuePick('history.csv', readCsvFixture('shotsy-us'));
  await pressControl('Import another file');
  expect(await screen.findByText('8 records are already in your journal.')).toBeOnTheScreen();
  expect(database.select().from(injections).all()).toHaveLength(3);
});

test('an ambiguous file cannot continue until each question is answered', async () => {
  await chooseFile(readCsvFixture('ambiguous'));
  await pressControl('Pounds');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('an ambiguous file is imported as answered', async () => {
  const { database } = await chooseFile(readCsvFixture('ambiguous'));
  await pressControl('Pounds');
  await pressControl('Day first');
  await pressControl('Continue');
  await pressControl('Import 2 records');
  await screen.findByText('2 records added to your journal.');
  expect(database.select().from(bodyMetrics).all()).toMatchObject([
    { localDate: '2025-08-04', value: expect.closeTo(80.01) },
    { localDate: '2025-08-05', value: expect.closeTo(79.74) },
  ]);
});

test('a Water column without a unit is imported in the unit that the user picks', async () => {
  const { database } = await chooseFile('Date,Shot,Water\n2025-09-05,,64');
  await pressControl('oz');
  await pressControl('Continue');
  await pressControl('Import 1 record');
  await screen.findByText('1 record added to your journal.');
  expect(database.select().from(waterLogs).all()).toMatchObject([{ ml: expect.closeTo(1892.71) }]);
});

test('the preview shows the range of the daily water totals', async () => {
  await chooseFile('Date,Shot,Water (L)\n2025-09-05,,1.5\n2025-09-06,,2');
  expect(await screen.findByText('1,500 to 2,000 ml a day')).toBeOnTheScreen();
});

test('skipping the Water column keeps the rest of the file and the earlier answers', async () => {
  await chooseFile('Date,Shot,Weight,Water\n2025-09-05,,180,64');
  await pressControl('Pounds');
  await pressControl('Continue');
  await pressControl('Skip');
  await pressControl('Continue');
  expect(await screen.findByRole('button', { name: 'Import 1 record' })).toBeOnTheScreen();
});

test('a file over 20 MB is refused without being read', async () => {
  const { services } = await openImport();
  const readText = jest.fn();
  jest
    .spyOn(services.documents, 'pickDocument')
    .mockResolvedValue({ name: 'huge.csv', uri: '', byteCount: MAX_IMPORT_BYTES + 1, readText });
  await pressControl('Choose a file');
  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('a file without known columns says what it needs', async () => {
  await chooseFile('Name,Phone\nKim,555');
  expect(await screen.findByText(/needs a Date column/)).toBeOnTheScreen();
});

test('a file that cannot be opened gets a message', async () => {
  const { services } = await openImport();
  jest.spyOn(services.documents, 'pickDocument').mockRejectedValue(new Error('EACCES'));
  await pressControl('Choose a file');
  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

test('a failed import keeps the preview and can be repeated', async () => {
  const { database } = await chooseFile(readCsvFixture('scale'));
  database.run(
    sql`CREATE TRIGGER refuse BEFORE INSERT ON bodyMetrics BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
  );
  await pressControl('Import 2 records');
  await screen.findByText(/out of storage/);
  database.run(sql`DROP TRIGGER refuse`);
  await pressControl('Import 2 records');
  expect(await screen.findByText('2 records added to your journal.')).toBeOnTheScreen();
});

test('skipped rows beyond the first four appear on request', async () => {
  await chooseFile(`Date,Weight (kg)\n${'2025-03-28,n/a\n'.repeat(6)}`);
  await pressControl('Show more: Skipped');
  expect(screen.getByText('Line 7')).toBeOnTheScreen();
});
