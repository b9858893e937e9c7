import type { Peer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, IconLabel } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';
import { ActionTile } from './action-tile.tsx';

const TILES = [
  { source: 'photos', icon: 'photosFilled' },
  { source: 'files', icon: 'fileFilled' },
  { source: 'directory', icon: 'directory' },
  { source: 'text', icon: 'text' },
] as const;

/** The route that a transfer to `peer` would take, above a tile for each kind of content. */
export function SendTiles({ peer }: { peer: Peer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();

  function openSource(source: (typeof TILES)[number]['source']): void {
    const peerIds = [peer.id];
    if (source === 'text') navigation.replace('ComposeText', { peerIds });
    else navigation.replace('Picker', { peerIds, initialSource: source });
  }

  return (
    <View style={styles.section}>
      {peer.route === null ? (
        <Banner
          tone="info"
          icon="clock"
          title={t('device.offlineNotice.title')}
          message={t('device.offlineNotice.message')}
        />
      ) : (
        <View style={styles.connection}>
          <IconLabel icon={peer.route === 'lan' ? 'wifi' : 'globe'} label={t(`device.route.${peer.route}`)} />
          <IconLabel icon="lockFilled" label={t('common.encrypted')} />
        </View>
      )}
      <View style={styles.tiles}>
        {TILES.map(({ source, icon }) => (
          <ActionTile
            key={source}
            icon={icon}
            title={t(`device.tiles.${source}.title`)}
            subtitle={t(`device.tiles.${source}.subtitle`)}
            onPress={() => openSource(source)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isAndroid, spacing }) => ({
  section: { gap: spacing.buttonGap, marginTop: -spacing.xs },
  connection: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.rowGap,
    paddingHorizontal: isAndroid ? spacing.xs : spacing.lg,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tileGap },
}));
