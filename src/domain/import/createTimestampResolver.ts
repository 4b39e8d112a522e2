import { fromDayNumber, toDayNumber, type LocalDate } from '../time/localDate';
import { createTimestamp, toWallClockMs, type LocalTime, type Timestamp } from '../time/timestamp';

/** Shorter than any daylight-saving period, so that equal offsets at both ends mean no transition. */
const BLOCK_DAY_COUNT = 14;

/** Returns `createTimestamp` for `timeZone`, with one slow Intl lookup per block of days. */
export function createTimestampResolver(
  timeZone: string,
): (localDate: LocalDate, localTime: LocalTime) => Timestamp {
  const offsetsByBlock = new Map<number, number>();

  /** The UTC offset in the last minute before the block. */
  function getOffsetMs(blockIndex: number): number {
    let offsetMs = offsetsByBlock.get(blockIndex);
    if (offsetMs === undefined) {
      const localDate = fromDayNumber(blockIndex * BLOCK_DAY_COUNT - 1);
      offsetMs =
        toWallClockMs(localDate, '23:59') - createTimestamp(localDate, '23:59', timeZone).at;
      offsetsByBlock.set(blockIndex, offsetMs);
    }
    return offsetMs;
  }

  return (localDate, localTime) => {
    const blockIndex = Math.floor(toDayNumber(localDate) / BLOCK_DAY_COUNT);
    const offsetMs = getOffsetMs(blockIndex);
    return offsetMs === getOffsetMs(blockIndex + 1)
      ? { at: toWallClockMs(localDate, localTime) - offsetMs, localDate, localTime }
      : createTimestamp(localDate, localTime, timeZone);
  };
}
