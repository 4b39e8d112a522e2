import { listValueTicks } from './valueScale';

test.each([
  [[86.4, 92.3], {}, [86, 88, 90, 92, 94]],
  [[0.1, 0.3], {}, [0.1, 0.15, 0.2, 0.25, 0.3]],
  [[0, 0], { minStep: 1 }, [0, 1]],
  [[0, 2], { minStep: 1 }, [0, 1, 2]],
  [[70, 80], { includedValues: [0] }, [0, 20, 40, 60, 80]],
  [[-3, 4], {}, [-4, -2, 0, 2, 4]],
])('the values %j with the axis %j have the ticks %j', (values, axis, expected) => {
  expect(listValueTicks(values, axis, 4)).toEqual(expected);
});
