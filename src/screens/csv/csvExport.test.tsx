import { screen, waitFor } from '@testing-library/react-native';
import { seedInjection, seedProduct } from '../../../test/support/doseFixtures';
import { renderApp } from '../../../test/support/renderApp';
import { openModule, pressControl } from '../../../test/support/userActions';

function seedDose(database) {
  seedProduct(database);
  seedInjection(database, { notes: '=SUM(A1)' });
}

async function openExport(seed) {
  const app = await renderApp({ seed });
  await openModule('Backup and import');
  await pressControl(/^Export as CSV/);
  return app;
}

test('an empty journal offers the import instead', async () => {
  await openExport(undefined);
  await pressControl('Import a CSV file');
  expect(await screen.findByText('Bring your history')).toBeOnTheScreen();
});

test('a module goes to the share sheet as a dated file whose notes stay text', async () => {
  const { services } = await openExport(seedDose);
  await pressControl(/^Doses, .*Export$/);
  await waitFor(() => expect(services.documents.sharedFiles).toHaveLength(1));
  const [{ fileName, content }] = services.documents.sharedFiles;
  expect(fileName).toBe('ampoule-doses-2027-01-11.csv');
  expect(content.toString()).toContain(",'=SUM(A1)");
});

test('a module without records has no button', async () => {
  await openExport(seedDose);
  expect(screen.queryByRole('button', { name: /^Sleep, / })).toBeNull();
});

test('a failed share is reported', async () => {
  const { services } = await openExport(seedDose);
  jest.spyOn(services.documents, 'shareText').mockRejectedValue(new Error('ENOSPC'));
  await pressControl(/^Doses, .*Export$/);
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
