import { seedDemoJournal } from '../../../dev/demo/seedDemoJournal';
import { createTestJournal } from '../../../test/support/createTestJournal';
import { seedInjection, seedProduct } from '../../../test/support/doseFixtures';
import { seedLabPanel } from '../../../test/support/labFixtures';
import { seedCrowdedJournal } from '../../../test/support/report/seedCrowdedJournal';
import { createTestFormatter } from '../../../test/support/testLocale';
import { parseTimestamp, seedMetrics } from '../../../test/support/trendsFixtures';
import { saveWaterLog } from '../../database/waterRepository';
import { DISCLAIMER } from '../../domain/disclaimer';
import { getPaperSize } from '../../domain/report/paperSize';
import { listDates } from '../../domain/time/localDate';
import { buildReport } from './buildReport';
import { renderReportHtml } from './renderReportHtml';

const TODAY = '2027-01-11';
let database;

beforeEach(async () => {
  ({ database } = await createTestJournal());
});

function buildFor(modules, overrides = {}) {
  return buildReport({
    database,
    modules,
    range: { from: '2026-12-13', to: TODAY },
    today: TODAY,
    subjectName: '',
    formatter: createTestFormatter(),
    markedProductId: null,
    ...overrides,
  });
}

async function renderFor(modules, overrides) {
  return renderReportHtml(await buildFor(modules, overrides), getPaperSize('GB'));
}

test('an empty section says so', async () => {
  expect((await buildFor(['sleep'])).sections).toEqual([
    { title: 'Sleep', blocks: [{ type: 'note', text: 'Nothing was recorded in this period.' }] },
  ]);
});

test('the summary lists each dose change', async () => {
  seedProduct(database);
  seedInjection(database, { localDate: '2026-12-20', dose: 2.5 });
  seedInjection(database, { localDate: '2026-12-27', dose: 2500, unit: 'mcg' });
  seedInjection(database, { localDate: '2027-01-03', dose: 5 });
  const [, productTable] = (await buildFor(['doses'])).summary;
  expect(productTable.rows).toEqual([['BPC-157', '2.5 mg, then 5 mg from 3 Jan 2027', '3', '–']]);
});

test('a dose in syringe units also states its amount of substance', async () => {
  seedProduct(database, { strength: 5, volumeMl: 2 });
  seedInjection(database, { dose: 10, unit: 'units' });
  const [, productTable] = (await buildFor(['doses'])).summary;
  expect(productTable.rows[0]).toContain('0.25 mg (10 units)');
});

test('a product’s chart is split by unit where doses cannot be converted', async () => {
  seedProduct(database);
  seedInjection(database, { dose: 2.5 });
  seedInjection(database, { dose: 500, unit: 'mcg' });
  seedInjection(database, { dose: 4, unit: 'IU' });
  const [{ blocks }] = (await buildFor(['doses'])).sections;
  expect(blocks.filter(({ type }) => type === 'chart')).toMatchObject([
    {
      title: 'BPC-157 (mg per dose)',
      description: { layers: [{ points: [{ y: 2.5 }, { y: 0.5 }] }] },
    },
    { title: 'BPC-157 (IU per dose)', description: { layers: [{ points: [{ y: 4 }] }] } },
  ]);
});

test('the summary lists an injected product before a later capsule', async () => {
  seedProduct(database, { id: 'capsule', name: 'Amino blend', form: 'capsule' });
  seedProduct(database);
  seedInjection(database, { localDate: '2027-01-04' });
  seedInjection(database, { productId: 'capsule', siteCode: null });
  const [, productTable] = (await buildFor(['doses'])).summary;
  expect(productTable.rows.map(([name]) => name)).toEqual(['BPC-157', 'Amino blend']);
});

test('each shortened summary table says where its other rows are', async () => {
  seedCrowdedJournal(database, TODAY);
  const [, ...tables] = (await buildFor(['doses', 'sideEffects', 'bloodwork'])).summary;
  expect(tables.map(({ title }) => title)).toEqual([
    'Products and dose changes (26 more under Doses)',
    'Most frequent side effects (26 more under Side effects)',
    'Flagged at the latest test (26 more under Bloodwork)',
  ]);
});

