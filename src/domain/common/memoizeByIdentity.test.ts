import { memoizeByIdentity } from './memoizeByIdentity';

const getCopy = memoizeByIdentity((values: number[]) => [...values]);

it('returns the cached value for the same key object', () => {
  const key = [1];
  expect(getCopy(key)).toBe(getCopy(key));
});

it('computes a new value for an equal key with another identity', () => {
  expect(getCopy([1])).not.toBe(getCopy([1]));
});
