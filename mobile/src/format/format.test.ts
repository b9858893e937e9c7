import { formatCount, formatPercent } from './counts.ts';
import { formatDay, formatTimeAgo } from './dates.ts';
import { joinDetails } from './details.ts';
import { formatClockDuration, formatDuration } from './durations.ts';
import { formatBytes } from './sizes.ts';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [4_200, '4 KB'],
  [999_600, '1 MB'],
  [6_840_000, '6.8 MB'],
  [486_400_000, '486 MB'],
  [999_999_999, '1 GB'],
  [1_240_000_000, '1.24 GB'],
  [2.5e12, '2.5 TB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [0.2, '1 s'],
  [59.6, '1 min'],
  [185, '3 min 5 s'],
  [94_230, '26 h 10 min'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [24_000, '0:24'],
  [3_723_000, '1:02:03'],
])('formats a playback time of %d ms as %s', (durationMs, expected) => {
  expect(formatClockDuration(durationMs)).toBe(expected);
});

test('does not round unfinished progress up to 100%', () => {
  expect(formatPercent(0.999)).toBe('99%');
});

test('groups the digits of a count', () => {
  expect(formatCount(8_000)).toBe('8,000');
});

test('omits absent parts of a detail line', () => {
  expect(joinDetails('PDF', null, false, '', '2 MB')).toBe('PDF · 2 MB');
});

describe('on 10 March 2027', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 0, 30) }));
  afterEach(() => jest.useRealTimers());

  test.each([
    [new Date(2027, 2, 10, 0, 1), 'Today'],
    [new Date(2027, 2, 9, 23, 59), 'Yesterday'],
    [new Date(2027, 2, 4), 'Mar 4'],
    [new Date(2026, 2, 4), 'Mar 4, 2026'],
  ])('formats the day of %s as %s', (date, expected) => {
    expect(formatDay(date.getTime())).toBe(expected);
  });

  test('never reports a past event as being in the future', () => {
    expect(formatTimeAgo(Date.now() + 3_600_000)).toBe('a few seconds ago');
  });
});
