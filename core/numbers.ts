/** Rounds, and never gives −0. */
export function rounded(value: number, decimals = 0): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale + 0;
}

export function clamped(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** A number with a true minus sign and no trailing zeros. */
export function numeral(value: number, decimals = 0): string {
  return String(rounded(value, decimals)).replace('-', '−');
}
