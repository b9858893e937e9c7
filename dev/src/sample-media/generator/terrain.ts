import { addColor, hashCell, mixColors, multiplyColors, parseColor } from './math.ts';
import { sampleFractalNoise, sampleNoise, scaleColor, smoothStep } from './math.ts';
import type { Color } from './math.ts';
import type { Sky } from './sky.ts';

/** Lengths are in kilometres. The camera is above the origin and looks along z. */
export interface Terrain {
  peakHeight: number;
  frequency: number;
  gain: number;
  ridgeWeight: number;
  /** The distances at which the ground starts to rise and reaches its full height. */
  riseRange: readonly [number, number];
  /** How fast the ground rises to the left and to the right of the view axis. */
  sideSlopes: readonly [number, number];
  ground: readonly [Color, Color];
  rock: Color;
  snowLine?: number;
  forest?: { treeLine: number; density: number; colors: readonly [Color, Color] };
}

export interface Landscape {
  seed: number;
  sky: Sky;
  terrain: Terrain;
}

const SNOW = parseColor(0xf6f9ff);
const SAND = parseColor(0xe6d3a8);
const SEA_FLOOR_HEIGHT = -0.004;
const TREE_SPACING = 0.009;
const TREE_HEIGHT = 0.026;

export function getGroundHeight({ seed, terrain }: Landscape, x: number, z: number, octaveCount: number): number {
  const { frequency, riseRange, sideSlopes } = terrain;
  const distance = z + Math.sqrt(x * x + 0.0004) * sideSlopes[x < 0 ? 0 : 1] * smoothStep(0, 0.1, Math.abs(x));
  const rise = smoothStep(riseRange[0], riseRange[1], distance);
  const noise = sampleFractalNoise(x * frequency + seed, z * frequency, octaveCount, terrain.gain, terrain.ridgeWeight);
  return SEA_FLOOR_HEIGHT + terrain.peakHeight * rise * noise * noise * 2;
}

/** Returns the height of the canopy above the ground: each grid cell of a forest holds one cone. */
export function getTreeHeight({ terrain: { forest } }: Landscape, x: number, z: number, groundHeight: number): number {
  if (!forest || groundHeight < 0.001 || groundHeight > forest.treeLine) return 0;
  const cellZ = Math.floor(z / TREE_SPACING);
  const gridX = x / TREE_SPACING + hashCell(cellZ, 1);
  const cellX = Math.floor(gridX);
  const threshold = 0.7 * sampleNoise(cellX / 17, cellZ / 23) + 0.3 * hashCell(cellZ, cellX);
  if (threshold > forest.density * (1 - (groundHeight / forest.treeLine) ** 2)) return 0;
  const radius = 2 * Math.sqrt((gridX - cellX - 0.5) ** 2 + (z / TREE_SPACING - cellZ - 0.5) ** 2);
  const branches = 0.7 + 0.6 * sampleNoise(x * 2600, z * 2600);
  return Math.max(1 - radius * branches, 0) * TREE_HEIGHT * (0.45 + 0.55 * hashCell(cellX, cellZ));
}

export function getSurfaceColor(landscape: Landscape, x: number, y: number, z: number, hasShore: boolean): Color {
  const { sky, terrain } = landscape;
  const delta = z * 0.0012;
  const height = getGroundHeight(landscape, x, z, 10);
  const slopeX = (getGroundHeight(landscape, x + delta, z, 10) - height) / delta;
  const slopeZ = (getGroundHeight(landscape, x, z + delta, 10) - height) / delta;
  const flatness = 1 / Math.sqrt(slopeX * slopeX + 1 + slopeZ * slopeZ);
  const [sunX, sunY, sunZ] = sky.sunDirection;
  let diffuse = Math.max((sunY - slopeX * sunX - slopeZ * sunZ) * flatness, 0);

  const patches = sampleFractalNoise(x * 7, z * 7, 8, 0.68);
  const strata = 0.55 + 0.9 * sampleFractalNoise(y * 70, x * 3, 3, 0.6);
  let albedo = mixColors(...terrain.ground, smoothStep(0.4, 0.6, patches));
  albedo = mixColors(albedo, scaleColor(terrain.rock, strata), smoothStep(0.84, 0.68, flatness));
  if (hasShore) albedo = mixColors(albedo, SAND, smoothStep(0.0022, 0.0008, height));
  if (terrain.snowLine !== undefined) {
    const cover = smoothStep(0, 0.15, height - terrain.snowLine + patches - 0.5) * smoothStep(0.52, 0.7, flatness);
    albedo = mixColors(albedo, SNOW, cover);
  }
  if (terrain.forest && getTreeHeight(landscape, x, z, height) > 0) {
    const foliage = mixColors(...terrain.forest.colors, smoothStep(0.2, 0.8, sampleNoise(x * 80, z * 80)));
    const needles = 0.5 + sampleNoise(x * 1500, y * 2600);
    albedo = scaleColor(foliage, needles * (0.25 + 1.3 * smoothStep(0, TREE_HEIGHT, y - height)));
    diffuse = 0.1 + 0.8 * diffuse;
  }

  const ambient = scaleColor(sky.ambientLight, 0.35 + 0.65 * flatness);
  const directLight = diffuse === 0 ? 0 : diffuse * getSunVisibility(landscape, x, z);
  return multiplyColors(albedo, addColor(ambient, sky.sunlight, directLight));
}

function getSunVisibility(landscape: Landscape, x: number, z: number): number {
  const [sunX, sunY, sunZ] = landscape.sky.sunDirection;
  const y = getGroundHeight(landscape, x, z, 4);
  let visibility = 1;
  for (let distance = 0.02; distance < 4 && visibility > 0; distance *= 1.6) {
    const height = getGroundHeight(landscape, x + sunX * distance, z + sunZ * distance, 4);
    visibility = Math.min(visibility, smoothStep(-0.05, 0.05, (y + sunY * distance - height) / distance));
  }
  return visibility;
}
