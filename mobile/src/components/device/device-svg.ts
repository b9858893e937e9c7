import type { DeviceSummary } from '@crosslane/core';
import { WALLPAPERS } from '../../theme/index.ts';
import { ANDROID_PHONE_SHAPE, DESKTOP_SHAPE, IPHONE_SHAPE, LAPTOP_SHAPE, TABLET_SHAPE } from './device-shapes.ts';

export type DeviceAppearance = Pick<DeviceSummary, 'platform' | 'formFactor' | 'fingerprint'>;

function getShape({ platform, formFactor }: DeviceAppearance): string {
  const phone = platform === 'ios' ? IPHONE_SHAPE : ANDROID_PHONE_SHAPE;
  return { phone, tablet: TABLET_SHAPE, laptop: LAPTOP_SHAPE, desktop: DESKTOP_SHAPE }[formFactor];
}

function createGradient(id: string, [x2, y2]: [number, number], startColor: string, endColor: string): string {
  return `<linearGradient id="${id}" x1="0" y1="0" x2="${x2}" y2="${y2}">
    <stop offset="0" stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
  </linearGradient>`;
}

/**
 * Returns the SVG document for a device. The first byte of its fingerprint selects the wallpaper.
 * `idPrefix` keeps the gradient IDs of one illustration apart from those of another.
 */
export function createDeviceSvg(device: DeviceAppearance, idPrefix: string): string {
  const wallpaperIndex = parseInt(device.fingerprint.slice(0, 2), 16) % WALLPAPERS.length;
  const wallpaper = WALLPAPERS[wallpaperIndex] ?? WALLPAPERS[0];
  return `<svg viewBox="0 0 96 96">
    <defs>
      ${createGradient(`${idPrefix}wallpaper`, [0.7, 0.9], wallpaper.start, wallpaper.end)}
      ${createGradient(`${idPrefix}frame`, [1, 1], '#A9ADB8', '#5C606B')}
      ${createGradient(`${idPrefix}metal`, [0, 1], '#E4E6EB', '#9DA1AC')}
      ${createGradient(`${idPrefix}stand`, [0, 1], '#7D818C', '#D2D5DC')}
    </defs>
    ${getShape(device).replaceAll('url(#', `url(#${idPrefix}`)}
  </svg>`;
}
