import jsQR from 'jsqr';
import type { Locator, Page } from 'playwright-core';
import { PNG } from 'pngjs';

/** Decodes the QR code from the pixels that the browser drew for `element`. */
export async function decodeQrCode(element: Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error(`the ${width}x${height} image holds no readable QR code`);
  return code.data;
}

/** Waits for the scanner stand-in and posts the PNG `image` to the channel that it listens on. */
export async function showImageToCamera(page: Page, image: Uint8Array): Promise<void> {
  await page.getByTestId('camera').waitFor();
  await page.evaluate(
    (bytes) => new BroadcastChannel('camera').postMessage(new Blob([new Uint8Array(bytes)])),
    Array.from(image),
  );
}
