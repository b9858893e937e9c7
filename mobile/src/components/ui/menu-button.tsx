import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../app-context.tsx';
import type { MenuAction } from '../../platform/native-ui.ts';
import { createStyles, useTheme } from '../../theme/index.ts';
import { Icon } from './icon.tsx';

/** An overflow button that opens a native menu. */
export function MenuButton({ label, actions }: { label: string; actions: MenuAction[] }): ReactElement {
  const styles = useStyles();
  const { isAndroid } = useTheme();
  const { Menu } = useAdapters().nativeUi;
  return (
    <Menu accessibilityLabel={label} actions={actions}>
      <View style={styles.target}>
        <Icon name={isAndroid ? 'moreVertical' : 'more'} color="textSecondary" />
      </View>
    </Menu>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  target: { width: sizes.minTouchTarget, height: sizes.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
}));
