import { toDisplayText } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceHero } from '../../components/device/device-hero.tsx';
import { FingerprintGroup } from '../../components/device/fingerprint-words.tsx';
import { ActionBar, Button, ScrollColumn, Spinner } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { useNetworkStatus } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { ConnectionAlternatives } from '../nearby/connection-alternatives.tsx';
import { PermissionBanner } from '../nearby/network-banners.tsx';
import type { PairingAttempt } from './use-pairing.ts';

export function PairingResult({ attempt, onRetry }: { attempt: PairingAttempt; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { isLocalNetworkDenied } = useNetworkStatus();
  const { info } = attempt;
  const name = toDisplayText(info.name);

  if (attempt.status === 'connecting') {
    return (
      <ScrollColumn hasBottomInset contentStyle={styles.content}>
        <DeviceHero
          device={info}
          title={t('pairing.connecting.title', { name })}
          message={t('pairing.connecting.message')}
        />
        <Spinner size="large" />
      </ScrollColumn>
    );
  }
  if (attempt.status === 'paired') {
    return (
      <>
        <ScrollColumn contentStyle={styles.content}>
          <DeviceHero
            device={info}
            status="success"
            title={t('pairing.paired.title', { name })}
            message={t('pairing.paired.message')}
          />
          <FingerprintGroup fingerprint={info.fingerprint} />
        </ScrollColumn>
        <ActionBar>
          <Button
            label={t('pairing.paired.send')}
            icon="send"
            onPress={() => navigation.replace('Picker', { peerIds: [info.id] })}
          />
          <Button label={t('common.done')} variant="secondary" onPress={() => navigation.goBack()} />
        </ActionBar>
      </>
    );
  }
  return (
    <>
      <ScrollColumn contentStyle={styles.content}>
        {attempt.status === 'failed' ? (
          <DeviceHero
            device={info}
            status="warning"
            title={t('pairing.failedTitle', { name })}
            message={attempt.message}
          />
        ) : (
          <>
            <DeviceHero
              device={info}
              status="warning"
              title={t('pairing.unreachable.title', { name })}
              message={t(
                isLocalNetworkDenied ? 'pairing.unreachable.permissionMessage' : 'pairing.unreachable.message',
              )}
            />
            {isLocalNetworkDenied ? <PermissionBanner /> : <ConnectionAlternatives hasScanOption={false} />}
          </>
        )}
      </ScrollColumn>
      <ActionBar>
        <Button label={t('common.retry')} onPress={onRetry} />
      </ActionBar>
    </>
  );
}

const useStyles = createStyles(() => ({ content: { justifyContent: 'center' } }));
