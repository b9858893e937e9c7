import type { Peer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeerRow } from '../../components/device/peer-row.tsx';
import { FirstContactNotice } from '../../components/transfer/send-targets.tsx';
import { getTextLimitError } from '../../components/transfer/text-limit.ts';
import {
  ActionBar,
  Button,
  EmptyState,
  FieldError,
  ScrollColumn,
  SectionHeading,
  Sheet,
  SheetHeader,
} from '../../components/ui/index.ts';
import { useSendContent } from '../../hooks/use-send-content.ts';
import { useSubmission } from '../../hooks/use-submission.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { useDraft, usePeers } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { usePeerSelection } from '../nearby/use-peer-selection.ts';
import { ContentPreview } from './content-preview.tsx';

/** Picks the targets of content that was shared from another app or forwarded from the Inbox. */
export function ChooseDevicesScreen({ navigation }: RootScreenProps<'ChooseDevices'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = useDraft();
  const allPeers = usePeers();
  const sendContent = useSendContent();
  const { isSubmitting, error, submitAction } = useSubmission();
  const { selectedIds: targetIds, togglePeer } = usePeerSelection(allPeers);
  if (content === null) return null;

  const peers = [...allPeers.filter(({ route }) => route !== null), ...allPeers.filter(({ route }) => route === null)];

  const limitError = content.type === 'text' ? getTextLimitError(t, content.text) : null;
  const errorMessage = limitError ?? error;

  function handlePress(peer: Peer): void {
    if (peer.changedFingerprint === null) togglePeer(peer);
    else navigation.navigate('Repair', { peerId: peer.id });
  }

  return (
    <Sheet>
      <SheetHeader title={t('send.devices.title')} />
      <ScrollColumn>
        <ContentPreview content={content} />
        {peers.length === 0 ? (
          <EmptyState icon="nearby" title={t('send.devices.empty.title')} message={t('send.devices.empty.message')} />
        ) : (
          <View>
            <SectionHeading title={t('send.devices.heading')} />
            <View style={styles.peers}>
              {peers.map((peer, index) => (
                <PeerRow
                  key={peer.id}
                  peer={peer}
                  isSelected={targetIds.includes(peer.id)}
                  hasSeparator={index < peers.length - 1}
                  onPress={handlePress}
                  onToggle={togglePeer}
                />
              ))}
            </View>
          </View>
        )}
        <FirstContactNotice peerIds={targetIds} />
      </ScrollColumn>
      <ActionBar>
        {errorMessage && <FieldError message={errorMessage} />}
        <Button
          icon="send"
          label={targetIds.length === 0 ? t('common.send') : t('device.sendToDevices', { count: targetIds.length })}
          isDisabled={targetIds.length === 0 || limitError !== null}
          isLoading={isSubmitting}
          onPress={() => submitAction(() => sendContent(targetIds, content))}
        />
      </ActionBar>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  peers: { marginHorizontal: -spacing.pageGutter },
}));
