import { parseColor } from './math.ts';
import type { Color } from './math.ts';
import type { Water } from './render-scene.ts';
import type { Sky } from './sky.ts';
import type { Terrain } from './terrain.ts';

export function parseColorPair(first: number, second: number): [Color, Color] {
  return [parseColor(first), parseColor(second)];
}

function parseGradient(zenith: number, middle: number, horizon: number): Pick<Sky, 'zenith' | 'middle' | 'horizon'> {
  return { zenith: parseColor(zenith), middle: parseColor(middle), horizon: parseColor(horizon, 1.15) };
}

export const DAY: Sky = {
  ...parseGradient(0x2263c4, 0x7ab4ec, 0xd9ebf7),
  sunlight: parseColor(0xfff2dc, 2),
  ambientLight: parseColor(0x7f9fd0, 0.8),
  sunDirection: [0.76, 0.6, -0.22],
  cloudLight: parseColor(0xffffff, 1.5),
  cloudShade: parseColor(0xbccbe2),
  cloudCover: 0.45,
};

export const DUSK: Sky = {
  ...parseGradient(0x3347a0, 0xf094a0, 0xffc48a),
  sunlight: parseColor(0xffb070, 2.4),
  ambientLight: parseColor(0x7f78c0, 1),
  sunDirection: [0.1, 0.175, 0.97],
  cloudLight: parseColor(0xffa58e),
  cloudShade: parseColor(0x6d4c8e),
  cloudCover: 0.5,
};

export const SUNSET: Sky = {
  ...DUSK,
  ...parseGradient(0x39558f, 0xe8916a, 0xffb04f),
  sunDirection: [0.08, 0.07, 0.99],
  cloudLight: parseColor(0xffb06b),
  cloudShade: parseColor(0x6a5272),
};

export const GOLDEN_HOUR: Sky = {
  ...parseGradient(0x3f7cc0, 0xb5c8da, 0xffdcae),
  sunlight: parseColor(0xffcd94, 2.9),
  ambientLight: parseColor(0x8c9cc8, 0.7),
  sunDirection: [-0.92, 0.36, 0.08],
  cloudLight: parseColor(0xffe8cc, 1.4),
  cloudShade: parseColor(0xb3adbd),
  cloudCover: 0.45,
};

export const DAWN: Sky = {
  ...GOLDEN_HOUR,
  ...parseGradient(0x6ba3b8, 0xc2dcd6, 0xfff0d2),
  sunlight: parseColor(0xffe6b8, 2),
  ambientLight: parseColor(0x9cc0c8),
  sunDirection: [-0.17, 0.21, 0.96],
  cloudShade: parseColor(0xc0d0d4),
};

export const NIGHT: Sky = {
  ...parseGradient(0x070d26, 0x16295a, 0x39568c),
  sunlight: parseColor(0xb4c8ff, 0.6),
  ambientLight: parseColor(0x35507f, 0.9),
  sunDirection: [0.1, 0.3, 0.94],
  cloudLight: parseColor(0x4d6194),
  cloudShade: parseColor(0x162040),
  cloudCover: 0.35,
  hasStars: true,
};

export const CONIFERS = { treeLine: 0.42, density: 0.85, colors: parseColorPair(0x24452a, 0x55722f) };

export const MOUNTAINS: Terrain = {
  peakHeight: 1.5,
  frequency: 0.33,
  gain: 0.47,
  ridgeWeight: 0.9,
  riseRange: [1.2, 7.5],
  sideSlopes: [5, 2.2],
  ground: parseColorPair(0x4d6234, 0x7a7848),
  rock: parseColor(0x77726f),
  snowLine: 0.6,
  forest: CONIFERS,
};

export const HILLS: Terrain = {
  peakHeight: 0.34,
  frequency: 1,
  gain: 0.36,
  ridgeWeight: 0.15,
  riseRange: [-3, 5],
  sideSlopes: [0, 0],
  ground: parseColorPair(0x5d8f2e, 0x9bb040),
  rock: parseColor(0x64803a),
  forest: { ...CONIFERS, treeLine: 2, density: 1 },
};

export const COAST: Terrain = {
  ...MOUNTAINS,
  peakHeight: 0.22,
  frequency: 1.1,
  riseRange: [9, 22],
  sideSlopes: [52, 0],
  rock: parseColor(0x9c8c76),
  forest: { treeLine: 0.3, density: 0.6, colors: parseColorPair(0x2f5c2a, 0x6c8f35) },
};

export const LAKE: Water = {
  deep: parseColor(0x0b1a2c),
  shallow: parseColor(0x101f33),
  reflectivity: 0.95,
  waveHeight: 0.014,
};

export const LAGOON: Water = {
  deep: parseColor(0x0568a0),
  shallow: parseColor(0x35d0c2),
  reflectivity: 0.36,
  waveHeight: 0.11,
  hasSurf: true,
};
