import { createRoot } from 'react-dom/client';
import type { PreviewOptions } from '../preview-options.ts';
import './device.css';
import { emulateNativeText } from './native-text.ts';
import './switch.css';
import { SystemBars } from './system-bars.tsx';

/** Gives the page the safe-area insets, system bars and text layout of a phone. */
export function emulateDevice({ platform, fontScale }: PreviewOptions): void {
  document.documentElement.dataset.platform = platform;
  emulateNativeText(fontScale);
  createRoot(document.body.appendChild(document.createElement('div'))).render(<SystemBars platform={platform} />);
}
