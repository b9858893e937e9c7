import { toDisplayText, type Peer } from '@crosslane/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../app-context.tsx';
import { FingerprintGroup } from '../../components/device/fingerprint-words.tsx';
import { Banner, FormGroup, FormRow, ScrollColumn, Sheet, SheetHeader, SwitchRow } from '../../components/ui/index.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes.ts';
import { usePeer } from '../../stores/hooks.ts';
import { ConnectionAlternatives } from '../nearby/connection-alternatives.tsx';
import { DeviceHeading } from './device-heading.tsx';
import { FingerprintComparison } from './fingerprint-comparison.tsx';
import { SendTiles } from './send-tiles.tsx';

export function DeviceScreen({ route }: RootScreenProps<'Device'>): ReactElement {
  const { t } = useTranslation();
  const peer = usePeer(route.params.peerId);
  // The engine drops a peer that is not pinned when it goes offline. The sheet must still show which one it was.
  const [initialPeer] = useState(peer);
  const shownPeer = peer ?? (initialPeer && { ...initialPeer, route: null });
  return (
    <Sheet>
      <SheetHeader />
      {peer?.changedFingerprint ? (
        <FingerprintComparison peer={peer} newFingerprint={peer.changedFingerprint} />
      ) : (
        <ScrollColumn hasBottomInset>
          {shownPeer && <DeviceHeading peer={shownPeer} />}
          {peer ? (
            <PeerActions peer={peer} />
          ) : (
            <>
              <Banner title={t('device.unavailableNotice.title')} message={t('device.unavailableNotice.message')} />
              <ConnectionAlternatives hasScanOption />
            </>
          )}
        </ScrollColumn>
      )}
    </Sheet>
  );
}

function PeerActions({ peer }: { peer: Peer }): ReactElement {
  const { t } = useTranslation();
  const engine = useEngine();
  const navigation = useRootNavigation();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const name = toDisplayText(peer.name);

  async function unpairPeer(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('device.forget.title', { name }),
      message: t('device.forget.message'),
      confirmLabel: t('device.forget.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await engine.peers.unpairPeer(peer.id);
  }

  return (
    <>
      <SendTiles peer={peer} />
      <FormGroup footer={t('device.trustFooter')}>
        <SwitchRow
          title={t('device.trust')}
          value={peer.trusted}
          onChange={(trusted) => runAction(() => engine.peers.setTrusted(peer.id, trusted))}
        />
      </FormGroup>
      <FingerprintGroup fingerprint={peer.fingerprint} deviceName={peer.name} />
      {peer.isPinned && (
        <FormGroup>
          <FormRow title={t('device.forget.action')} titleColor="danger" onPress={() => runAction(unpairPeer)} />
        </FormGroup>
      )}
    </>
  );
}
