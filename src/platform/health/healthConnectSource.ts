import {
  aggregateGroupByPeriod,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type AggregateResult,
  type ReadRecordsOptions,
} from 'react-native-health-connect';
import {
  formatWorkoutType,
  type ActivityReadings,
  type DailyTotal,
} from '../../domain/activity/activityDays';
import { MS_PER_MINUTE } from '../../domain/time/localDate';
import { toTimestamp } from '../../domain/time/timestamp';
import type { HealthSource } from '../../services/health/healthServices';
import { getRangeInstants } from './getRangeInstants';

const RECORD_TYPES = ['Steps', 'ActiveCaloriesBurned', 'ExerciseSession'] as const;
const EXERCISE_NAMES = new Map<number, string>(
  Object.entries(ExerciseType).map(([name, code]) => [code, name]),
);

type TimeRangeFilter = ReadRecordsOptions['timeRangeFilter'];

/** Resolves to false when Health Connect is missing or out of date. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

/**
 * Aggregation merges overlapping sources, and gives 0 for a day without data. `dataOrigins` cannot
 * identify such a day: on Android 14 before SDK extension 10, it is empty for every day.
 */
async function readDailyTotals<RecordType extends 'Steps' | 'ActiveCaloriesBurned'>(
  recordType: RecordType,
  timeRangeFilter: TimeRangeFilter,
  getValue: (result: AggregateResult<RecordType>) => number,
): Promise<DailyTotal[]> {
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter,
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  return days
    .map(({ startTime, result }) => ({
      localDate: startTime.slice(0, 10),
      value: getValue(result),
    }))
    .filter(({ value }) => value > 0);
}

async function readWorkouts(
  timeRangeFilter: TimeRangeFilter,
  timeZone: string,
): Promise<ActivityReadings['workouts']> {
  const workouts: ActivityReadings['workouts'] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', { timeRangeFilter, pageToken });
    for (const { startTime, endTime, exerciseType } of page.records) {
      workouts.push({
        localDate: toTimestamp(Date.parse(startTime), timeZone).localDate,
        type: formatWorkoutType(EXERCISE_NAMES.get(exerciseType)),
        minutes: (Date.parse(endTime) - Date.parse(startTime)) / MS_PER_MINUTE,
      });
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return workouts;
}

export const healthConnectSource: HealthSource = {
  name: 'Health Connect',
  accessInstructions:
    'In Health Connect, open App permissions, then Ampoule, and allow Steps, Active calories burned and Exercise.',
  historyDayCount: 30,

  async requestAccess() {
    if (!(await initializeClient())) return 'unavailable';
    const permissions = await requestPermission(
      RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })),
    );
    return permissions.length > 0 ? 'granted' : 'denied';
  },

  async readActivity(range, timeZone) {
    if (!(await initializeClient())) return null;
    // The user can grant any subset, and reading a type that is not granted rejects.
    const grantedTypes = new Set(
      (await getGrantedPermissions()).map(({ recordType }) => recordType),
    );
    if (grantedTypes.size === 0) return null;

    const { startDate, endDate } = getRangeInstants(range, timeZone);
    const filter: TimeRangeFilter = {
      operator: 'between',
      startTime: startDate.toISOString(),
      endTime: endDate.toISOString(),
    };
    const [steps, activeKcal, workouts] = await Promise.all([
      grantedTypes.has('Steps')
        ? readDailyTotals('Steps', filter, (result) => result.COUNT_TOTAL)
        : [],
      grantedTypes.has('ActiveCaloriesBurned')
        ? readDailyTotals(
            'ActiveCaloriesBurned',
            filter,
            (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
          )
        : [],
      grantedTypes.has('ExerciseSession') ? readWorkouts(filter, timeZone) : [],
    ]);
    return { steps, activeKcal, workouts };
  },

  openAccessSettings: async () => openHealthConnectSettings(),
};
