/** Returns the next pseudorandom number in [0, 1). */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;

/** Tommy Ettinger's public-domain generator. `seed` is a 32-bit integer. */
export function createMulberry32(seed: number): RandomSource {
  const { imul } = Math;
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / UINT32_RANGE;
  };
}
