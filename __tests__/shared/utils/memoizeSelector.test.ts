import { memoizeSelector } from '@/shared/utils';

const selectAbove = memoizeSelector((numbers: number[], minimum: number) =>
  numbers.filter(number => number > minimum),
);

it('returns the same result for the same arguments', () => {
  const numbers = [1, 2, 3];

  expect(selectAbove(numbers, 1)).toBe(selectAbove(numbers, 1));
});

it('computes again for another source', () => {
  selectAbove([1, 2, 3], 1);

  expect(selectAbove([4], 1)).toEqual([4]);
});

it('computes again for another option', () => {
  const numbers = [1, 2, 3];
  selectAbove(numbers, 1);

  expect(selectAbove(numbers, 2)).toEqual([3]);
});
