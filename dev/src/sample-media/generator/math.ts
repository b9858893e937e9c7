/** Linear RGB. */
export type Color = readonly [number, number, number];

export const GAMMA = 2.2;

export function parseColor(hex: number, intensity = 1): Color {
  const decodeChannel = (shift: number): number => (((hex >> shift) & 255) / 255) ** GAMMA * intensity;
  return [decodeChannel(16), decodeChannel(8), decodeChannel(0)];
}

export function mixColors(from: Color, to: Color, ratio: number): Color {
  return [mix(from[0], to[0], ratio), mix(from[1], to[1], ratio), mix(from[2], to[2], ratio)];
}

export function addColor(base: Color, addend: Color, weight: number): Color {
  return [base[0] + addend[0] * weight, base[1] + addend[1] * weight, base[2] + addend[2] * weight];
}

export function scaleColor(color: Color, factor: number): Color {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

export function multiplyColors(first: Color, second: Color): Color {
  return [first[0] * second[0], first[1] * second[1], first[2] * second[2]];
}

export function mix(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

export function smoothStep(start: number, end: number, value: number): number {
  const ratio = Math.min(Math.max((value - start) / (end - start), 0), 1);
  return ratio * ratio * (3 - 2 * ratio);
}

/** Returns a reproducible value in [0, 1) for integer coordinates. */
export function hashCell(x: number, y: number): number {
  let hash = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) & 0xffffff) / 0x1000000;
}

/** Returns value noise in [0, 1). */
export function sampleNoise(x: number, y: number): number {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const ratioX = smoothStep(0, 1, x - cellX);
  return mix(
    mix(hashCell(cellX, cellY), hashCell(cellX + 1, cellY), ratioX),
    mix(hashCell(cellX, cellY + 1), hashCell(cellX + 1, cellY + 1), ratioX),
    smoothStep(0, 1, y - cellY),
  );
}

/** Sums rotated octaves of noise. `ridgeWeight` (0 to 1) folds each octave into sharp crests. */
export function sampleFractalNoise(x: number, y: number, octaveCount: number, gain = 0.5, ridgeWeight = 0): number {
  let sum = 0;
  let amplitude = 1 - gain;
  for (let octave = 0; octave < octaveCount; octave++) {
    const noise = sampleNoise(x, y);
    sum += amplitude * (mix(noise, (1 - Math.abs(2 * noise - 1)) ** 2, ridgeWeight) - 0.5);
    amplitude *= gain;
    const rotatedX = 1.6 * x - 1.2 * y + 7.3;
    y = 1.2 * x + 1.6 * y + 1.9;
    x = rotatedX;
  }
  return sum + 0.5;
}
