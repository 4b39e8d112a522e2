import * as healthConnect from 'react-native-health-connect';
import { healthConnectSource } from './healthConnectSource';

jest.mock('react-native-health-connect', () => ({
  ExerciseType: { WALKING: 79 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

function readDay() {
  return healthConnectSource.readActivity(
    { from: '2027-01-11', to: '2027-01-11' },
    'Europe/Berlin',
  );
}

function grantOnly(recordType) {
  healthConnect.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);
}

function setAggregate(result) {
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2027-01-11T00:00', result: { dataOrigins: ['phone', 'watch'], ...result } },
  ]);
}

beforeEach(() => {
  jest.resetAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.initialize.mockResolvedValue(true);
});

test.each([1, 2])('SDK status %d is unavailable', async (status) => {
  healthConnect.getSdkStatus.mockResolvedValue(status);
  expect(await healthConnectSource.requestAccess()).toBe('unavailable');
});

test.each([
  [[], 'denied'],
  [[{ accessType: 'read', recordType: 'Steps' }], 'granted'],
])('the permissions %j mean %s', async (permissions, expected) => {
  healthConnect.requestPermission.mockResolvedValue(permissions);
  expect(await healthConnectSource.requestAccess()).toBe(expected);
});

test('revoked access gives null', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
  expect(await readDay()).toBeNull();
});

test('only the granted types are read', async () => {
  grantOnly('Steps');
  setAggregate({ COUNT_TOTAL: 7639 });
  expect(await readDay()).toEqual({
    steps: [{ localDate: '2027-01-11', value: 7639 }],
    activeKcal: [],
    workouts: [],
  });
});

test('a zero total without origins is missing', async () => {
  grantOnly('Steps');
  setAggregate({ COUNT_TOTAL: 0, dataOrigins: [] });
  expect((await readDay()).steps).toEqual([]);
});

test('a total without origins counts', async () => {
  grantOnly('Steps');
  setAggregate({ COUNT_TOTAL: 7639, dataOrigins: [] });
  expect((await readDay()).steps).toEqual([{ localDate: '2027-01-11', value: 7639 }]);
});

test('active energy is in kilocalories', async () => {
  grantOnly('ActiveCaloriesBurned');
  setAggregate({ ACTIVE_CALORIES_TOTAL: { inCalories: 310_000, inKilocalories: 310 } });
  expect((await readDay()).activeKcal).toEqual([{ localDate: '2027-01-11', value: 310 }]);
});

test('workouts are read from every page', async () => {
  grantOnly('ExerciseSession');
  const session = {
    startTime: '2027-01-10T23:10:00Z',
    endTime: '2027-01-10T23:40:00Z',
    exerciseType: 79,
  };
  healthConnect.readRecords
    .mockResolvedValueOnce({ records: [session], pageToken: 'next' })
    .mockResolvedValueOnce({ records: [session], pageToken: '' });
  const expected = { localDate: '2027-01-11', type: 'Walking', minutes: 30 };
  expect((await readDay()).workouts).toEqual([expected, expected]);
});
