import { getRevealDistance } from '@/shared/utils/scroll';

const viewport = { top: 100, height: 300 };

it.each([
  ['leaves a visible target alone', { top: 200, height: 50 }, 0],
  ['scrolls down to a target below', { top: 500, height: 50 }, 178],
  ['scrolls up to a target above', { top: 20, height: 50 }, -108],
  ['shows the end of a target that is too tall', { top: 0, height: 500 }, 128],
])('%s', (_name, target, expected) => {
  expect(getRevealDistance(target, viewport)).toBe(expected);
});
