import { addColor, hashCell, mixColors, parseColor, sampleFractalNoise, sampleNoise, smoothStep } from './math.ts';
import type { Color } from './math.ts';

export interface Sky {
  zenith: Color;
  middle: Color;
  horizon: Color;
  sunlight: Color;
  ambientLight: Color;
  /** Towards the sun: right, up, forward. */
  sunDirection: readonly [number, number, number];
  cloudLight: Color;
  cloudShade: Color;
  cloudCover: number;
  hasStars?: boolean;
  hasAurora?: boolean;
}

const WHITE = parseColor(0xffffff);
const AURORA_BOTTOM = parseColor(0x3dffa8);
const AURORA_TOP = parseColor(0x8a4dff);

/** `slopeX` and `slopeY` give the view ray's direction per unit of depth. */
export function getHazeColor(sky: Sky, slopeX: number, slopeY: number): Color {
  const lower = mixColors(sky.horizon, sky.middle, smoothStep(-0.02, 0.26, slopeY));
  const gradient = mixColors(lower, sky.zenith, smoothStep(0.1, 0.62, slopeY) ** 0.7);
  return addColor(gradient, sky.sunlight, 0.3 * Math.exp(-9 * getSunDistance(sky, slopeX, slopeY)));
}

export function getSkyColor(sky: Sky, seed: number, slopeX: number, slopeY: number): Color {
  const sunDistance = getSunDistance(sky, slopeX, slopeY);
  let color = addColor(getHazeColor(sky, slopeX, slopeY), sky.sunlight, 0.9 * Math.exp(-38 * sunDistance));
  color = addColor(color, WHITE, 3 * smoothStep(0.021, 0.011, sunDistance));
  if (sky.hasStars) {
    const brightness = hashCell(Math.floor(slopeX * 900), Math.floor(slopeY * 900)) ** 1400;
    color = addColor(color, WHITE, brightness * slopeY * 1.6);
  }
  if (sky.hasAurora) color = addAurora(color, slopeX, slopeY);

  const cloudX = (1.3 * slopeX) / (slopeY + 0.09) + seed;
  const cloudZ = 1.9 / (slopeY + 0.09);
  const density = sampleFractalNoise(cloudX, cloudZ, 7, 0.57);
  const opacity = smoothStep(0, 0.16, density - 0.66 + 0.3 * sky.cloudCover) * smoothStep(0, 0.14, slopeY);
  if (opacity === 0) return color;
  const exposure = smoothStep(-0.09, 0.07, density - sampleFractalNoise(cloudX + 0.06, cloudZ + 0.14, 4, 0.57));
  const cloud = mixColors(sky.cloudShade, sky.cloudLight, exposure);
  return mixColors(color, addColor(cloud, sky.sunlight, 0.4 * Math.exp(-9 * sunDistance)), 0.88 * opacity);
}

function getSunDistance({ sunDirection: [x, y, z] }: Sky, slopeX: number, slopeY: number): number {
  return z <= 0 ? Infinity : Math.sqrt((slopeX - x / z) ** 2 + (slopeY - y / z) ** 2);
}

function addAurora(color: Color, slopeX: number, slopeY: number): Color {
  for (let bandIndex = 0; bandIndex < 3; bandIndex++) {
    const bottom = 0.1 + 0.1 * bandIndex + 0.2 * sampleNoise(slopeX * 3.5 + 9, bandIndex * 5) + 0.16 * slopeX;
    const height = slopeY - bottom;
    const rays = sampleFractalNoise((slopeX * 26) / (1.5 - slopeY), bandIndex * 7, 4, 0.55);
    const intensity = smoothStep(-0.03, 0.02, height) * Math.exp(-Math.max(height, 0) * (30 - 26 * rays)) * rays;
    color = addColor(color, mixColors(AURORA_BOTTOM, AURORA_TOP, smoothStep(0.03, 0.22, height)), intensity * 0.8);
  }
  return color;
}
