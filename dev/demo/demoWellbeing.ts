import type { ActivityDay } from '../../src/database/schema/activity';
import type { BodyMetric, SleepLog } from '../../src/database/schema/progress';
import type { SideEffect } from '../../src/database/schema/sideEffects';
import { roundTo } from '../../src/domain/numbers/roundTo';
import { addDays, MS_PER_MINUTE } from '../../src/domain/time/localDate';
import { toLocalTime } from '../../src/domain/time/minuteOfDay';
import type { DemoDay } from './demoDay';
import type { Random } from './random';

const MEAN_SLEEP_MIN = 435;

function toRating(value: number): number {
  return Math.min(Math.max(Math.round(value), 1), 5);
}

export function createDemoSleepLog(day: DemoDay, random: Random): SleepLog {
  const wakeMinute = random.drawInteger(385, 420);
  const durationMin = Math.round(random.drawNormal(MEAN_SLEEP_MIN, 45));
  const bedMinute = wakeMinute - durationMin;
  const wake = day.getTimestamp(toLocalTime(wakeMinute));
  return {
    id: `demo-sleep-${day.index}`,
    ...wake,
    bedAt: wake.at - durationMin * MS_PER_MINUTE,
    bedLocalDate: addDays(day.localDate, bedMinute < 0 ? -1 : 0),
    bedLocalTime: toLocalTime(bedMinute),
    durationMin,
    quality: toRating(random.drawNormal(3.7, 0.8)),
  };
}

/** Weight falls toward today, and mood follows the night's sleep. */
export function createDemoBodyMetrics(
  day: DemoDay,
  sleepMin: number,
  random: Random,
): BodyMetric[] {
  const trendKg = 86.4 + 16 * (1 - Math.exp(-day.daysAgo / 200));
  const entries = [
    { kind: 'weight', time: '07:15', value: roundTo(random.drawNormal(trendKg, 0.3), 1) },
    {
      kind: 'mood',
      time: '20:00',
      value: toRating(random.drawNormal(3.5 + (sleepMin - MEAN_SLEEP_MIN) / 70, 0.7)),
    },
    { kind: 'energy', time: '20:01', value: toRating(random.drawNormal(3.3, 0.9)) },
  ] as const;
  return entries
    .filter(() => random.drawBoolean(0.85))
    .map(({ kind, time, value }) => ({
      id: `demo-${kind}-${day.index}`,
      ...day.getTimestamp(time),
      kind,
      value,
    }));
}

/** Nausea is most likely on the day after the weekly dose. */
export function createDemoSideEffects(day: DemoDay, random: Random): SideEffect[] {
  const probabilities = {
    Nausea: day.daysSinceWeeklyDose === 1 ? 0.6 : 0.03,
    Fatigue: day.daysSinceWeeklyDose === 2 ? 0.35 : 0.03,
    Headache: 0.04,
  };
  return Object.entries(probabilities)
    .filter(([, probability]) => random.drawBoolean(probability))
    .map(([symptom]) => ({
      id: `demo-${symptom}-${day.index}`,
      ...day.getTimestamp(toLocalTime(random.drawInteger(480, 1140))),
      symptom,
      severity: random.drawInteger(1, 3),
      durationMin: random.drawItem([null, 30, 60, 120]),
      notes: '',
    }));
}

export function createDemoActivityDay(
  day: Pick<DemoDay, 'localDate'>,
  random: Random,
): ActivityDay {
  const steps = Math.max(Math.round(random.drawNormal(7800, 2200)), 900);
  const workout = {
    type: random.drawItem(['Walking', 'Cycling', 'Strength training']),
    minutes: random.drawInteger(20, 60),
  };
  return {
    localDate: day.localDate,
    steps,
    activeKcal: Math.round(steps / 22),
    workouts: random.drawBoolean(0.35) ? [workout] : [],
  };
}
