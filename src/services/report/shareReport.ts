import { getPaperSize } from '../../domain/report/paperSize';
import type { Services } from '../services';
import { buildReport, type ReportRequest } from './buildReport';
import { renderReportHtml } from './renderReportHtml';

export const REPORT_STEPS = ['collecting', 'printing', 'sharing'] as const;
export type ReportStep = (typeof REPORT_STEPS)[number];

/** Builds the PDF and opens the share sheet. The file is deleted at a later launch. */
export async function shareReport(
  { printToPdf, documents, locale }: Services,
  request: ReportRequest,
  onStep: (step: ReportStep) => void,
): Promise<void> {
  onStep('collecting');
  // Lets the progress appear before the synchronous queries start.
  await new Promise((resolve) => setTimeout(resolve));
  const paperSize = getPaperSize(locale.regionCode);
  const html = renderReportHtml(await buildReport(request), paperSize);
  onStep('printing');
  const uri = await printToPdf(html, paperSize);
  onStep('sharing');
  await documents.shareFile(`Ampoule report ${request.range.from} to ${request.range.to}.pdf`, uri);
}
