import Papa from 'papaparse';
import { seedDemoJournal } from '../../dev/demo/seedDemoJournal';
import { createTestJournal } from '../../test/support/createTestJournal';
import { seedInjection, seedProduct } from '../../test/support/doseFixtures';
import { TEST_TIME_ZONE } from '../../test/support/testClock';
import { createTestFormatter } from '../../test/support/testLocale';
import { createTimestamp } from '../domain/time/timestamp';
import { exportModule, listModulesWithRecords } from './exportRepository';
import { setProductColumns } from './productsRepository';
import { saveSchedule } from './schedulesRepository';
import { activityDays } from './schema/activity';
import { waterLogs } from './schema/food';
import { labMarkers, labPanels } from './schema/labs';

const NOW = createTimestamp('2027-01-11', '10:00', TEST_TIME_ZONE);

let database;
beforeEach(async () => {
  ({ database } = await createTestJournal());
});

const exportLines = (module, units) =>
  exportModule(database, module, createTestFormatter(units)).trim().split('\r\n');

test('lists only the modules that have records', () => {
  seedProduct(database);
  expect(listModulesWithRecords(database)).toEqual(['inventory']);
});

test('a note that is a formula or markup stays text', () => {
  seedProduct(database);
  seedInjection(database, { notes: '<script>' });
  seedInjection(database, { localDate: '2027-01-09', notes: '=SUM(A1)' });
  expect(exportLines('doses')).toEqual([
    'Date,Time,Product,Dose,Unit,Site,Notes',
    "2027-01-09,09:00,BPC-157,2.5,mg,Left thigh,'=SUM(A1)",
    '2027-01-10,09:00,BPC-157,2.5,mg,Left thigh,<script>',
  ]);
});

test('the doses of a deleted product keep its name', () => {
  const { id } = seedProduct(database);
  seedInjection(database);
  setProductColumns(database, id, { deletedAt: NOW.at });
  expect(exportLines('doses')[1]).toContain('BPC-157');
});

test('water is in the unit that its header names', () => {
  database
    .insert(waterLogs)
    .values({ id: 'drink', ...NOW, ml: 473 })
    .run();
  expect(exportLines('water', { volumeUnit: 'oz' })).toEqual([
    'Date,Time,Water (oz)',
    '2027-01-11,10:00,16',
  ]);
});

test('a schedule lists its dose changes', () => {
  const rule = {
    dose: 1,
    unit: 'mg',
    recurrence: { kind: 'weekdays', weekdays: [1] },
    time: '08:00',
    startsOn: '2027-01-11',
    endsOn: null,
    cycle: null,
    doseChanges: [{ startsOn: '2027-02-08', dose: 1.5 }],
  };
  const productId = seedProduct(database).id;
  saveSchedule(
    database,
    { ...rule, scheduleId: 'weekly', productId, isPaused: false },
    '2027-01-11',
  );
  expect(exportLines('schedules')[1]).toMatch(
    /^BPC-157,1,mg,.*08:00,2027-01-11,,1.5 mg from 2027-02-08,Active$/,
  );
});

test('a missing activity value is blank', () => {
  const workouts = [{ type: 'Walking', minutes: 30 }];
  database
    .insert(activityDays)
    .values({ localDate: '2027-01-10', steps: 0, activeKcal: null, workouts })
    .run();
  expect(exportLines('activity')[1]).toBe('2027-01-10,0,,Walking 30 min');
});

test('a lab result keeps its comparator', () => {
  database.insert(labPanels).values({ id: 'panel', localDate: '2027-01-05' }).run();
  const marker = {
    name: 'CRP',
    nameKey: 'crp',
    comparator: '<',
    value: 0.5,
    unit: 'mg/L',
    refHigh: 3,
  };
  database
    .insert(labMarkers)
    .values({ ...marker, id: 'crp', panelId: 'panel', sortIndex: 0 })
    .run();
  expect(exportLines('bloodwork')[1]).toBe('2027-01-05,,CRP,<,0.5,mg/L,,3');
});

test('each module of a full journal is a well-formed table with rows', () => {
  seedDemoJournal(database, { now: NOW, timeZone: TEST_TIME_ZONE, dayCount: 120, seed: 3 });
  const modules = listModulesWithRecords(database);
  const validModules = modules.filter((module) => {
    const { data, errors } = Papa.parse(exportLines(module).join('\r\n'), { header: true });
    return data.length > 0 && errors.length === 0;
  });
  expect(validModules).toEqual(modules);
  expect(modules.length).toBeGreaterThan(8);
});
