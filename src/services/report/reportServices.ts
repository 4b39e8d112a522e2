import type { PaperSize } from '../../domain/report/paperSize';

export interface ReportServices {
  /** Resolves to the URI of a temporary PDF file. */
  printToPdf(html: string, paperSize: PaperSize): Promise<string>;
}
