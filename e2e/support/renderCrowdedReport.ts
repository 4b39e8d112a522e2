import { seedDemoJournal } from '../../dev/demo/seedDemoJournal';
import { createFormatter } from '../../src/domain/format/formatter';
import { getPaperSize } from '../../src/domain/report/paperSize';
import { createInitialReportValues, MAX_NAME_LENGTH } from '../../src/domain/report/reportOptions';
import { getTrailingRange } from '../../src/domain/time/localDate';
import { createTimestamp } from '../../src/domain/time/timestamp';
import { buildReport } from '../../src/services/report/buildReport';
import { renderReportHtml } from '../../src/services/report/renderReportHtml';
import { createTestJournal } from '../../test/support/createTestJournal';
import { seedCrowdedJournal } from '../../test/support/report/seedCrowdedJournal';
import { TEST_TIME_ZONE } from '../../test/support/testClock';
import { TEST_LOCALE } from '../../test/support/testLocale';

const TODAY = '2027-01-11';
const US_LOCALE = {
  ...TEST_LOCALE,
  languageTag: 'en-US',
  regionCode: 'US',
  uses24HourClock: false,
};

/** The HTML of a crowded 90-day report in pounds and ounces, on US Letter, the shorter paper. */
export async function renderCrowdedReport(): Promise<string> {
  const { database } = await createTestJournal();
  const now = createTimestamp(TODAY, '08:30', TEST_TIME_ZONE);
  seedDemoJournal(database, { now, timeZone: TEST_TIME_ZONE, dayCount: 120 });
  seedCrowdedJournal(database, TODAY);
  const report = await buildReport({
    ...createInitialReportValues(TODAY),
    range: getTrailingRange(TODAY, 90),
    subjectName: 'Alexandra '.repeat(MAX_NAME_LENGTH / 10).trim(),
    database,
    photoStore: { readDataUri: async () => null },
    formatter: createFormatter(US_LOCALE, { weightUnit: 'lb', volumeUnit: 'oz' }),
    today: TODAY,
    markedProductId: null,
  });
  return renderReportHtml(report, getPaperSize(US_LOCALE.regionCode));
}
