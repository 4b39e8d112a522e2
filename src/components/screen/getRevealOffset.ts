/** A vertical range of a scroll view's content, in points. */
export interface VerticalRange {
  top: number;
  height: number;
}

/**
 * Returns the scroll offset nearest to `viewport.top` at which `target` is visible. When `target`
 * is taller than `viewport`, its bottom is visible.
 */
export function getRevealOffset(viewport: VerticalRange, target: VerticalRange): number {
  const minOffset = target.top + target.height - viewport.height;
  return Math.max(Math.min(viewport.top, target.top), minOffset);
}
