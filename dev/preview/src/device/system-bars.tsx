import { useSyncExternalStore, type ReactElement } from 'react';
import type { PreviewPlatform } from '../preview-options.ts';

/** Signal, Wi-Fi and battery glyphs in a 76 x 20 box. */
const STATUS_ICON_PATHS: Record<PreviewPlatform, string[]> = {
  ios: [
    'M0 12h3.4v4H0zM5 9.5h3.4V16H5zM10 7h3.4v9H10zM15 4h3.4v12H15z',
    'M25 7.6a12.7 12.7 0 0 1 18 0l-1.7 1.7a10.3 10.3 0 0 0-14.6 0z',
    'M28 10.6a8.5 8.5 0 0 1 12 0l-1.7 1.7a6.1 6.1 0 0 0-8.6 0zM31 13.6a4.2 4.2 0 0 1 6 0l-3 3z',
    'M54 4h14a4 4 0 0 1 4 4v4a4 4 0 0 1-4 4H54a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4zM73.2 8a2 2 0 0 1 0 4z',
  ],
  android: ['M17 7a14 14 0 0 1 18 0l-9 11z', 'M41 17 55 3v14z', 'M66 3h4v1.5h2.5V17h-9V4.5H66z'],
};

/** A push or pop changes the `inert` attribute of a scene, and a new scenario replaces the scenes. */
function subscribeToNavigation(listener: () => void): () => void {
  const observer = new MutationObserver(listener);
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['inert'] });
  return () => observer.disconnect();
}

/** The Media Viewer is black in the light colour scheme too. */
function isBackgroundBlack(): boolean {
  const colors = document.elementsFromPoint(0, 0).map((element) => getComputedStyle(element).backgroundColor);
  return colors.find((color) => !color.startsWith('rgba')) === 'rgb(0, 0, 0)';
}

/** Draws the status bar, camera cutout and home indicator over the app. */
export function SystemBars({ platform }: { platform: PreviewPlatform }): ReactElement {
  const isOnBlack = useSyncExternalStore(subscribeToNavigation, isBackgroundBlack);
  return (
    <div data-on-black={isOnBlack} className="system-bars" aria-hidden>
      <svg className="status-time">
        <text y={16}>9:41</text>
      </svg>
      <svg className="status-icons">
        <path d={STATUS_ICON_PATHS[platform].join('')} />
      </svg>
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </div>
  );
}
