import { listKnownSymptoms, searchSymptoms, summarizeSymptoms } from './symptoms';

test('logged symptoms precede the common ones', () => {
  expect(listKnownSymptoms(['Hiccups', 'Headache']).slice(0, 3)).toEqual([
    'Hiccups',
    'Headache',
    'Nausea',
  ]);
});

test('a symptom is listed once, whatever its case', () => {
  expect(searchSymptoms(listKnownSymptoms(['nausea']), 'NAUS')).toEqual(['nausea']);
});

test('a summary merges spellings and puts the most frequent symptom first', () => {
  const entries = [
    { symptom: 'Headache', severity: 5 },
    { symptom: 'Dry mouth', severity: 1 },
    { symptom: 'dry  mouth ', severity: 4 },
  ];
  expect(summarizeSymptoms(entries)).toEqual([
    { symptom: 'Dry mouth', count: 2, meanSeverity: 2.5, maxSeverity: 4 },
    { symptom: 'Headache', count: 1, meanSeverity: 5, maxSeverity: 5 },
  ]);
});
