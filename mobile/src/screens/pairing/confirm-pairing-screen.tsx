import { toDisplayText } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceHero } from '../../components/device/device-hero.tsx';
import { FingerprintGroup } from '../../components/device/fingerprint-words.tsx';
import { ActionBar, Banner, Button, ButtonRow, ScrollColumn, Sheet, SheetHeader } from '../../components/ui/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { usePeer } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { PairingResult } from './pairing-result.tsx';
import { usePairing } from './use-pairing.ts';

export function ConfirmPairingScreen({ route, navigation }: RootScreenProps<'ConfirmPairing'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pairingInfo } = route.params;
  const knownPeer = usePeer(pairingInfo.id);
  const { attempt, startPairing } = usePairing();
  return (
    <Sheet>
      <SheetHeader />
      {attempt ? (
        <PairingResult attempt={attempt} onRetry={() => startPairing(pairingInfo)} />
      ) : (
        <>
          <ScrollColumn contentStyle={styles.content}>
            <DeviceHero
              device={pairingInfo}
              title={t('pairing.link.title', { name: toDisplayText(pairingInfo.name) })}
              message={t('pairing.link.message')}
            />
            {knownPeer && knownPeer.fingerprint !== pairingInfo.fingerprint && (
              <Banner
                title={t('device.identityChanged')}
                message={t('pairing.link.replacesPin', { name: toDisplayText(knownPeer.name) })}
              />
            )}
            <FingerprintGroup fingerprint={pairingInfo.fingerprint} deviceName={pairingInfo.name} />
          </ScrollColumn>
          <ActionBar>
            <ButtonRow>
              <Button label={t('common.cancel')} variant="secondary" onPress={() => navigation.goBack()} />
              <Button label={t('pairing.link.confirm')} onPress={() => startPairing(pairingInfo)} />
            </ButtonRow>
          </ActionBar>
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(() => ({ content: { justifyContent: 'center' } }));
