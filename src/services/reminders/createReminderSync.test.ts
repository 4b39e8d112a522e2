import { createMemoryReminders } from '../../../dev/standIns/memoryReminders';
import { createReminderSync } from './createReminderSync';

const createReminder = (id, at = 1) => ({ id, at, title: 'Title', body: 'Body' });

function createSync(plannedReminders) {
  const reminders = createMemoryReminders();
  const plan = { reminders: plannedReminders, elapsedIds: [] };
  const onSettled = jest.fn();
  const sync = createReminderSync({ reminders, readPlan: () => plan, onSettled });
  return { reminders, plan, onSettled, sync, schedule: jest.spyOn(reminders, 'schedule') };
}

test('an unchanged plan queues nothing again', async () => {
  const { sync, schedule } = createSync([createReminder('a')]);
  await Promise.all([sync.syncChanges(), sync.syncChanges()]);
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a full sync queues an unchanged plan again', async () => {
  const { sync, schedule } = createSync([createReminder('a')]);
  await Promise.all([sync.syncChanges(), sync.syncAll()]);
  expect(schedule).toHaveBeenCalledTimes(2);
});

test('only the changed reminder is replaced', async () => {
  const { sync, plan, schedule } = createSync([createReminder('a'), createReminder('b')]);
  await sync.syncChanges();
  plan.reminders = [createReminder('a'), createReminder('b', 2)];
  await sync.syncChanges();
  expect(schedule).toHaveBeenLastCalledWith([createReminder('b', 2)]);
});

test('a reminder that left the plan is cancelled unless its dose is still open', async () => {
  const { sync, plan, reminders } = createSync([createReminder('a'), createReminder('b')]);
  await sync.syncChanges();
  Object.assign(plan, { reminders: [], elapsedIds: ['b'] });
  await sync.syncChanges();
  expect(await reminders.listIds()).toEqual(['b']);
});

test('the run after a failure recovers', async () => {
  const { sync, schedule, reminders, onSettled } = createSync([createReminder('a')]);
  schedule.mockRejectedValueOnce(new Error('Alarm limit reached'));
  await sync.syncChanges();
  await sync.syncChanges();
  expect(onSettled.mock.calls).toEqual([[true], [false]]);
  expect(await reminders.listIds()).toEqual(['a']);
});

test('a stopped sync queues nothing', async () => {
  const { sync, reminders } = createSync([createReminder('a')]);
  const run = sync.syncAll();
  sync.stop();
  await run;
  expect(await reminders.listIds()).toEqual([]);
});
