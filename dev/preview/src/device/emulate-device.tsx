import { createRoot } from 'react-dom/client';
import type { PreviewOptions } from '../preview-options.ts';
import './device.css';
import { suppressClicksAfterDrags } from './drag-clicks.ts';
import { emulateNativeText } from './native-text.ts';
import './switch.css';
import { SystemBars } from './system-bars.tsx';

/** Gives the page the safe-area insets, system bars, text layout and gestures of a phone. */
export function emulateDevice({ platform, fontScale }: PreviewOptions): void {
  document.documentElement.dataset.platform = platform;
  // React Navigation assigns each route's title to the document, and a sheet's is empty.
  Object.defineProperty(document, 'title', { get: () => 'Crosslane', set: () => undefined });
  emulateNativeText(fontScale);
  suppressClicksAfterDrags();
  createRoot(document.body.appendChild(document.createElement('div'))).render(<SystemBars platform={platform} />);
}
