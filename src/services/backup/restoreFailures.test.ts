import {
  createPhone,
  dumpJournal,
  exportBackup,
  listFiles,
  readSettings,
} from '../../../test/support/security/backupFixtures';
import { injectFailure } from '../../../test/support/security/injectFailure';
import { restoreBackup } from './restoreBackup';
import { finishCommittedRestore } from './stagedRestore';

const MIN_STEP_COUNT = 20;

let source;
let restoredState;

async function readState(phone) {
  return { ...(await dumpJournal(phone)), weightUnit: (await readSettings(phone)).weightUnit };
}

beforeAll(async () => {
  const oldPhone = await createPhone({ seed: 2, photoCount: 2, settings: { weightUnit: 'lb' } });
  source = await exportBackup(oldPhone);
  restoredState = await readState(oldPhone);
});

/** Runs `run` on a new phone once per step, failing that step, until a run has no step left. */
async function forEachFailure({ isFatal, preparePhone, run, check }) {
  for (let stepIndex = 0; ; stepIndex += 1) {
    const phone = await createPhone({ photoCount: 1 });
    const original = { state: await readState(phone), files: listFiles(phone) };
    await preparePhone?.(phone);
    const { services, getFailedStep } = injectFailure(phone, { stepIndex, isFatal });
    const [{ status }] = await Promise.allSettled([run(services)]);
    if (getFailedStep() === null) return stepIndex;
    await check({ phone, original, isRejected: status === 'rejected' });
  }
}

test('a failure at any step of a restore leaves the phone as it was', async () => {
  const stepCount = await forEachFailure({
    isFatal: false,
    run: (services) => restoreBackup(services, source),
    async check({ phone, original, isRejected }) {
      // A failed check for an existing photo is the only failure that a restore survives.
      if (!isRejected) return expect(await readState(phone)).toEqual(restoredState);
      expect(listFiles(phone)).toEqual(original.files);
      expect(await readState(phone)).toEqual(original.state);
    },
  });
  expect(stepCount).toBeGreaterThan(MIN_STEP_COUNT);
});

test('a kill at any step before the commit leaves the journal as it was', async () => {
  const stepCount = await forEachFailure({
    isFatal: true,
    run: (services) => restoreBackup(services, source),
    check: async ({ phone, original }) => expect(await readState(phone)).toEqual(original.state),
  });
  expect(stepCount).toBeGreaterThan(MIN_STEP_COUNT);
});

test('a kill at any step after the commit ends in the restored journal', async () => {
  const stepCount = await forEachFailure({
    isFatal: true,
    preparePhone: (phone) => restoreBackup(phone, source),
    run: finishCommittedRestore,
    check: async ({ phone }) => expect(await readState(phone)).toEqual(restoredState),
  });
  expect(stepCount).toBeGreaterThan(5);
});

test('a restore that fails at its third record leaves the journal unchanged', async () => {
  const phone = await createPhone();
  const originalState = await readState(phone);
  const { open } = phone.databaseFiles;
  jest.spyOn(phone.databaseFiles, 'open').mockImplementationOnce((fileName, hexKey) => {
    const connection = open(fileName, hexKey);
    const execute = (sql, params) => {
      if (sql.startsWith('INSERT INTO `meals`')) {
        connection.execute(
          "CREATE TRIGGER failThird BEFORE INSERT ON meals WHEN (SELECT count(*) FROM meals) = 2 BEGIN SELECT RAISE(FAIL, 'third record'); END",
          [],
        );
      }
      return connection.execute(sql, params);
    };
    return { ...connection, execute };
  });

  await expect(restoreBackup(phone, source)).rejects.toThrow('third record');
  expect(await readState(phone)).toEqual(originalState);
});

test('a committed restore whose key has vanished keeps the current journal', async () => {
  const phone = await createPhone();
  const originalState = await readState(phone);
  await restoreBackup(phone, source);
  phone.secretStorage.items.delete('stagedDatabaseKey');
  expect(await readState(phone)).toEqual(originalState);
});
