import type { Size, Viewport } from './viewer-layout.ts';

/** A type alias, because Reanimated animates only objects that have an implicit index signature. */
export type ZoomTransform = { scale: number; x: number; y: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Multiplies the scale by `factor` and keeps the content under the page point (`focalX`, `focalY`) in place. */
export function scaleAroundPoint(
  { scale, x, y }: ZoomTransform,
  factor: number,
  focalX: number,
  focalY: number,
  viewport: Viewport,
): ZoomTransform {
  'worklet';
  const offsetX = focalX - viewport.width / 2;
  const offsetY = focalY - viewport.top - viewport.height / 2;
  return { scale: scale * factor, x: offsetX + (x - offsetX) * factor, y: offsetY + (y - offsetY) * factor };
}

/** Limits the scale, and the translation so that no edge of the content moves inside the viewport. */
export function clampTransform(transform: ZoomTransform, content: Size, viewport: Size): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale, 1), MAX_SCALE);
  const clampAxis = (translation: number, contentLength: number, viewportLength: number): number => {
    const limit = Math.max((contentLength * scale - viewportLength) / 2, 0);
    return Math.max(-limit, Math.min((translation * scale) / transform.scale, limit));
  };
  return {
    scale,
    x: clampAxis(transform.x, content.width, viewport.width),
    y: clampAxis(transform.y, content.height, viewport.height),
  };
}
