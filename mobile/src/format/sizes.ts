/** Decimal units, as the storage settings of iOS and Android show them. */
const UNITS = [
  { symbol: 'B', bytes: 1, maxFractionDigits: 0 },
  { symbol: 'KB', bytes: 1e3, maxFractionDigits: 0 },
  { symbol: 'MB', bytes: 1e6, maxFractionDigits: 1 },
  { symbol: 'GB', bytes: 1e9, maxFractionDigits: 2 },
];
const LARGEST_UNIT = { symbol: 'TB', bytes: 1e12, maxFractionDigits: 2 };
const SIGNIFICANT_DIGITS = 3;

/** Returns at most three significant digits: "4 KB", "6.8 MB", "486 MB", "1.24 GB". */
export function formatBytes(byteCount: number): string {
  const unit = UNITS.find(({ bytes }) => Math.round(byteCount / bytes) < 1_000) ?? LARGEST_UNIT;
  const value = byteCount / unit.bytes;
  const integerDigits = String(Math.floor(value)).length;
  const fractionDigits = Math.max(0, Math.min(unit.maxFractionDigits, SIGNIFICANT_DIGITS - integerDigits));
  return `${Number(value.toFixed(fractionDigits))} ${unit.symbol}`;
}

export function formatSpeed(bytesPerSecond: number): string {
  return `${formatBytes(bytesPerSecond)}/s`;
}
