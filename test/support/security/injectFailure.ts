import type { SqlConnection } from '../../../src/database/sqlConnection';
import type { BackupServices } from '../../../src/services/backup/backupServices';
import type { TestServices } from '../createTestServices';

/** Schema statements and reads add hundreds of steps that all fail alike. */
const COUNTED_SQL_PATTERN = /^(INSERT INTO `(goals|injections)`|COMMIT|SELECT fullJpeg)/;

interface FailureOptions {
  /** The zero-based index of the storage call that fails. */
  stepIndex: number;
  /** Also fails every later call, so that no clean-up runs: a killed process. */
  isFatal: boolean;
}

interface FailingServices {
  services: BackupServices;
  /** Null while fewer than `stepIndex + 1` calls have been made. */
  getFailedStep(): string | null;
}

export function injectFailure(
  services: TestServices,
  { stepIndex, isFatal }: FailureOptions,
): FailingServices {
  let callCount = 0;
  let failedStep: string | null = null;

  function countStep(stepName: string): void {
    const callIndex = callCount++;
    if (callIndex === stepIndex) failedStep = stepName;
    if (callIndex === stepIndex || (isFatal && callIndex > stepIndex)) {
      throw new Error(`Injected failure in ${stepName}`);
    }
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      ...connection,
      execute(sql, params) {
        if (COUNTED_SQL_PATTERN.test(sql)) countStep(sql.slice(0, 30));
        return connection.execute(sql, params);
      },
    };
  }

  function wrapMethods<Target extends object>(target: Target, isAsync: boolean): Target {
    const entries = Object.entries(target).map(([name, method]) => {
      const callMethod = (...args: unknown[]): unknown => {
        countStep(name);
        const result = method(...args);
        return name.startsWith('open') ? wrapConnection(result) : result;
      };
      return [name, isAsync ? async (...args: unknown[]) => callMethod(...args) : callMethod];
    });
    return Object.fromEntries(entries);
  }

  return {
    getFailedStep: () => failedStep,
    services: {
      ...services,
      databaseFiles: wrapMethods(services.databaseFiles, false),
      secretStorage: wrapMethods(services.secretStorage, true),
      plainStorage: wrapMethods(services.plainStorage, true),
      photoStore: wrapMethods(services.photoStore, true),
    },
  };
}
