import { createMulberry32, type RandomSource } from './createMulberry32';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units. Stored seeds depend on it, so it must never change. */
export function hashSeed(seed: string): number {
  const { imul } = Math;
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < seed.length; index += 1) {
    hash = imul(hash ^ seed.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

export function createSeededRandom(seed: string): RandomSource {
  return createMulberry32(hashSeed(seed));
}

export function pickIndex(length: number, random: RandomSource): number {
  return Math.floor(random() * length);
}

export function pickItem<Item>(items: readonly Item[], random: RandomSource): Item {
  return items[pickIndex(items.length, random)];
}

/** Fisher-Yates shuffle of a copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = pickIndex(index + 1, random);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
}
