/** In points. */
export interface PaperSize {
  width: number;
  height: number;
}

export const PAGE_MARGIN_PT = 40;

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };

/** The regions whose default paper is US Letter. */
const LETTER_REGIONS = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}
