import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useRemoteRouteName } from '../../navigation/use-remote-route-name.ts';
import { createStyles } from '../../theme/index.ts';

/** Below this window width, the three buttons fit on one line only without icons. */
const MIN_WIDTH_FOR_ICONS = 388;

export function ConnectActions(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const remoteRouteName = useRemoteRouteName();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const actions = [
    { label: t('nearby.showQr'), icon: 'qrCode', routeName: 'MyQr' },
    { label: t('nearby.scan'), icon: 'scan', routeName: 'Scan' },
    { label: t('nearby.remote'), icon: 'globe', routeName: remoteRouteName },
  ] as const;
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, routeName }) => (
        <Button
          key={icon}
          label={label}
          icon={hasIcons ? icon : undefined}
          variant="secondary"
          size="medium"
          onPress={() => navigation.navigate(routeName)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tileGap },
  button: { flexGrow: 1 },
}));
