import type { Settings } from '../settings/settings';
import { SITES, type BodySide, type SiteCode } from './sites';

export type Figure = Settings['bodyFigure'];

/** In the coordinates of react-native-body-highlighter's paths. */
interface FigureGeometry {
  centerX: Record<BodySide, number>;
  top: number;
  /** Each site's distance to the user's left of the center line, and its y coordinate. */
  sites: Record<SiteCode, [number, number]>;
}

export const FIGURE_WIDTH = 650;
export const FIGURE_HEIGHT = 850;

/** The closest sites are 100 units apart, so their 44 pt touch targets overlap below this scale. */
const MIN_MAP_SCALE = 0.44;
const MAX_MAP_SCALE = 0.47;

/** The figures run from the head to the lower thigh. */
const FIGURES: Record<Figure, FigureGeometry> = {
  male: {
    centerX: { front: 364, back: 1084 },
    top: 85,
    sites: {
      abd_ul: [50, 510],
      abd_ur: [-50, 510],
      abd_ll: [50, 610],
      abd_lr: [-50, 610],
      thigh_l: [72, 790],
      thigh_r: [-72, 790],
      arm_l: [158, 440],
      arm_r: [-158, 440],
      glute_l: [60, 700],
      glute_r: [-60, 700],
    },
  },
  female: {
    centerX: { front: 320, back: 1143 },
    top: 66,
    sites: {
      abd_ul: [50, 510],
      abd_ur: [-50, 510],
      abd_ll: [50, 610],
      abd_lr: [-50, 610],
      thigh_l: [76, 775],
      thigh_r: [-76, 775],
      arm_l: [142, 410],
      arm_r: [-142, 410],
      glute_l: [66, 710],
      glute_r: [-66, 710],
    },
  },
};

/** Returns the points per path unit of a tappable map that has `availableWidth` points. */
export function getMapScale(availableWidth: number): number {
  return Math.min(Math.max(availableWidth / FIGURE_WIDTH, MIN_MAP_SCALE), MAX_MAP_SCALE);
}

export function getCenterX(figure: Figure, side: BodySide): number {
  return FIGURES[figure].centerX[side];
}

export function getViewBox(figure: Figure, side: BodySide): string {
  const { centerX, top } = FIGURES[figure];
  return `${centerX[side] - FIGURE_WIDTH / 2} ${top} ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`;
}

/**
 * Returns the site's center, from the top left corner of a figure drawn at `scale`. On the front
 * view, the user's left is the viewer's right.
 */
export function getSitePosition(
  figure: Figure,
  code: SiteCode,
  scale: number,
): { x: number; y: number } {
  const { top, sites } = FIGURES[figure];
  const [leftOffset, y] = sites[code];
  const xOffset = SITES[code].side === 'front' ? leftOffset : -leftOffset;
  return { x: (FIGURE_WIDTH / 2 + xOffset) * scale, y: (y - top) * scale };
}
