import type { ReportServices } from '../../../src/services/report/reportServices';
import { simulateCall } from '../../standIns/conditions';

/** A page cannot write a PDF, so the preview downloads the report's HTML, ready to print. */
export function createPreviewReportServices(): ReportServices {
  return {
    async printToPdf(html) {
      await simulateCall('printToPdf');
      return `data:text/html;charset=utf-8,${encodeURIComponent(html)}`;
    },
  };
}
