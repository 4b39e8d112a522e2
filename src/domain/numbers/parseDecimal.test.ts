import fc from 'fast-check';
import { parseDecimal } from './parseDecimal';

describe.each(['.', ','])('with decimal separator "%s"', (separator) => {
  test.each([
    ['93,5', 93.5],
    ['0,25', 0.25],
    ['.5', 0.5],
    [' 2.5 ', 2.5],
    ['0,125', 0.125],
    ['0.125', 0.125],
  ])('parses "%s"', (text, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  test.each(['1.2.3', '2mg', '1e3', '', '.', '1 250', '1,250.5'])('rejects "%s"', (text) => {
    expect(parseDecimal(text, separator)).toBeNull();
  });

  test('parses every number written with that separator', () => {
    fc.assert(
      fc.property(fc.nat(1e9), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseDecimal(value.toFixed(3).replace('.', separator), separator)).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['1,250', '.'],
  ['1.250', ','],
])('rejects "%s" as ambiguous when the separator is "%s"', (text, separator) => {
  expect(parseDecimal(text, separator)).toBeNull();
});
