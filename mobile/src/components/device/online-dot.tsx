import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/index.ts';

/** A decorative presence indicator. The row's text or label must state that the device is online. */
export function OnlineDot(): ReactElement {
  const styles = useStyles();
  return <View style={styles.dot} />;
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  dot: { width: sizes.onlineDot, height: sizes.onlineDot, borderRadius: radii.full, backgroundColor: colors.online },
}));
