import * as healthKit from '@kingstinct/react-native-healthkit';
import { healthKitSource } from './healthKitSource';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  WorkoutActivityType: { 50: 'traditionalStrengthTraining' },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const MIDNIGHT = new Date('2027-01-10T23:00:00Z');

function readDay() {
  return healthKitSource.readActivity({ from: '2027-01-11', to: '2027-01-11' }, 'Europe/Berlin');
}

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
  healthKit.queryWorkoutSamples.mockResolvedValue([]);
});

test('only read access is requested', async () => {
  await healthKitSource.requestAccess();
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
});

test('a device without Health is unavailable', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);
  expect(await healthKitSource.requestAccess()).toBe('unavailable');
});

test('nothing is queried before access was requested', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(1);
  expect(await readDay()).toBeNull();
  expect(healthKit.queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
});

test("steps are the store's aggregate, not the sum of phone and watch samples", async () => {
  healthKit.queryQuantitySamples.mockResolvedValue([{ quantity: 6205 }, { quantity: 7200 }]);
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValueOnce([
    { startDate: MIDNIGHT, sumQuantity: { quantity: 7639 } },
  ]);
  expect((await readDay()).steps).toEqual([{ localDate: '2027-01-11', value: 7639 }]);
});

test('days are anchored at local midnight', async () => {
  await readDay();
  expect(healthKit.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierStepCount',
    ['cumulativeSum'],
    MIDNIGHT,
    { day: 1 },
    {
      unit: 'count',
      filter: { date: { startDate: MIDNIGHT, endDate: new Date('2027-01-11T23:00:00Z') } },
    },
  );
});

test('a day without a sum has no reading', async () => {
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([{ startDate: MIDNIGHT }]);
  expect((await readDay()).steps).toEqual([]);
});

test('a workout gets its local date, its name and minutes', async () => {
  healthKit.queryWorkoutSamples.mockResolvedValue([
    { startDate: MIDNIGHT, workoutActivityType: 50, duration: { quantity: 2700 } },
  ]);
  expect((await readDay()).workouts).toEqual([
    { localDate: '2027-01-11', type: 'Traditional strength training', minutes: 45 },
  ]);
});
