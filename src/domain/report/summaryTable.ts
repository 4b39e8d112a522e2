import type { TableBlock } from './reportDocument';
import { MODULE_TITLES, type ReportModule } from './reportOptions';

/** Three tables of this length fit on the first page beside the figures and the weight chart. */
export const MAX_SUMMARY_ROW_COUNT = 4;

/** The first rows of `table`. Its title says how many more the section of `module` holds. */
export function createSummaryTable(table: TableBlock, module: ReportModule): TableBlock {
  const omittedCount = table.rows.length - MAX_SUMMARY_ROW_COUNT;
  if (omittedCount <= 0) return table;
  return {
    ...table,
    title: `${table.title} (${omittedCount} more under ${MODULE_TITLES[module]})`,
    rows: table.rows.slice(0, MAX_SUMMARY_ROW_COUNT),
  };
}
