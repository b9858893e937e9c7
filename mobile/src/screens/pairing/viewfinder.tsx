import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAdapters } from '../../app-context.tsx';
import { createStyles, useTheme } from '../../theme/index.ts';

const FRAME_SIZE = 232;
const CORNERS_PATH =
  'M2 20V12A10 10 0 0 1 12 2H20M80 2H88A10 10 0 0 1 98 12V20M98 80V88A10 10 0 0 1 88 98H80M20 98H12A10 10 0 0 1 2 88V80';

export function Viewfinder({ isActive, onScan }: { isActive: boolean; onScan: (text: string) => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { ScannerView } = useAdapters().qrScanner;
  return (
    <View style={styles.viewfinder}>
      {isActive && <ScannerView style={StyleSheet.absoluteFill} onScan={onScan} />}
      <View aria-hidden style={styles.frame}>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
          <Path d={CORNERS_PATH} fill="none" stroke={colors.onMedia} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
    borderRadius: radii.dialog,
    borderCurve: 'continuous',
    backgroundColor: colors.mediaBackground,
    overflow: 'hidden',
  },
  frame: { pointerEvents: 'none' },
}));
