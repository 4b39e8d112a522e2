import { createLabResult } from '../../../test/support/labFixtures';
import { searchMarkers, suggestMarkerNames } from './markerNames';

test('own names precede common ones', () => {
  expect(suggestMarkerNames('vit', ['Vitamin K'], [])).toEqual([
    'Vitamin K',
    'Vitamin D',
    'Vitamin B12',
  ]);
});

test('an own spelling replaces the common one', () => {
  expect(suggestMarkerNames('hb', ['HBA1C'], [])).toEqual(['HBA1C']);
});

test('a name that starts with the text precedes one that contains it', () => {
  expect(suggestMarkerNames('ast', [], [])).toEqual(['AST', 'Fasting glucose', 'Fasting insulin']);
});

test('a name that the panel already has is left out', () => {
  expect(suggestMarkerNames('vitamin', [], ['vitamin d '])).toEqual(['Vitamin B12']);
});

test('a search lists its flagged matches first', () => {
  const results = [{ name: 'HDL' }, { name: 'LDL', value: 9 }, { name: 'TSH', value: 9 }];
  const matches = searchMarkers(results.map(createLabResult), ' Dl');
  expect(matches.map(({ name }) => name)).toEqual(['LDL', 'HDL']);
});
