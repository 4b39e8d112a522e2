import type { Point } from '../charts/chartDescription';
import { addDays, toDayNumber, type DateRange } from '../time/localDate';
import { MINUTES_PER_DAY } from '../time/minuteOfDay';
import type { Timestamp } from '../time/timestamp';
import { toMinuteNumber, type WallClock } from './localDateTime';

const HOURS_PER_DAY = 24;
/** After this many half-lives, less than 0.01% of a dose remains. */
const DECAYED_HALF_LIFE_COUNT = 14;
const SHOWN_HALF_LIFE_COUNT = 6;
const MIN_PAST_DAY_COUNT = 4;
const MAX_PAST_DAY_COUNT = 60;
const SAMPLE_COUNT = 120;

/** `x` is a fractional day number and `y` the amount, in the product's unit. */
type LevelDose = Point;

export interface EstimatedLevel {
  range: DateRange;
  currentAmount: number;
  /** Up to now, from logged doses. */
  loggedPoints: Point[];
  /** From now on, with the scheduled doses added. */
  projectedPoints: Point[];
}

export function toFractionalDay(wallClock: WallClock): number {
  return toMinuteNumber(wallClock) / MINUTES_PER_DAY;
}

/** Returns the days to draw, and the longer range whose doses still contribute to them. */
export function getLevelRanges(
  halfLifeHours: number,
  { localDate }: Timestamp,
): { shown: DateRange; contributing: DateRange } {
  const countDays = (halfLifeCount: number): number =>
    Math.ceil((halfLifeHours * halfLifeCount) / HOURS_PER_DAY);
  const pastDayCount = Math.min(
    Math.max(countDays(SHOWN_HALF_LIFE_COUNT), MIN_PAST_DAY_COUNT),
    MAX_PAST_DAY_COUNT,
  );
  const from = addDays(localDate, -pastDayCount);
  const to = addDays(localDate, Math.ceil(pastDayCount / 2));
  return {
    shown: { from, to },
    contributing: { from: addDays(from, -countDays(DECAYED_HALF_LIFE_COUNT)), to },
  };
}

/** Returns the fraction of an amount that remains after `elapsedDays`. */
function getRemainder(elapsedDays: number, halfLifeHours: number): number {
  return 0.5 ** ((elapsedDays * HOURS_PER_DAY) / halfLifeHours);
}

/** Samples the sum of `doses` from `startX` to `endX`, with a vertical step at each dose. */
function traceLevel(
  doses: LevelDose[],
  halfLifeHours: number,
  [startX, endX]: [number, number],
): Point[] {
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    x: startX + ((endX - startX) * index) / SAMPLE_COUNT,
    y: 0,
  }));
  const events = [...samples, ...doses, { x: endX, y: 0 }].sort((a, b) => a.x - b.x);
  const points: Point[] = [];
  let amount = 0;
  let previousX = -Infinity;
  for (const { x, y: addedAmount } of events) {
    amount *= getRemainder(x - previousX, halfLifeHours);
    previousX = x;
    if (x >= startX && addedAmount > 0) points.push({ x, y: amount });
    amount += addedAmount;
    if (x >= startX) points.push({ x, y: amount });
  }
  return points;
}

/** Each dose counts in full at once and halves every `halfLifeHours`. No absorption is modelled. */
export function estimateLevel(
  halfLifeHours: number,
  loggedDoses: LevelDose[],
  scheduledDoses: LevelDose[],
  now: Timestamp,
): EstimatedLevel {
  const range = getLevelRanges(halfLifeHours, now).shown;
  const nowX = toFractionalDay(now);
  // `now` changes once a minute, so a dose that was just logged can be later than it.
  const pastDoses = loggedDoses.map(({ x, y }) => ({ x: Math.min(x, nowX), y }));
  const futureDoses = scheduledDoses.map(({ x, y }) => ({ x: Math.max(x, nowX), y }));
  const loggedPoints = traceLevel(pastDoses, halfLifeHours, [toDayNumber(range.from), nowX]);
  const currentAmount = loggedPoints[loggedPoints.length - 1]?.y ?? 0;
  const projectedPoints = traceLevel(futureDoses, halfLifeHours, [
    nowX,
    toDayNumber(range.to) + 1,
  ]).map(({ x, y }) => ({ x, y: y + currentAmount * getRemainder(x - nowX, halfLifeHours) }));
  return { range, currentAmount, loggedPoints, projectedPoints };
}
