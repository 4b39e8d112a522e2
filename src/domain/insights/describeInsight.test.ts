import { createTestFormatter } from '../../../test/support/testLocale';
import { describeFigures, describeInsight } from './describeInsight';

const createDoseSeries = (values) => ({ kind: 'dose', product: { name: 'Tirzepatide' }, values });

test.each([
  [{ kind: 'sleepDuration' }, 'mood', 0, 0.6, 'Your mood tends to be higher after longer sleep'],
  [
    { kind: 'steps' },
    'sleepQuality',
    1,
    0.4,
    'You tend to sleep better the night after more steps',
  ],
  [createDoseSeries([5, 0]), 'kcal', 1, -0.5, 'You tend to eat less the day after Tirzepatide'],
  [
    createDoseSeries([2, 5]),
    'kcal',
    2,
    -0.5,
    'You tend to eat less two days after a higher dose of Tirzepatide',
  ],
])('a consistent insight reads as a habit (%#)', (seriesA, kind, lagDays, r, expected) => {
  const insight = { seriesA, seriesB: { kind }, lagDays, r, evidence: 'consistent' };
  expect(describeInsight(insight)).toBe(expected);
});

test('an inconclusive insight reads in the past tense', () => {
  const insight = { seriesA: { kind: 'water' }, seriesB: { kind: 'energy' }, lagDays: 0, r: 0.3 };
  expect(describeInsight({ ...insight, evidence: 'inconclusive' })).toBe(
    'Energy was higher on days with more water',
  );
});

test('the figures name the strength, r, n and lag', () => {
  expect(describeFigures({ r: -0.48, n: 81, lagDays: 1 }, createTestFormatter())).toBe(
    'Moderate · r = −0.48 · 81 days · 1 day later',
  );
});
