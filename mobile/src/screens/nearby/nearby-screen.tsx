import type { Peer } from '@crosslane/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAdapters } from '../../app-context.tsx';
import { FloatingButton, HeaderButton, ScreenHeader, useTabScrollProps } from '../../components/ui/index.ts';
import { useBackHandler } from '../../hooks/use-back-handler.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useNetworkStatus, usePeers } from '../../stores/hooks.ts';
import { useTheme } from '../../theme/index.ts';
import { DiscoveryHelpLink } from './discovery-help-link.tsx';
import { NearbyHeader } from './nearby-header.tsx';
import { PeerListCell } from './peer-list-cell.tsx';
import { createPeerListItems, getColumnCount, isPeerPresent } from './peer-list-items.ts';
import { usePeerSelection } from './use-peer-selection.ts';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const navigation = useRootNavigation();
  const { haptics } = useAdapters();
  const { width, fontScale } = useWindowDimensions();
  const knownPeers = usePeers();
  const hasOnlinePeers = knownPeers.some(isPeerPresent);
  const hasLocalNetwork = useNetworkStatus().lanAddresses.length > 0;
  // Without any route, the header's hotspot guidance replaces the list.
  const peers = hasLocalNetwork || hasOnlinePeers ? knownPeers : [];
  const { selectedIds, togglePeer, clearSelection } = usePeerSelection(peers);
  const hasSelection = selectedIds.length > 0;
  const scrollProps = useTabScrollProps(hasSelection ? sizes.deviceRowHeight : 0);
  const columnCount = getColumnCount(width / Math.max(1, fontScale));

  useBackHandler(hasSelection, clearSelection);

  function handlePeerPress(peer: Peer): void {
    if (peer.changedFingerprint !== null) return navigation.navigate('Repair', { peerId: peer.id });
    if (!hasSelection) return navigation.navigate('Device', { peerId: peer.id });
    haptics.playFeedback('selection');
    togglePeer(peer);
  }

  function openPicker(): void {
    navigation.navigate('Picker', { peerIds: selectedIds });
    clearSelection();
  }

  // One list renders every state, because the native large title tracks a single scroll view.
  return (
    <>
      <FlashList
        {...scrollProps}
        data={createPeerListItems(peers, columnCount)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<NearbyHeader hasOnlinePeers={hasOnlinePeers} hasKnownPeers={knownPeers.length > 0} />}
        ListFooterComponent={hasOnlinePeers ? <DiscoveryHelpLink /> : null}
        renderItem={({ item }) => (
          <PeerListCell
            item={item}
            columnCount={columnCount}
            selectedIds={selectedIds}
            onPress={handlePeerPress}
            onToggle={togglePeer}
          />
        )}
      />
      <ScreenHeader right={hasSelection && <HeaderButton label={t('common.deselectAll')} onPress={clearSelection} />} />
      {hasSelection && (
        <FloatingButton
          icon="send"
          label={t('device.sendToDevices', { count: selectedIds.length })}
          onPress={openPicker}
        />
      )}
    </>
  );
}
