import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_PT } from '../../domain/report/paperSize';
import type { ReportServices } from '../../services/report/reportServices';

/** Only iOS reads these. Android takes the margins from the page's `@page` rule. */
const MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

export function createReportServices(): ReportServices {
  return {
    async printToPdf(html, paperSize) {
      const { uri } = await printToFileAsync({ html, ...paperSize, margins: MARGINS });
      return uri;
    },
  };
}