test('the Doses section lists every product when the summary cannot', async () => {
  seedCrowdedJournal(database, TODAY);
  const [{ blocks }] = (await buildFor(['doses'])).sections;
  expect(blocks.find(({ title }) => title === 'Products and dose changes').rows).toHaveLength(30);
});

test('a long period lists only first doses, changes and doses with a note', async () => {
  seedProduct(database);
  const range = { from: '2026-01-12', to: TODAY };
  for (const localDate of listDates(range)) {
    const notes = localDate === '2026-03-01' ? 'Bruised' : '';
    seedInjection(database, { localDate, notes, dose: localDate < '2026-06-01' ? 1 : 2 });
  }
  const { sections } = await buildFor(['doses'], { range });
  const dates = sections[0].blocks.at(-1).rows.map(([date]) => date);
  expect(dates).toEqual(['12 Jan 2026', '1 Mar 2026', '1 Jun 2026']);
});

test('the weight change is in the user’s unit', async () => {
  seedMetrics(database, 'weight', { '2026-12-12': 95, '2026-12-20': 90, '2027-01-10': 88 });
  const formatter = createTestFormatter({ weightUnit: 'lb' });
  const [{ figures }] = (await buildFor(['weight'], { formatter })).summary;
  expect(figures).toEqual([
    { label: 'Weight change', value: '−4.4 lb', detail: '198.4 lb to 194.0 lb' },
  ]);
});

test('an average leaves out today’s partial total', async () => {
  saveWaterLog(database, { id: 'a', ml: 2000, ...parseTimestamp('2027-01-10') });
  saveWaterLog(database, { id: 'b', ml: 250, ...parseTimestamp(TODAY) });
  const [{ figures }] = (await buildFor(['nutrition'])).summary;
  expect(figures).toEqual([{ label: 'Water', value: '2,000 ml', detail: 'average of 1 day' }]);
});

test('a month’s average leaves out today’s partial total', async () => {
  saveWaterLog(database, { id: 'a', ml: 2000, ...parseTimestamp('2027-01-10') });
  saveWaterLog(database, { id: 'b', ml: 250, ...parseTimestamp(TODAY) });
  const { sections } = await buildFor(['nutrition'], { range: { from: '2026-01-12', to: TODAY } });
  expect(sections[0].blocks.at(-1).rows).toEqual([['Jan 2027', '2,000 ml']]);
});

test('the flagged labs figure says how many markers are flagged at their latest test', async () => {
  seedLabPanel(database, '2026-12-14', [{ value: 6.2 }]);
  seedLabPanel(database, '2027-01-04', [{ value: 5.3 }, { name: 'ALT', value: 60 }]);
  const [{ figures }] = (await buildFor(['bloodwork'])).summary;
  expect(figures).toEqual([
    { label: 'Flagged labs', value: '2', detail: 'of 3 results, 1 still flagged' },
  ]);
});

test('a year is tabulated by month', async () => {
  seedMetrics(database, 'mood', { '2026-03-01': 2, '2026-03-31': 3, '2026-04-01': 5 });
  const { sections } = await buildFor(['ratings'], { range: { from: '2026-01-12', to: TODAY } });
  expect(sections[0].blocks.at(-1).rows).toEqual([
    ['Mar 2026', '2.5 / 5'],
    ['Apr 2026', '5.0 / 5'],
  ]);
});

test('the weight chart names no product when doses are left out', async () => {
  seedDemoJournal(database, {
    now: parseTimestamp(TODAY),
    timeZone: 'Europe/Berlin',
    dayCount: 30,
  });
  expect(await renderFor(['weight'])).not.toMatch(/Tirzepatide|BPC|\d mg/);
});

test('the user’s text stays text', async () => {
  const markup = '<script>alert(1)</script>';
  seedProduct(database, { name: markup });
  seedInjection(database, { notes: markup });
  seedMetrics(database, 'weight', { '2027-01-10': 88 });
  const html = await renderFor(['doses', 'weight'], { subjectName: markup });
  expect(html).not.toContain('<script');
  expect(html).toContain('&#60;script&#62;alert(1)');
});

test('the disclaimer stands at the start and at the end', async () => {
  const parts = (await renderFor(['sleep'])).split(DISCLAIMER);
  expect(parts.map((part) => part.includes('<section'))).toEqual([false, true, false]);
});
