import { SITE_CODES, type SiteCode } from '../doses/sites';

const REGION_PATTERNS = {
  abd: /\b(stomach|abdomen|belly)\b/i,
  thigh: /\bthigh\b/i,
  arm: /\barm\b/i,
  glute: /\b(glute|buttock)s?\b/i,
};

/** Returns the initial of the only one of `words` that `text` contains, else empty text. */
function findInitial(text: string, words: string[]): string {
  const [word = '', otherWord] = words.filter((candidate) => text.includes(candidate));
  return otherWord ? '' : word.charAt(0);
}

/** Parses a name such as `Stomach - Upper Left`. Null for a site that the body map lacks. */
export function parseSite(text: string): SiteCode | null {
  const lowerCaseText = text.toLowerCase();
  const [region] = Object.entries(REGION_PATTERNS).find(([, pattern]) => pattern.test(text)) ?? [];
  const level = region === 'abd' ? findInitial(lowerCaseText, ['upper', 'lower']) : '';
  const code = `${region}_${level}${findInitial(lowerCaseText, ['left', 'right'])}`;
  return SITE_CODES.find((siteCode) => siteCode === code) ?? null;
}
