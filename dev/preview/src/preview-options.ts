import type { ThemeVariant } from '@crosslane/mobile/src/platform/app-adapters.ts';

/** The theme variants that a browser can draw. Glass needs iOS. */
export type PreviewPlatform = Exclude<ThemeVariant, 'ios-glass'>;

export interface PreviewOptions {
  platform: PreviewPlatform;
  fontScale: number;
  /** `screen--state` of the scenario to render with fakes. Null runs the real engine. */
  scenarioName: string | null;
  /** Address of the dev host, including its token. */
  hostUrl: string | null;
  /** False fills the window at any width. */
  isFrameAllowed: boolean;
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const query = new URLSearchParams(queryString);
  return {
    platform: query.get('theme') === 'android' ? 'android' : 'ios',
    fontScale: Number(query.get('fontScale')) || 1,
    scenarioName: query.get('scenario'),
    hostUrl: query.get('host') ?? process.env.EXPO_PUBLIC_DEV_HOST_URL ?? null,
    isFrameAllowed: query.get('frame') !== 'none',
  };
}

/** Returns the current URL with one query parameter replaced. */
export function getUrlWithOption(name: 'theme' | 'fontScale' | 'frame', value: string): string {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  return url.href;
}
