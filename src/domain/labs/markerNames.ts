import { isFlagged } from './labFlag';
import { toNameKey, type LabResult } from './labResult';

const MAX_SUGGESTION_COUNT = 8;

/** Names only: units and ranges differ between labs, so the app supplies none. */
const COMMON_MARKER_NAMES = [
  'HbA1c',
  'Fasting glucose',
  'Total cholesterol',
  'LDL cholesterol',
  'HDL cholesterol',
  'Triglycerides',
  'Fasting insulin',
  'ApoB',
  'ALT',
  'AST',
  'GGT',
  'Lipase',
  'Amylase',
  'Creatinine',
  'eGFR',
  'hs-CRP',
  'IGF-1',
  'TSH',
  'Free T3',
  'Free T4',
  'Total testosterone',
  'Estradiol',
  'Cortisol',
  'Prolactin',
  'Hemoglobin',
  'Hematocrit',
  'Ferritin',
  'Vitamin D',
  'Vitamin B12',
];

/**
 * Completes `text` from the user's own names, then from the common ones. A name that starts with
 * the text precedes one that only contains it, and `usedNames` are left out.
 */
export function suggestMarkerNames(
  text: string,
  ownNames: string[],
  usedNames: string[],
): string[] {
  const query = toNameKey(text);
  const usedKeys = new Set(usedNames.map(toNameKey));
  const namesByKey = new Map<string, string>();
  for (const name of [...ownNames, ...COMMON_MARKER_NAMES]) {
    const key = toNameKey(name);
    if (key.includes(query) && !usedKeys.has(key) && !namesByKey.has(key))
      namesByKey.set(key, name);
  }
  const matches = [...namesByKey];
  return [
    ...matches.filter(([key]) => key.startsWith(query)),
    ...matches.filter(([key]) => !key.startsWith(query)),
  ]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, name]) => name);
}

/** The results whose name contains `text`, the flagged ones first. */
export function searchMarkers(results: LabResult[], text: string): LabResult[] {
  const query = toNameKey(text);
  const matches = results.filter(({ nameKey }) => nameKey.includes(query));
  return [...matches.filter(isFlagged), ...matches.filter((result) => !isFlagged(result))];
}
