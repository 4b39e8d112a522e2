import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ReportServices } from '../../../src/services/report/reportServices';
import type { TestCoreServices } from '../createTestCoreServices';

/** The "PDF" holds the report's HTML, so that a test can read what was shared. */
export function createTestReportServices({
  directory,
}: TestCoreServices): jest.Mocked<ReportServices> {
  return {
    printToPdf: jest.fn(async (html, _paperSize) => {
      const path = join(directory, 'printed.pdf');
      writeFileSync(path, html);
      return path;
    }),
  };
}
