import { getPaperSize } from './paperSize';

test.each([
  ['US', 612],
  ['DE', 595],
  [null, 595],
])('the paper of region %s is %d points wide', (regionCode, expectedWidth) => {
  expect(getPaperSize(regionCode).width).toBe(expectedWidth);
});
