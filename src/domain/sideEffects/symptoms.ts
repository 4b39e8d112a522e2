import { max, mean } from 'simple-statistics';

const COMMON_SYMPTOMS = [
  'Nausea',
  'Fatigue',
  'Headache',
  'Constipation',
  'Diarrhea',
  'Heartburn',
  'Bloating',
  'Injection site reaction',
  'Dizziness',
  'Vomiting',
  'Stomach pain',
  'Low appetite',
  'Burping',
  'Trouble sleeping',
  'Flushing',
  'Joint pain',
  'Water retention',
];

/** Two spellings with the same key are one symptom. */
function toSymptomKey(symptom: string): string {
  return symptom.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns `loggedSymptoms` and then the common ones, each symptom once. */
export function listKnownSymptoms(loggedSymptoms: string[]): string[] {
  const symptomsByKey = new Map<string, string>();
  for (const symptom of [...loggedSymptoms, ...COMMON_SYMPTOMS]) {
    const key = toSymptomKey(symptom);
    if (!symptomsByKey.has(key)) symptomsByKey.set(key, symptom);
  }
  return [...symptomsByKey.values()];
}

export function findKnownSymptom(knownSymptoms: string[], text: string): string | undefined {
  const key = toSymptomKey(text);
  return knownSymptoms.find((symptom) => toSymptomKey(symptom) === key);
}

export function searchSymptoms(knownSymptoms: string[], text: string): string[] {
  const key = toSymptomKey(text);
  return knownSymptoms.filter((symptom) => toSymptomKey(symptom).includes(key));
}

export function filterBySymptom<Entry extends { symptom: string }>(
  entries: Entry[],
  symptom: string,
): Entry[] {
  const key = toSymptomKey(symptom);
  return entries.filter((entry) => toSymptomKey(entry.symptom) === key);
}

export interface SymptomSummary {
  symptom: string;
  count: number;
  meanSeverity: number;
  maxSeverity: number;
}

/** Returns one summary per symptom, most frequent first. */
export function summarizeSymptoms(
  entries: { symptom: string; severity: number }[],
): SymptomSummary[] {
  const groups = new Map<string, { symptom: string; severities: number[] }>();
  for (const { symptom, severity } of entries) {
    const key = toSymptomKey(symptom);
    const group = groups.get(key) ?? { symptom, severities: [] };
    group.severities.push(severity);
    groups.set(key, group);
  }
  return [...groups.values()]
    .map(({ symptom, severities }) => ({
      symptom,
      count: severities.length,
      meanSeverity: mean(severities),
      maxSeverity: max(severities),
    }))
    .sort((first, second) => second.count - first.count);
}
