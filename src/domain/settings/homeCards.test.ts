import { arrangeHomeCards, moveHomeCard } from './homeCards';

test('neighboring half-width cards share a row', () => {
  expect(arrangeHomeCards(['water', 'weight', 'mood'])).toEqual([['water', 'weight'], ['mood']]);
});

test('a full-width card separates its neighbors', () => {
  expect(arrangeHomeCards(['water', 'nutrition', 'mood'])).toEqual([
    ['water'],
    ['nutrition'],
    ['mood'],
  ]);
});

test('moving a card down swaps it with the next one', () => {
  expect(moveHomeCard(['water', 'mood', 'sleep'], 'water', 1)).toEqual(['mood', 'water', 'sleep']);
});

test('moving the first card up changes nothing', () => {
  expect(moveHomeCard(['water', 'mood'], 'water', -1)).toEqual(['water', 'mood']);
});
