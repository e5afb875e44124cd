/** Returns a number in [0, 1), like `Math.random`. */
export type GetRandom = () => number;

/** Mulberry32. Two phones derive one deck from one seed, so the sequence must never change between releases. */
export function createSeededRandom(seed: number): GetRandom {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
