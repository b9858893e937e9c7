import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';

dayjs.extend(durationPlugin);

/** Returns the two largest units, and at least 1 s: "24 s", "3 min 5 s", "26 h 10 min". */
export function formatDuration(totalSeconds: number): string {
  const duration = dayjs.duration(Math.max(1, Math.round(totalSeconds)), 'seconds');
  const parts = [
    { value: Math.floor(duration.asHours()), symbol: 'h' },
    { value: duration.minutes(), symbol: 'min' },
    { value: duration.seconds(), symbol: 's' },
  ];
  const firstIndex = parts.findIndex(({ value }) => value > 0);
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(({ value }) => value > 0)
    .map(({ value, symbol }) => `${value} ${symbol}`)
    .join(' ');
}

/** Returns a playback time: "0:24", "3:05", "1:02:03". */
export function formatClockDuration(durationMs: number): string {
  const duration = dayjs.duration(Math.round(durationMs / 1_000), 'seconds');
  const hours = Math.floor(duration.asHours());
  return hours > 0 ? `${hours}:${duration.format('mm:ss')}` : duration.format('m:ss');
}
