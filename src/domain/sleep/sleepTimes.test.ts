import { averageSleepTimes } from './sleepTimes';

test('bedtimes on both sides of midnight average across it', () => {
  const nights = [
    { bedTime: '23:00', wakeTime: '06:00' },
    { bedTime: '00:30', wakeTime: '08:00' },
  ];
  expect(averageSleepTimes(nights)).toEqual({ bedTime: '23:45', wakeTime: '07:00' });
});

test('no nights have no average', () => {
  expect(averageSleepTimes([])).toBeNull();
});
