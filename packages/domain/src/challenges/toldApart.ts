/** The server ranks scores to this many. */
const MOST_DECIMALS = 6;

export interface Rounded {
  value: number;
  decimals: number;
}

/** Rounds to the usual decimals, or to as many more as tell the value from each that differs. */
export function toldApart(value: number, others: number[], usualDecimals: number): Rounded {
  for (let decimals = usualDecimals; ; decimals++) {
    const round = (exact: number): number => Math.round(exact * 10 ** decimals) / 10 ** decimals;
    const looksEqual = others.some((other) => other !== value && round(other) === round(value));
    if (!looksEqual || decimals === MOST_DECIMALS) return { value: round(value), decimals };
  }
}
