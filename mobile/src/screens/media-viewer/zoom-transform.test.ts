import { IDENTITY_TRANSFORM, clampTransform, scaleAroundPoint } from './zoom-transform.ts';

const viewport = { top: 100, width: 400, height: 600 };
const content = { width: 400, height: 300 };

test('keeps the content under the focal point in place', () => {
  expect(scaleAroundPoint(IDENTITY_TRANSFORM, 2, 300, 350, viewport)).toEqual({ scale: 2, x: -100, y: 50 });
});

test('stops at the edge of the content and centres an axis that fits', () => {
  expect(clampTransform({ scale: 2, x: 900, y: 90 }, content, viewport)).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  [0.4, 1],
  [20, 6],
])('limits scale %d to %d', (scale, expectedScale) => {
  expect(clampTransform({ scale, x: 0, y: 0 }, content, viewport).scale).toBe(expectedScale);
});
