import { FONT_ASSETS } from '@crosslane/mobile/src/theme/fonts.ts';
import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import { getUrlWithOption } from '../preview-options.ts';
import './controls.css';

/** Shows this page again in a phone-sized iframe, so that the app measures a phone's window, beside `children`. */
export function FramedPage({ children }: { children?: ReactNode }): ReactElement {
  useFonts(FONT_ASSETS);
  return (
    <main className="framed-page">
      <iframe className="phone-frame" title="Crosslane" src={getUrlWithOption('frame', 'none')} />
      {children}
    </main>
  );
}
