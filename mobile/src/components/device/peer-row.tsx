import { getProgress, toDisplayText, type Peer, type Transfer } from '@crosslane/core';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPercent } from '../../format/counts.ts';
import { formatTimeAgo } from '../../format/dates.ts';
import { joinDetails, joinLabels } from '../../format/details.ts';
import { useActivePeerTransfer } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { Badge, Checkbox, Icon, Separator, Touchable } from '../ui/index.ts';
import { DeviceRowContent, type DeviceStatus } from './device-row-content.tsx';

interface PeerRowProps {
  peer: Peer;
  isSelected: boolean;
  hasSeparator?: boolean;
  onPress: (peer: Peer) => void;
  onToggle: (peer: Peer) => void;
}

/** A selectable device. A device whose identity changed has no checkbox, because nothing can be sent to it. */
export const PeerRow = memo(function PeerRow({
  peer,
  isSelected,
  hasSeparator = false,
  onPress,
  onToggle,
}: PeerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const transfer = useActivePeerTransfer(peer.id);
  const name = toDisplayText(peer.name);
  const status = getPeerStatus(t, peer, transfer);
  const hasIdentityChanged = peer.changedFingerprint !== null;
  const routeLabel = peer.route && !hasIdentityChanged ? t(`device.routeBadge.${peer.route}`) : null;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={joinLabels(name, status.label, routeLabel, routeLabel && t('device.online'))}
        onPress={() => onPress(peer)}
        style={styles.button}
      >
        <DeviceRowContent
          device={peer}
          status={status}
          isOnline={routeLabel !== null}
          progress={transfer && getProgress(transfer)}
          badge={routeLabel && <Badge label={routeLabel} tone={peer.route === 'remote' ? 'accent' : 'neutral'} />}
        />
      </Touchable>
      <View style={[styles.accessory, hasIdentityChanged && styles.inert]}>
        {hasIdentityChanged ? (
          <Icon name="chevronRight" color="textTertiary" />
        ) : (
          <Checkbox value={isSelected} label={t('device.select', { name })} onPress={() => onToggle(peer)} />
        )}
      </View>
      {hasSeparator && <Separator style={styles.separator} />}
    </View>
  );
});

function getPeerStatus(t: TFunction, peer: Peer, transfer: Transfer | undefined): DeviceStatus {
  if (peer.changedFingerprint !== null)
    return { label: t('device.identityChanged'), icon: 'warningFilled', color: 'warning' };
  if (transfer) {
    const percent = formatPercent(getProgress(transfer));
    return { label: t(`device.progress.${transfer.direction}`, { percent }), color: 'accent' };
  }
  if (peer.route === null) return { label: t('device.lastSeen', { time: formatTimeAgo(peer.lastSeenAt) }) };
  return {
    label: joinDetails(t(`device.platform.${peer.platform}`), peer.isPairedByQr ? t('device.pairedByQr') : null),
  };
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { justifyContent: 'center' },
  button: { paddingLeft: spacing.pageGutter, paddingRight: sizes.minTouchTarget + spacing.sm },
  inert: { pointerEvents: 'none' },
  accessory: { position: 'absolute', right: 0, paddingRight: spacing.pageGutter },
  separator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.pageGutter + spacing.deviceSeparatorInset,
    right: spacing.pageGutter,
  },
}));
