import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type QueryStatisticsResponse,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { formatWorkoutType, type DailyTotal } from '../../domain/activity/activityDays';
import { toTimestamp } from '../../domain/time/timestamp';
import type { HealthSource } from '../../services/health/healthServices';
import { getRangeInstants } from './getRangeInstants';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const AUTHORIZATION = { toRead: [STEPS, ACTIVE_ENERGY, 'HKWorkoutTypeIdentifier'] } as const;
const ONE_DAY = { day: 1 };
const NO_LIMIT = 0;

function toDailyTotals(days: readonly QueryStatisticsResponse[], timeZone: string): DailyTotal[] {
  return days.flatMap(({ startDate, sumQuantity }) => {
    if (!startDate || !sumQuantity) return [];
    const { localDate } = toTimestamp(startDate.getTime(), timeZone);
    return { localDate, value: sumQuantity.quantity };
  });
}

export const healthKitSource: HealthSource = {
  name: 'Apple Health',
  accessInstructions:
    'In the Health app, tap your picture, then Apps, then Ampoule, and turn on Steps, Active Energy and Workouts.',
  historyDayCount: 365,

  async requestAccess() {
    if (!isHealthDataAvailable()) return 'unavailable';
    return (await requestAuthorization(AUTHORIZATION)) ? 'granted' : 'denied';
  },

  async readActivity(range, timeZone) {
    // A query before the first request can crash, and a restored phone has made no request.
    const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION);
    if (requestStatus !== AuthorizationRequestStatus.unnecessary) return null;

    const date = getRangeInstants(range, timeZone);
    const filter = { date };
    // Statistics merge the phone's and the watch's samples, whose sum would count steps twice.
    const [steps, activeEnergy, workouts] = await Promise.all([
      queryStatisticsCollectionForQuantity(STEPS, ['cumulativeSum'], date.startDate, ONE_DAY, {
        filter,
        unit: 'count',
      }),
      queryStatisticsCollectionForQuantity(
        ACTIVE_ENERGY,
        ['cumulativeSum'],
        date.startDate,
        ONE_DAY,
        {
          filter,
          unit: 'kcal',
        },
      ),
      queryWorkoutSamples({ filter, limit: NO_LIMIT, ascending: true }),
    ]);
    return {
      steps: toDailyTotals(steps, timeZone),
      activeKcal: toDailyTotals(activeEnergy, timeZone),
      workouts: workouts.map(({ startDate, workoutActivityType, duration }) => ({
        localDate: toTimestamp(startDate.getTime(), timeZone).localDate,
        type: formatWorkoutType(WorkoutActivityType[workoutActivityType]),
        minutes: duration.quantity / 60,
      })),
    };
  },

  openAccessSettings: () => Linking.openURL('x-apple-health://'),
};
