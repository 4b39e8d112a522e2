import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads `test/fixtures/csv/<name>.csv`. */
export function readCsvFixture(name: string): string {
  return readFileSync(join(__dirname, '../fixtures/csv', `${name}.csv`), 'utf8');
}
