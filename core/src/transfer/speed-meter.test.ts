import { expect, test } from 'vitest';
import { SpeedMeter } from './speed-meter.ts';

test.each([
  { behaviour: 'averages over the elapsed time at the start', bytesPerSecond: [1_000], expected: 1_000 },
  { behaviour: 'covers only the last 3 s', bytesPerSecond: [90_000, 1_000, 2_000, 3_000], expected: 2_000 },
  { behaviour: 'is 0 while only heartbeats flow', bytesPerSecond: [90_000, 23, 0, 23], expected: 0 },
])('the speed $behaviour', ({ bytesPerSecond, expected }) => {
  const meter = new SpeedMeter(0);

  const speeds = bytesPerSecond.map((byteCount, index) => {
    meter.addBytes(byteCount);
    return meter.sampleSpeed((index + 1) * 1_000);
  });

  expect(speeds.at(-1)).toBe(expected);
});
