import { toDisplayText, type Peer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../app-context.tsx';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { FormGroup, FormRow, TextButton } from '../../components/ui/index.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { usePeers } from '../../stores/hooks.ts';
import { useTheme } from '../../theme/index.ts';

export function TrustedDevicesGroup(): ReactElement {
  const { t } = useTranslation();
  const trustedPeers = usePeers().filter((peer) => peer.trusted);
  const isEmpty = trustedPeers.length === 0;
  return (
    <FormGroup title={t('settings.trusted.title')} footer={isEmpty ? t('settings.trusted.emptyFooter') : undefined}>
      {isEmpty && <FormRow title={t('settings.trusted.empty')} titleColor="textSecondary" />}
      {trustedPeers.map((peer) => (
        <TrustedDeviceRow key={peer.id} peer={peer} />
      ))}
    </FormGroup>
  );
}

function TrustedDeviceRow({ peer }: { peer: Peer }): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const engine = useEngine();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const name = toDisplayText(peer.name);

  async function removeTrust(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.trusted.confirmTitle', { name }),
      message: t('settings.trusted.confirmMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await engine.peers.setTrusted(peer.id, false);
  }

  return (
    <FormRow
      title={name}
      leading={<DeviceIllustration device={peer} size={sizes.deviceIllustration.small} />}
      trailing={
        <TextButton
          label={t('common.remove')}
          accessibilityLabel={t('settings.trusted.removeLabel', { name })}
          variant="secondaryMedium"
          onPress={() => runAction(removeTrust)}
        />
      }
    />
  );
}
