import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct, VIAL } from '../../test/support/doseFixtures';
import { listDosedProducts, listMarkedDoses } from './doseMarksRepository';

const RANGE = { from: '2027-01-05', to: '2027-01-10' };

async function listDoseDates(loggedDates) {
  const { database } = await createTestJournal();
  seedProduct(database);
  loggedDates.forEach((localDate) => seedInjection(database, { localDate }));
  return listMarkedDoses(database, VIAL.id, RANGE).map(({ localDate }) => localDate);
}

test('the doses of a range follow the last one before it', async () => {
  expect(await listDoseDates(['2026-12-20', '2026-12-27', '2027-01-06', '2027-01-11'])).toEqual([
    '2026-12-27',
    '2027-01-06',
  ]);
});

test('a product that starts in the range lists its first dose', async () => {
  expect(await listDoseDates(['2027-01-05'])).toEqual(['2027-01-05']);
});

test('a product without doses is not offered', async () => {
  const { database } = await createTestJournal();
  seedProduct(database);
  seedProduct(database, { id: 'unused', name: 'Unused' });
  seedInjection(database);
  expect(listDosedProducts(database)).toEqual([{ id: VIAL.id, name: VIAL.name }]);
});
