import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeviceRowContent } from '../../components/device/device-row-content.tsx';
import { SectionHeading } from '../../components/ui/index.ts';
import { useLocalDevice, useNetworkStatus, useSetting } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { ConnectActions } from './connect-actions.tsx';
import { HotspotGuide } from './hotspot-guide.tsx';
import { CellularBanner, PermissionBanner } from './network-banners.tsx';
import { SearchPaused, SearchStatus } from './search-status.tsx';

interface NearbyHeaderProps {
  hasOnlinePeers: boolean;
  hasKnownPeers: boolean;
}

/** Everything above the device list: what the network allows, and the ways to connect. */
export function NearbyHeader({ hasOnlinePeers, hasKnownPeers }: NearbyHeaderProps): ReactElement {
  const styles = useStyles();
  const { lanAddresses, isCellular, isLocalNetworkDenied } = useNetworkStatus();

  if (lanAddresses.length === 0) {
    return (
      <View style={[styles.column, !hasOnlinePeers && styles.centered]}>
        {isCellular && <CellularBanner hasHotspotAction={hasOnlinePeers} />}
        {hasOnlinePeers ? <ConnectActions /> : <HotspotGuide hasArtwork={!isCellular} />}
      </View>
    );
  }
  if (isLocalNetworkDenied) {
    return (
      <View style={[styles.column, !hasKnownPeers && styles.centered]}>
        <PermissionBanner />
        <ConnectActions />
        {!hasKnownPeers && <SearchPaused />}
      </View>
    );
  }
  if (!hasOnlinePeers) return <SearchStatus isCompact={hasKnownPeers} />;
  return (
    <View style={[styles.column, styles.thisDevice]}>
      <ThisDevice />
      <ConnectActions />
    </View>
  );
}

function ThisDevice(): ReactElement {
  const { t } = useTranslation();
  const device = useLocalDevice();
  const visibility = useSetting('visibility');
  return (
    <View>
      <SectionHeading title={t('device.thisDevice')} />
      <DeviceRowContent
        device={device}
        status={{
          icon: visibility === 'everyone' ? 'wifi' : 'lockFilled',
          label: t(`nearby.visibility.${visibility}`),
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.pageGutter,
    gap: spacing.lg,
    paddingTop: spacing.inline,
    paddingHorizontal: spacing.pageGutter,
  },
  centered: { alignSelf: 'center' },
  thisDevice: { gap: spacing.inline, paddingTop: spacing.md },
}));
