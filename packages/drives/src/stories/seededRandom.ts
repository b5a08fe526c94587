export interface Random {
  between(low: number, high: number): number;
  /** True with the given probability. */
  chance(probability: number): boolean;
  /** Bell-shaped around zero, with the given standard deviation. */
  noise(deviation: number): number;
}

/** The same seed always gives the same numbers (the Mulberry32 generator). */
export function seededRandom(seed: number): Random {
  let state = seed | 0;
  function next(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }
  return {
    between: (low, high) => low + next() * (high - low),
    chance: (probability) => next() < probability,
    noise: (deviation) => (next() - next()) * Math.sqrt(6) * deviation,
  };
}
