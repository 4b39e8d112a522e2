import type { ReportServices } from '../../../src/services/report/reportServices';
import type { TestCoreServices } from '../createTestCoreServices';

export function createTestReportServices(_core: TestCoreServices): ReportServices {
  return {};
}
