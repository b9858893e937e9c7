import { GAMMA, mixColors, parseColor, sampleFractalNoise, sampleNoise, smoothStep } from './math.ts';
import type { Color } from './math.ts';
import { getHazeColor, getSkyColor } from './sky.ts';
import { getGroundHeight, getSurfaceColor, getTreeHeight } from './terrain.ts';
import type { Landscape } from './terrain.ts';

export interface Water {
  deep: Color;
  shallow: Color;
  reflectivity: number;
  waveHeight: number;
  hasSurf?: boolean;
}

export interface Scene extends Landscape {
  cameraHeight: number;
  /** The horizon's distance from the top, as a fraction of the image height. */
  horizon: number;
  hazeDensity: number;
  mistDensity: number;
  water: Water | null;
}

export interface ImageSize {
  width: number;
  height: number;
}

interface Column {
  slopeX: number;
  colors: Color[];
  reflections: Color[];
  /** Holds a value only for the rows that show water. */
  waterDepths: (number | undefined)[];
}

const FOAM = parseColor(0xffffff);
const DEPTH_STEP_FACTOR = 1.0014;

/** Traces the landscape once. The returned function adds the water at a time and returns 8-bit RGB pixels. */
export function createFrameRenderer(scene: Scene, size: ImageSize): (seconds: number) => Uint8Array {
  const columns = Array.from({ length: size.width }, (_, index) =>
    traceColumn(scene, (index - size.width / 2) / size.height, size.height),
  );
  return (seconds) => {
    const pixels = new Uint8Array(size.width * size.height * 3);
    columns.forEach((column, columnIndex) => {
      column.colors.forEach((landColor, row) => {
        const color = getWaterColor(scene, column, row, seconds) ?? landColor;
        const offset = (row * size.width + columnIndex) * 3;
        color.forEach((value, channel) => (pixels[offset + channel] = 255 * Math.tanh(1.15 * value) ** (1 / GAMMA)));
      });
    });
    return pixels;
  };
}

/** Marches from near to far and fills the column from the bottom up. The focal length equals `rowCount`. */
function traceColumn(scene: Scene, slopeX: number, rowCount: number): Column {
  const horizonRow = Math.round(scene.horizon * rowCount);
  const colors = new Array<Color>(rowCount);
  const depths = new Array<number>(rowCount).fill(Infinity);
  const waterDepths = new Array<number | undefined>(rowCount);
  let row = rowCount - 1;
  for (let z = 0.004; z < 22 && row >= 0; z *= z < 0.15 ? 1.004 : DEPTH_STEP_FACTOR) {
    const x = slopeX * z;
    const groundHeight = getGroundHeight(scene, x, z, 8);
    const isWater = scene.water !== null && groundHeight < 0;
    const height = isWater ? 0 : groundHeight + getTreeHeight(scene, x, z, groundHeight);
    for (
      const topRow = horizonRow + (rowCount * (scene.cameraHeight - height)) / z;
      row >= Math.max(topRow, 0);
      row--
    ) {
      const slopeY = (horizonRow - row) / rowCount;
      colors[row] = isWater ? scene.sky.horizon : getLandColor(scene, slopeX, slopeY, z);
      if (isWater) waterDepths[row] = -groundHeight;
      depths[row] = z;
    }
  }
  for (; row >= 0; row--) colors[row] = getSkyColor(scene.sky, scene.seed, slopeX, (horizonRow - row) / rowCount);

  const reflections = new Array<Color>(rowCount).fill(scene.sky.horizon);
  colors.forEach((color, sourceRow) => {
    if (waterDepths[sourceRow] !== undefined) return;
    const waterlineRow = horizonRow + (rowCount * scene.cameraHeight) / (depths[sourceRow] ?? Infinity);
    reflections.fill(color, Math.floor(waterlineRow), Math.round(2 * waterlineRow - sourceRow) + 1);
  });
  return { slopeX, colors, reflections, waterDepths };
}

function getLandColor(scene: Scene, slopeX: number, slopeY: number, z: number): Color {
  const x = slopeX * z;
  const y = scene.cameraHeight + slopeY * z;
  const mist = scene.mistDensity * Math.exp((-5 * y) / scene.terrain.peakHeight) * (0.5 + sampleNoise(x * 2, z * 2));
  const haze = getHazeColor(scene.sky, slopeX, 0.17 * Math.exp(-mist * 3));
  const surface = getSurfaceColor(scene, x, y, z, scene.water?.hasSurf ?? false);
  return mixColors(surface, haze, 1 - Math.exp(-((z * (scene.hazeDensity + mist)) ** 1.5)));
}

function getWaterColor(scene: Scene, column: Column, row: number, seconds: number): Color | null {
  const { water } = scene;
  const depth = column.waterDepths[row];
  if (water === null || depth === undefined) return null;
  const rowCount = column.colors.length;
  const dip = Math.max(row / rowCount - scene.horizon, 0);
  const waveX = (7 * column.slopeX) / (dip + 0.06);
  const waveZ = 22 / (dip + 0.1);
  const wave =
    sampleFractalNoise(waveX, waveZ + seconds * 1.4, 2) + sampleNoise(waveX * 2 + seconds, waveZ * 2.3 - seconds) - 1;
  const reflectedRow = Math.round(row + wave * water.waveHeight * rowCount * Math.min(dip * 6, 0.5 + dip));
  const reflection = column.reflections[Math.min(reflectedRow, rowCount - 1)] ?? water.deep;
  const body = mixColors(water.shallow, water.deep, smoothStep(0, 0.004, depth) * smoothStep(0.55, 0.02, dip));
  const fresnel = water.reflectivity * (0.25 + 0.75 * Math.exp(-3.2 * dip)) * (1 + wave * water.waveHeight * 7);
  const color = mixColors(body, reflection, Math.min(fresnel, 1));
  const surf = water.hasSurf ? smoothStep(0.0005, 0, depth + 0.0004 * wave) : 0;
  return mixColors(color, FOAM, 0.8 * surf);
}
