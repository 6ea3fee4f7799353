import { memoizeRecent } from './memoizeRecent';

it('evicts only the least recently used key', () => {
  const computedKeys: string[] = [];
  const getValue = memoizeRecent(2, (key) => computedKeys.push(key));
  ['a', 'b', 'a', 'c', 'a', 'b'].forEach(getValue);
  expect(computedKeys).toEqual(['a', 'b', 'c', 'b']);
});
