import type { ReportServices } from '../../services/report/reportServices';

export function createReportServices(): ReportServices {
  return {};
}
