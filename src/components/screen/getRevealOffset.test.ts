import { getRevealOffset } from './getRevealOffset';

const VIEWPORT = { top: 100, height: 300 };

test('a visible target keeps the offset', () => {
  expect(getRevealOffset(VIEWPORT, { top: 200, height: 50 })).toBe(100);
});

test('a target below the viewport aligns with its bottom', () => {
  expect(getRevealOffset(VIEWPORT, { top: 500, height: 50 })).toBe(250);
});

test('a target above the viewport aligns with its top', () => {
  expect(getRevealOffset(VIEWPORT, { top: 20, height: 50 })).toBe(20);
});

test('a target taller than the viewport shows its bottom', () => {
  expect(getRevealOffset(VIEWPORT, { top: 100, height: 400 })).toBe(200);
});
