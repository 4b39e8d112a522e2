import { countDaysBetween } from '../time/localDate';
import type { Block, ModuleContent, Report, ReportContext } from './reportDocument';
import { MODULE_TITLES, type ReportModule } from './reportOptions';

/** Two rows on the first page. */
const MAX_FIGURE_COUNT = 8;

/** A null `content` means that the module has no record in the period. */
export function assembleReport(
  modules: { module: ReportModule; content: ModuleContent | null }[],
  subjectName: string,
  { range, today, formatter }: ReportContext,
): Report {
  const { formatDate, formatCount } = formatter;
  const emptyBlocks: Block[] = [{ type: 'note', text: 'Nothing was recorded in this period.' }];
  const contents = modules.flatMap(({ content }) => content ?? []);
  const figures = contents
    .flatMap(({ summaryFigure }) => summaryFigure ?? [])
    .slice(0, MAX_FIGURE_COUNT);
  const dayCount = formatCount(countDaysBetween(range.from, range.to) + 1, 'day');
  return {
    subjectName,
    periodText: `${formatDate(range.from, 'medium')} – ${formatDate(range.to, 'medium')} (${dayCount})`,
    createdText: `Self-recorded in Ampoule · created ${formatDate(today, 'medium')}`,
    summary:
      contents.length === 0
        ? emptyBlocks
        : [
            { type: 'figures', figures },
            ...contents.flatMap(({ summaryBlocks = [] }) => summaryBlocks),
          ],
    sections: modules.map(({ module, content }) => ({
      title: MODULE_TITLES[module],
      blocks: content?.blocks ?? emptyBlocks,
    })),
  };
}
