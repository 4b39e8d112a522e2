import type { ChartDescription } from '../../domain/charts/chartDescription';
import { layoutChart, type ChartSize } from '../../domain/charts/layoutChart';
import type { PathShape, TextShape } from '../../domain/charts/shapes';
import { THEMES } from '../../theme/theme';
import { escapeHtml } from './escapeHtml';

const { colors } = THEMES.light;

/** A PDF has no dependable gradient, so a fading fill becomes a pale flat one. */
const FADING_OPACITY_RATIO = 0.35;

function renderPath(shape: PathShape): string {
  const opacity = (shape.opacity ?? 1) * (shape.isFading ? FADING_OPACITY_RATIO : 1);
  const attributes = [
    `d="${shape.path}"`,
    `fill="${shape.fill ? colors[shape.fill] : 'none'}"`,
    `fill-opacity="${opacity}" stroke-opacity="${opacity}"`,
    shape.stroke && `stroke="${colors[shape.stroke]}" stroke-width="${shape.strokeWidth ?? 1}"`,
    shape.dashArray && `stroke-dasharray="${shape.dashArray}"`,
  ];
  return `<path ${attributes.filter(Boolean).join(' ')}/>`;
}

function renderText({ text, x, y, anchor, color, fontSize, isBold }: TextShape): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${colors[color]}" font-size="${fontSize}" font-weight="${isBold ? 600 : 400}">${escapeHtml(text)}</text>`;
}

export function renderChartSvg(description: ChartDescription, size: ChartSize): string {
  const { width, height } = size;
  const shapes = layoutChart(description, size).shapes.map((shape) =>
    shape.type === 'path' ? renderPath(shape) : renderText(shape),
  );
  return `<svg role="img" aria-label="${escapeHtml(description.summary)}" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${shapes.join('')}</svg>`;
}
