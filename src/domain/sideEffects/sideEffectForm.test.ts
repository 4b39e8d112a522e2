import { createTestFormatter } from '../../../test/support/testLocale';
import { createTimestamp } from '../time/timestamp';
import { createSideEffectFormSchema } from './sideEffectForm';

const NOW = createTimestamp('2027-01-11', '10:00', 'Europe/Berlin');
const schema = createSideEffectFormSchema(createTestFormatter(), ['Nausea'], () => NOW.at);

function parseForm(overrides) {
  const values = { symptom: 'Nausea', severity: 2, timestamp: NOW, durationMin: '', notes: '' };
  return schema.safeParse({ ...values, ...overrides });
}

test('a typed symptom takes its known spelling', () => {
  expect(parseForm({ symptom: ' nausea ' }).data.symptom).toBe('Nausea');
});

test('a blank duration is stored as null', () => {
  expect(parseForm({}).data.durationMin).toBeNull();
});

test.each([
  ['symptom', ' '],
  ['symptom', 'a'.repeat(61)],
  ['severity', null],
  ['severity', 6],
  ['durationMin', '0'],
  ['durationMin', '1.5'],
  ['durationMin', '43201'],
  ['timestamp', { ...NOW, at: NOW.at + 1 }],
])('%s rejects %j', (field, value) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});
