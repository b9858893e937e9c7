import type { Peer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { PeerRow } from '../../components/device/peer-row.tsx';
import { SectionHeading } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';
import type { PeerListItem } from './peer-list-items.ts';

const ROW_ENTERING = FadeInDown.springify();

interface PeerListCellProps {
  item: PeerListItem;
  columnCount: number;
  selectedIds: string[];
  onPress: (peer: Peer) => void;
  onToggle: (peer: Peer) => void;
}

export function PeerListCell({ item, columnCount, selectedIds, onPress, onToggle }: PeerListCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (item.type === 'onlineHeading') {
    const detail = t('nearby.onlineCount', { onlineCount: item.onlineCount });
    return <SectionHeading title={t('nearby.devices')} detail={detail} style={styles.heading} />;
  }
  if (item.type === 'offlineHeading') {
    return <SectionHeading title={t('device.offline')} detail={t('nearby.offlineDetail')} style={styles.heading} />;
  }
  return (
    <Animated.View entering={ROW_ENTERING} style={styles.row}>
      {item.peers.map((peer, columnIndex) => (
        <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
          <PeerRow
            peer={peer}
            isSelected={selectedIds.includes(peer.id)}
            hasSeparator={!item.isLast}
            onPress={onPress}
            onToggle={onToggle}
          />
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: {
    paddingTop: spacing.groupGap + spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.pageGutter,
  },
  row: { flexDirection: 'row' },
}));
