import type { SAMPLE_TITLES } from '../manifest.ts';
import { parseColor } from './math.ts';
import { COAST, CONIFERS, DAWN, DAY, DUSK, GOLDEN_HOUR, HILLS } from './presets.ts';
import { LAGOON, LAKE, MOUNTAINS, NIGHT, SUNSET, parseColorPair } from './presets.ts';
import type { Scene } from './render-scene.ts';
import type { Terrain } from './terrain.ts';

const LAKESIDE = {
  terrain: MOUNTAINS,
  cameraHeight: 0.006,
  horizon: 0.6,
  hazeDensity: 0.04,
  mistDensity: 0.04,
  water: LAKE,
};
const SEASIDE = { terrain: COAST, cameraHeight: 0.07, horizon: 0.52, hazeDensity: 0.05, mistDensity: 0, water: LAGOON };
const OVERLOOK = { terrain: HILLS, cameraHeight: 0.3, horizon: 0.44, hazeDensity: 0.08, mistDensity: 0.1, water: null };
const OPEN_WATER = { ...LAKE, waveHeight: 0.1 };

const SNOWFIELDS: Terrain = {
  ...MOUNTAINS,
  snowLine: -0.3,
  sideSlopes: [2, 2],
  peakHeight: 1.25,
  forest: { ...CONIFERS, density: 0.45 },
};
const RIDGES: Terrain = { ...HILLS, peakHeight: 0.9, frequency: 0.8, ridgeWeight: 0.4, riseRange: [-1.5, 7] };
const DUNES: Terrain = {
  ...HILLS,
  peakHeight: 0.14,
  frequency: 2,
  gain: 0.2,
  ridgeWeight: 1,
  ground: parseColorPair(0xdf9f5c, 0xe2a663),
  rock: parseColor(0xd99552),
  forest: undefined,
};
const CANYON: Terrain = {
  ...MOUNTAINS,
  peakHeight: 0.42,
  frequency: 0.8,
  riseRange: [0.8, 4],
  sideSlopes: [4, 4],
  ground: parseColorPair(0xb5703f, 0x99703f),
  rock: parseColor(0xa86a4c),
  snowLine: undefined,
  forest: undefined,
};
const MEADOWS: Terrain = { ...HILLS, forest: { ...CONIFERS, density: 0.27 } };
const LARCHES = { ...CONIFERS, treeLine: 0.6, colors: parseColorPair(0x7d4a22, 0xb8933a) };

export const SCENES: Record<(typeof SAMPLE_TITLES)[number], Scene> = {
  'Lake at dusk': {
    ...LAKESIDE,
    seed: 67.6,
    sky: DUSK,
    hazeDensity: 0.09,
    terrain: { ...MOUNTAINS, peakHeight: 0.8, sideSlopes: [4, 2.5] },
  },
  'Pine ridge': {
    ...OVERLOOK,
    seed: 12,
    sky: DAWN,
    terrain: RIDGES,
    cameraHeight: 0.22,
    horizon: 0.56,
    hazeDensity: 0.15,
    mistDensity: 0.35,
  },
  'Low tide': { ...SEASIDE, seed: 21, sky: DAY },
  'Northern lights': {
    ...LAKESIDE,
    seed: 34,
    horizon: 0.7,
    sky: {
      ...NIGHT,
      sunDirection: [0.8, 0.4, -0.4],
      sunlight: parseColor(0x70c8c0, 0.3),
      cloudCover: -1,
      hasAurora: true,
    },
    terrain: { ...SNOWFIELDS, peakHeight: 1 },
  },
  'Golden dunes': { ...OVERLOOK, seed: 45, sky: GOLDEN_HOUR, terrain: DUNES, cameraHeight: 0.2, mistDensity: 0 },
  'Spring meadow': { ...OVERLOOK, seed: 56, sky: DAY, terrain: MEADOWS },
  'Glacier lake': {
    ...LAKESIDE,
    seed: 67,
    sky: DAY,
    water: { ...LAKE, deep: parseColor(0x0f7f8f), shallow: parseColor(0x0b5d70) },
  },
  'Harbor sunset': { ...SEASIDE, seed: 78, sky: SUNSET, water: OPEN_WATER, cameraHeight: 0.02, horizon: 0.58 },
  'Blue hour': {
    ...LAKESIDE,
    seed: 89,
    sky: { ...DUSK, middle: parseColor(0x7480c8), sunDirection: [0.8, 0.12, -0.58] },
    terrain: SNOWFIELDS,
  },
  'Autumn valley': {
    ...LAKESIDE,
    seed: 92,
    sky: { ...GOLDEN_HOUR, sunDirection: [0.6, 0.5, -0.6] },
    terrain: { ...MOUNTAINS, peakHeight: 1.15, sideSlopes: [3, 5], forest: LARCHES },
  },
  'Red canyon': {
    ...LAKESIDE,
    seed: 103,
    sky: { ...GOLDEN_HOUR, sunDirection: [-0.5, 0.55, -0.67] },
    terrain: CANYON,
    cameraHeight: 0.04,
    hazeDensity: 0.07,
    mistDensity: 0,
  },
  'Morning mist': {
    ...LAKESIDE,
    seed: 114,
    sky: { ...GOLDEN_HOUR, sunDirection: [-0.1, 0.2, 0.97] },
    terrain: { ...RIDGES, peakHeight: 0.6, riseRange: [0.6, 5], sideSlopes: [2, 5] },
    hazeDensity: 0.18,
    mistDensity: 0.4,
  },
  'Snow peaks': {
    ...OVERLOOK,
    seed: 125,
    sky: DAY,
    terrain: SNOWFIELDS,
    cameraHeight: 0.7,
    horizon: 0.52,
    hazeDensity: 0.03,
    mistDensity: 0.03,
  },
  'Island cove': {
    ...SEASIDE,
    seed: 136,
    sky: DAY,
    cameraHeight: 0.2,
    horizon: 0.4,
    terrain: { ...COAST, sideSlopes: [14, 60] },
  },
  'Moonlit bay': { ...SEASIDE, seed: 147, sky: NIGHT, water: OPEN_WATER, cameraHeight: 0.02, horizon: 0.56 },
  'Heather hills': {
    ...OVERLOOK,
    seed: 158,
    sky: { ...GOLDEN_HOUR, middle: parseColor(0xe6b8cf) },
    terrain: { ...MEADOWS, ground: parseColorPair(0x80609f, 0x6f7a55), rock: parseColor(0x6f5a96) },
  },
};
