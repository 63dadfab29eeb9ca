// Products of amounts pass 2^53, so these work in BigInt. All arguments are whole and not negative.

/** value × times ÷ over, rounded down. */
export const scaleDown = (value: number, times: number, over: number) =>
  Number((BigInt(value) * BigInt(times)) / BigInt(over));

/** value × times ÷ over, rounded up. */
export const scaleUp = (value: number, times: number, over: number) =>
  Number((BigInt(value) * BigInt(times) + BigInt(over - 1)) / BigInt(over));

export const divideUp = (value: number, over: number) => scaleUp(value, 1, over);

export const divideHalfUp = (value: number, over: number) => scaleDown(2 * value + over, 1, 2 * over);

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
