export const SITE_CODES = [
  'abd_ul',
  'abd_ur',
  'abd_ll',
  'abd_lr',
  'thigh_l',
  'thigh_r',
  'arm_l',
  'arm_r',
  'glute_l',
  'glute_r',
] as const;

export type SiteCode = (typeof SITE_CODES)[number];
export type BodySide = 'front' | 'back';

/** Left and right are the user's own. */
export const SITES: Record<SiteCode, { label: string; side: BodySide }> = {
  abd_ul: { label: 'Upper left abdomen', side: 'front' },
  abd_ur: { label: 'Upper right abdomen', side: 'front' },
  abd_ll: { label: 'Lower left abdomen', side: 'front' },
  abd_lr: { label: 'Lower right abdomen', side: 'front' },
  thigh_l: { label: 'Left thigh', side: 'front' },
  thigh_r: { label: 'Right thigh', side: 'front' },
  arm_l: { label: 'Left arm', side: 'front' },
  arm_r: { label: 'Right arm', side: 'front' },
  glute_l: { label: 'Left glute', side: 'back' },
  glute_r: { label: 'Right glute', side: 'back' },
};

export function listSites(side: BodySide): SiteCode[] {
  return SITE_CODES.filter((code) => SITES[code].side === side);
}

/** Without a site, a figure shows its front. */
export function getSiteSide(code: SiteCode | null): BodySide {
  return code === null ? 'front' : SITES[code].side;
}
