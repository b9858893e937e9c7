import type { ScannerViewProps } from '@crosslane/mobile/src/platform/native-ui.ts';
import jsQR from 'jsqr';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

/** Name of the BroadcastChannel whose messages are the image blobs that the camera stand-in sees. */
export const CAMERA_CHANNEL_NAME = 'camera';

const VIEWFINDER_BACKGROUND = 'radial-gradient(circle at 35% 30%, #55606e, #262b33 55%, #121418)';

async function decodeQrCode(image: Blob): Promise<string | null> {
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('the 2d canvas context is unavailable');
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

export function ScannerView({ style, onScan }: ScannerViewProps): ReactElement {
  const scanImage = useEffectEvent(async (image: Blob) => {
    const text = await decodeQrCode(image);
    if (text !== null) onScan(text);
  });

  useEffect(() => {
    const channel = new BroadcastChannel(CAMERA_CHANNEL_NAME);
    channel.addEventListener('message', (event: MessageEvent<Blob>) => void scanImage(event.data));
    return () => channel.close();
  }, []);

  return (
    <View style={style} testID="camera">
      <div style={{ flex: 1, background: VIEWFINDER_BACKGROUND }} />
    </View>
  );
}
