import { DISCLAIMER } from '../../domain/disclaimer';
import { PAGE_MARGIN_PT, type PaperSize } from '../../domain/report/paperSize';
import type {
  Block,
  ChartBlock,
  Column,
  Figure,
  Report,
  TableBlock,
} from '../../domain/report/reportDocument';
import { REPORT_STYLESHEET } from '../../theme/reportStylesheet';
import { escapeHtml } from './escapeHtml';
import { renderChartSvg } from './renderChartSvg';

const CHART_WIDTHS = { full: 680, half: 330 };
const CHART_HEIGHTS = { full: 190, short: 150 };
const CHART_FONT_SIZE = 10;

/** iOS does not repeat a table's header on a new page, so each unbroken run of rows has its own. */
const ROWS_PER_HEADER = 16;
const MAX_NARROW_COLUMN_COUNT = 3;

function renderElement(tag: string, text: string | undefined, className = ''): string {
  return text === undefined ? '' : `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}

function getColumnClass(column: Column | undefined): string {
  if (column?.isNumeric) return 'numeric';
  if (column?.isUnbroken) return 'unbroken';
  return column?.isWide ? 'wide' : '';
}

function renderTable({ title, columns, rows }: TableBlock): string {
  const classNames = columns.map(getColumnClass);
  const renderRow = (tag: string, cells: string[]): string =>
    `<tr>${cells.map((cell, index) => renderElement(tag, cell, classNames[index])).join('')}</tr>`;
  const headerRow = renderRow(
    'th',
    columns.map(({ header }) => header),
  );
  // A narrow table stands in two columns, so that a label stays near its number.
  const isNarrow = columns.length <= MAX_NARROW_COLUMN_COUNT;
  const minRunCount = isNarrow ? Math.min(rows.length, 2) : 0;
  const runCount = Math.max(Math.ceil(rows.length / ROWS_PER_HEADER), minRunCount);
  const runLength = Math.ceil(rows.length / runCount);
  // A blank heading keeps the second column level with the first.
  const continuationTitle = isNarrow ? '\u00a0' : undefined;
  const runs = Array.from({ length: runCount }, (_, runIndex) => {
    const runRows = rows.slice(runIndex * runLength, (runIndex + 1) * runLength);
    const heading = renderElement('h3', runIndex === 0 ? title : continuationTitle);
    const body = runRows.map((cells) => renderRow('td', cells)).join('');
    return `<div class="block ${isNarrow ? 'half' : ''}">${heading}<table><thead>${headerRow}</thead><tbody>${body}</tbody></table></div>`;
  });
  return `<div>${runs.join('')}</div>`;
}

function renderFigure({ label, value, detail }: Figure): string {
  const lines = [
    renderElement('div', label, 'label'),
    renderElement('div', value, 'value'),
    renderElement('div', detail, 'note'),
  ];
  return `<div class="figure">${lines.join('')}</div>`;
}

function renderChart({ title, description, caption, isHalfWidth, isShort }: ChartBlock): string {
  const svg = renderChartSvg(description, {
    width: isHalfWidth ? CHART_WIDTHS.half : CHART_WIDTHS.full,
    height: isHalfWidth || isShort ? CHART_HEIGHTS.short : CHART_HEIGHTS.full,
    fontSize: CHART_FONT_SIZE,
  });
  return `<div class="block ${isHalfWidth ? 'half' : ''}">${renderElement('h3', title)}${svg}${renderElement('p', caption, 'note')}</div>`;
}

function renderBlock(block: Block): string {
  switch (block.type) {
    case 'table':
      return renderTable(block);
    case 'chart':
      return renderChart(block);
    case 'figures':
      return `<div class="block figures">${block.figures.map(renderFigure).join('')}</div>`;
    case 'note':
      return renderElement('p', block.text, 'note');
    case 'photos':
      return block.photos
        .map(
          ({ dataUri, caption }) =>
            `<div class="block photo"><img alt="" src="${escapeHtml(dataUri)}">${renderElement('p', caption, 'note')}</div>`,
        )
        .join('');
  }
}

/** Keeps the heading on one page with the figures and charts that open the section. */
function renderSection(title: string, blocks: Block[], className: string): string {
  const openingCount = Math.max(
    blocks.findIndex(({ type }) => type === 'table'),
    0,
  );
  const renderedBlocks = blocks.map(renderBlock);
  const opening = renderElement('h2', title) + renderedBlocks.slice(0, openingCount).join('');
  const remainder = renderedBlocks.slice(openingCount).join('');
  return `<section class="${className}"><div class="opening">${opening}</div>${remainder}</section>`;
}

/** A self-contained page. Its content security policy forbids scripts and network requests. */
export function renderReportHtml(report: Report, { width, height }: PaperSize): string {
  const disclaimer = renderElement('p', DISCLAIMER, 'disclaimer');
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
<title>Health journal report</title>
<style>@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_PT}pt; }${REPORT_STYLESHEET}</style>
</head>
<body>
<h1>Health journal report</h1>
${renderElement('p', [report.subjectName, report.periodText].filter(Boolean).join(' · '), 'period')}
${renderElement('p', report.createdText, 'note')}
${disclaimer}
${renderSection('Summary', report.summary, 'summary')}
${report.sections.map(({ title, blocks }) => renderSection(title, blocks, 'module')).join('\n')}
${disclaimer}
</body>
</html>`;
}
