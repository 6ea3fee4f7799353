import { createMulberry32 } from './createMulberry32';
import { createSeededRandom, hashSeed, shuffleItems } from './seededRandom';

it('reproduces the mulberry32 sequence of a separate unsigned-integer implementation', () => {
  const random = createMulberry32(1);
  const outputs = [random(), random(), random()].map((value) => value * 2 ** 32);
  expect(outputs).toEqual([2693262067, 11749833, 2265367787]);
});

it.each([
  ['', 0x811c9dc5],
  ['a', 0xe40c292c],
  ['foobar', 0xbf9cf968],
])('hashes %j to its FNV-1a test vector', (seed, expectedHash) => {
  expect(hashSeed(seed)).toBe(expectedHash);
});

it('shuffles into every order about equally often', () => {
  const counts = new Map<string, number>();
  for (let index = 0; index < 6000; index += 1) {
    const order = shuffleItems(['a', 'b', 'c'], createSeededRandom(`seed-${index}`)).join('');
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  expect(counts.size).toBe(6);
  expect(Math.min(...counts.values())).toBeGreaterThan(900);
});
