import { TEST_TIME_ZONE } from '../../../test/support/testClock';
import { parseTimestamp } from '../../../test/support/trendsFixtures';
import { getCaptureTimestamp } from './captureTimestamp';

const NOW = parseTimestamp('2027-01-11 10:00');

test('an EXIF time is read as local time', () => {
  expect(getCaptureTimestamp('2026:10:17 07:33:12', NOW, TEST_TIME_ZONE)).toEqual({
    at: Date.parse('2026-10-17T05:33:00Z'),
    localDate: '2026-10-17',
    localTime: '07:33',
  });
});

test.each([undefined, '', '0000:00:00 00:00:00', '2026:02:30 08:00:00', '2027:01:11 10:01:00'])(
  'the EXIF time %j gives the current time',
  (exifDateTime) => {
    expect(getCaptureTimestamp(exifDateTime, NOW, TEST_TIME_ZONE)).toBe(NOW);
  },
);
