export const PHOTO_PURPOSES = ['progress', 'meal'] as const;
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

/** The longer edge in pixels. A meal photo is smaller, because the scanner uploads it. */
export const MAX_EDGE_BY_PURPOSE: Record<PhotoPurpose, number> = { progress: 1600, meal: 1024 };
export const THUMBNAIL_MAX_EDGE = 480;

interface PixelSize {
  width: number;
  height: number;
}

/** Scales `size` down until its longer edge is at most `maxEdge`. It never scales up. */
export function fitWithin({ width, height }: PixelSize, maxEdge: number): PixelSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
