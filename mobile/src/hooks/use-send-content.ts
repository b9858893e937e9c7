import type { NetworkStatus, Peer } from '@crosslane/core';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../app-context.tsx';
import { getTotalSize } from '../components/files/file-types.ts';
import { formatBytes } from '../format/sizes.ts';
import { useRootNavigation } from '../navigation/routes.ts';
import type { OutgoingContent } from '../stores/app-stores.ts';
import { useConfirmation } from './use-confirmation.ts';

const MAX_UNCONFIRMED_MOBILE_DATA_BYTES = 100_000_000;

/**
 * Returns a function that starts one transfer for each peer and replaces every screen above the tabs with Transfer
 * Detail. It sends nothing when the user refuses to use mobile data.
 */
export function useSendContent(): (peerIds: readonly string[], content: OutgoingContent) => Promise<void> {
  const { t } = useTranslation();
  const engine = useEngine();
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();

  async function confirmMobileData(peerIds: readonly string[], totalBytes: number): Promise<boolean> {
    const network = engine.getNetworkStatus();
    const targets = engine.peers
      .listPeers()
      .filter((peer) => peerIds.includes(peer.id) && usesMobileData(peer, network));
    const mobileDataBytes = totalBytes * targets.length;
    if (mobileDataBytes <= MAX_UNCONFIRMED_MOBILE_DATA_BYTES) return true;
    return requestConfirmation({
      title: t('send.mobileData.title', { size: formatBytes(mobileDataBytes) }),
      message: t('send.mobileData.message'),
      confirmLabel: t('send.mobileData.confirm'),
    });
  }

  return async (peerIds, content) => {
    if (content.type === 'files' && !(await confirmMobileData(peerIds, getTotalSize(content.selection.files)))) return;
    const [transfer] =
      content.type === 'files'
        ? await engine.transfers.sendFiles(peerIds, content.selection)
        : await engine.transfers.sendText(peerIds, content.text);
    if (transfer === undefined) return;
    const detailRoute = { name: 'TransferDetail', params: { transferId: transfer.id } };
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), detailRoute] }),
    );
  };
}

/** An offline peer counts when it is linked, because it may appear on the remote route. */
function usesMobileData({ route, remoteLinked }: Peer, { isCellular }: NetworkStatus): boolean {
  return isCellular && (route === 'remote' || (route === null && remoteLinked));
}
