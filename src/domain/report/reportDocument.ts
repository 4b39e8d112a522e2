import type { ChartDescription } from '../charts/chartDescription';
import type { Formatter } from '../format/formatter';
import type { DateRange, LocalDate } from '../time/localDate';

/** Every string in a report is plain text. Only the renderer writes markup. */
export interface Figure {
  label: string;
  value: string;
  detail?: string;
}

export interface Column {
  header: string;
  /** Aligned to the right. */
  isNumeric?: boolean;
  /** Never wraps, as for a date. */
  isUnbroken?: boolean;
  /** Takes the width that the other columns leave, and wraps. */
  isWide?: boolean;
}

export interface TableBlock {
  type: 'table';
  title?: string;
  columns: Column[];
  rows: string[][];
}

export interface ChartBlock {
  type: 'chart';
  title: string;
  description: ChartDescription;
  caption?: string;
  /** Two such charts share a line. */
  isHalfWidth?: boolean;
  /** As low as a half-width chart, to save room on the first page. */
  isShort?: boolean;
}

export type Block =
  | TableBlock
  | ChartBlock
  | { type: 'figures'; figures: Figure[] }
  | { type: 'note'; text: string }
  | { type: 'photos'; photos: { dataUri: string; caption: string }[] };

export interface ReportContext {
  range: DateRange;
  today: LocalDate;
  formatter: Formatter;
}

/** What one module contributes: its section, and its share of the first page. */
export interface ModuleContent {
  blocks: Block[];
  summaryFigure?: Figure;
  summaryBlocks?: Block[];
}

export interface Report {
  /** The user's name, which may be blank. */
  subjectName: string;
  periodText: string;
  createdText: string;
  summary: Block[];
  sections: { title: string; blocks: Block[] }[];
}

export const MISSING_VALUE = '–';
