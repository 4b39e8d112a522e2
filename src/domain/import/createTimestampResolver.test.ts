import { listDates } from '../time/localDate';
import { createTimestamp } from '../time/timestamp';
import { createTimestampResolver } from './createTimestampResolver';

test.each(['Europe/Berlin', 'America/Santiago', 'Africa/Casablanca', 'Australia/Lord_Howe'])(
  'equals createTimestamp on each day of a year in %s',
  (timeZone) => {
    const resolveTimestamp = createTimestampResolver(timeZone);
    const wallClocks = listDates({ from: '2025-01-01', to: '2025-12-31' }).flatMap((date) =>
      ['00:00', '02:30', '23:59'].map((time) => [date, time]),
    );
    expect(wallClocks.map(([date, time]) => resolveTimestamp(date, time))).toEqual(
      wallClocks.map(([date, time]) => createTimestamp(date, time, timeZone)),
    );
  },
);
