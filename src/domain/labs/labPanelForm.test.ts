import fc from 'fast-check';
import { TEST_LOCALE } from '../../../test/support/testLocale';
import { createFormatter } from '../format/formatter';
import { BLANK_MARKER, createLabPanelFormSchema, toLabPanelFormValues } from './labPanelForm';

const TODAY = '2027-01-11';
const MARKER = { name: 'CRP', value: '<0.5', unit: 'mg/L', refLow: '', refHigh: '3' };

function parsePanel(overrides) {
  const values = { localDate: TODAY, labName: '', markers: [MARKER], ...overrides };
  return createLabPanelFormSchema('.', TODAY).safeParse(values);
}

function listErrors(overrides) {
  return parsePanel(overrides).error.issues.map(({ path, message }) => [path.join('.'), message]);
}

test('blank optional fields become null', () => {
  expect(parsePanel({}).data).toEqual({
    localDate: TODAY,
    labName: null,
    markers: [{ name: 'CRP', comparator: '<', value: 0.5, unit: 'mg/L', refLow: null, refHigh: 3 }],
  });
});

test.each([
  [{ name: ' ' }, 'name', 'Enter the marker’s name.'],
  [{ name: 'x'.repeat(81) }, 'name', 'Use at most 80 characters.'],
  [{ value: '<' }, 'value', 'Enter the result.'],
  [{ value: '<1,250' }, 'value', 'That can be read two ways. Type 1250 or 1.250.'],
  [{ value: '0.1234567' }, 'value', 'Use at most 6 decimal places.'],
  [{ value: '99999999999' }, 'value', 'That number is too large.'],
  [{ refLow: '4' }, 'refHigh', 'This is below the lower limit.'],
])('%j is refused at %s', (fields, fieldName, message) => {
  expect(listErrors({ markers: [{ ...MARKER, ...fields }] })).toEqual([
    [`markers.0.${fieldName}`, message],
  ]);
});

test('a future date is refused', () => {
  expect(listErrors({ localDate: '2027-01-12' })).toEqual([
    ['localDate', 'This date is in the future.'],
  ]);
});

test('a blank marker beside a filled one is ignored', () => {
  expect(parsePanel({ markers: [BLANK_MARKER, MARKER] }).data.markers).toHaveLength(1);
});

test('an error after a blank marker keeps its index', () => {
  expect(listErrors({ markers: [BLANK_MARKER, { ...MARKER, value: '' }] })).toEqual([
    ['markers.1.value', 'Enter the result.'],
  ]);
});

test('a panel with only a blank marker is refused', () => {
  expect(parsePanel({ markers: [BLANK_MARKER] }).success).toBe(false);
});

test('an untouched form saves the stored values, with either decimal separator', () => {
  const numbers = fc
    .tuple(fc.integer({ min: -999_999_999, max: 999_999_999 }), fc.integer({ min: 0, max: 6 }))
    .map(([digits, exponent]) => Number(`${digits}e-${exponent}`));
  const markers = fc.record({
    name: fc.constant('CRP'),
    unit: fc.constantFrom('', 'mg/L'),
    comparator: fc.constantFrom(null, '<', '<=', '>', '>='),
    value: numbers,
    refLow: fc.constant(null),
    refHigh: fc.option(numbers),
  });
  fc.assert(
    fc.property(markers, fc.constantFrom('.', ','), (marker, decimalSeparator) => {
      const formatter = createFormatter({ ...TEST_LOCALE, decimalSeparator }, {});
      const panel = { localDate: TODAY, labName: 'Clinic', markers: [marker] };
      const values = toLabPanelFormValues(formatter, panel, TODAY);
      expect(createLabPanelFormSchema(decimalSeparator, TODAY).parse(values)).toEqual(panel);
    }),
    { seed: 1 },
  );
});
