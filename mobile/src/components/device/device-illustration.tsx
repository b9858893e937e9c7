import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createDeviceSvg, type DeviceAppearance } from './device-svg.ts';

interface DeviceIllustrationProps {
  device: DeviceAppearance;
  size: number;
}

export const DeviceIllustration = memo(function DeviceIllustration({
  device,
  size,
}: DeviceIllustrationProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden>
      <SvgXml xml={createDeviceSvg(device, id)} width={size} height={size} />
    </View>
  );
});
