import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Icon, type IconName } from './icon.tsx';

/** A tinted square that replaces a thumbnail. */
export function IconTile({ icon, size }: { icon: IconName; size?: number }): ReactElement {
  const styles = useStyles();
  const { sizes } = useTheme();
  const sideLength = size ?? sizes.thumbnail;
  return (
    <View style={[styles.tile, { width: sideLength, height: sideLength }]}>
      <Icon name={icon} size={sideLength / 2} color="accent" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentContainer,
  },
}));
