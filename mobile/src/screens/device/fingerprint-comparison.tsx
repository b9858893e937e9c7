import { getFingerprintWords, toDisplayText, type Peer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { DeviceHero } from '../../components/device/device-hero.tsx';
import { FingerprintGroup } from '../../components/device/fingerprint-words.tsx';
import { ActionBar, Button, ButtonRow, ScrollColumn } from '../../components/ui/index.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useIsShortWindow } from '../../hooks/use-is-short-window.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';

/** The saved and the new fingerprint of a peer whose key changed, with the two ways to re-pair. */
export function FingerprintComparison({ peer, newFingerprint }: { peer: Peer; newFingerprint: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const engine = useEngine();
  const { haptics } = useAdapters();
  const navigation = useRootNavigation();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const isShortWindow = useIsShortWindow();
  const name = toDisplayText(peer.name);

  async function confirmWords(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('device.repair.confirmTitle', { name }),
      message: t('device.repair.confirmMessage', { words: getFingerprintWords(newFingerprint).join(' ') }),
      confirmLabel: t('device.repair.confirm'),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await engine.peers.replacePin(peer.id, newFingerprint);
    haptics.playFeedback('success');
    toast.success(t('device.repair.success', { name }));
  }

  return (
    <>
      <ScrollColumn contentStyle={styles.content}>
        <DeviceHero
          device={peer}
          status="warning"
          title={t('device.identityChanged')}
          message={t('device.repair.message', { name })}
        />
        <FingerprintGroup
          title={t('device.repair.savedFingerprint')}
          fingerprint={peer.fingerprint}
          color="textSecondary"
        />
        <FingerprintGroup title={t('device.repair.newFingerprint')} fingerprint={newFingerprint} color="warning" />
      </ScrollColumn>
      <ActionBar hasSeparator={isShortWindow}>
        <Button
          label={t('device.repair.scan')}
          icon="scan"
          onPress={() => navigation.replace('Scan', { repairPeerId: peer.id })}
        />
        <ButtonRow>
          <Button label={t('common.notNow')} variant="secondary" onPress={() => navigation.goBack()} />
          <Button label={t('device.repair.compare')} variant="secondary" onPress={() => runAction(confirmWords)} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { gap: spacing.xl, paddingBottom: spacing.xs } }));
