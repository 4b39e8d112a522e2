import type { CoreServices } from '../../../src/services/coreServices';
import type { ReportServices } from '../../../src/services/report/reportServices';

export async function createPreviewReportServices(_core: CoreServices): Promise<ReportServices> {
  return {};
}
