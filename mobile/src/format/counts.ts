const countFormat = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** Converts a fraction to a whole percentage. Only a fraction of 1 gives 100. */
export function getPercentage(fraction: number): number {
  return fraction >= 1 ? 100 : Math.min(99, Math.round(fraction * 100));
}

export function formatPercent(fraction: number): string {
  return `${getPercentage(fraction)}%`;
}
