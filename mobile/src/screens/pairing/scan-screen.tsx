import { parsePairingUrl, toDisplayText, type PairingInfo } from '@crosslane/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, ScrollColumn, Sheet, SheetHeader, Text } from '../../components/ui/index.ts';
import { useRootNavigation, type RootScreenProps } from '../../navigation/routes.ts';
import { useLocalDevice, usePeers } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { PairingResult } from './pairing-result.tsx';
import { useCameraAccess } from './use-camera-access.ts';
import { usePairing } from './use-pairing.ts';
import { Viewfinder } from './viewfinder.tsx';

export function ScanScreen({ route }: RootScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { attempt, startPairing } = usePairing();
  return (
    <Sheet>
      <SheetHeader title={attempt ? undefined : t('pairing.scan.title')} />
      {attempt ? (
        <PairingResult attempt={attempt} onRetry={() => startPairing(attempt.info)} />
      ) : (
        <Scanner repairPeerId={route.params?.repairPeerId} onAccept={startPairing} />
      )}
    </Sheet>
  );
}

interface ScannerProps {
  repairPeerId: string | undefined;
  onAccept: (info: PairingInfo) => void;
}

function Scanner({ repairPeerId, onAccept }: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const localDevice = useLocalDevice();
  const repairPeer = usePeers().find((peer) => peer.id === repairPeerId);
  const { hasAccess, openCameraSettings } = useCameraAccess();
  const [rejection, setRejection] = useState<'invalid' | 'ownDevice' | 'otherDevice' | null>(null);

  function handleScan(text: string): void {
    const info = parsePairingUrl(text);
    if (info === null) setRejection('invalid');
    else if (info.id === localDevice.id) setRejection('ownDevice');
    else if (repairPeerId !== undefined && info.id !== repairPeerId) setRejection('otherDevice');
    else onAccept(info);
  }

  if (hasAccess === false) {
    return (
      <ScrollColumn hasBottomInset>
        <EmptyState
          icon="camera"
          iconColor="warning"
          title={t('pairing.scan.cameraDenied.title')}
          message={t('pairing.scan.cameraDenied.message')}
        >
          <Button label={t('common.openSettings')} onPress={openCameraSettings} />
          <Button label={t('nearby.showQr')} variant="plain" onPress={() => navigation.replace('MyQr')} />
        </EmptyState>
      </ScrollColumn>
    );
  }
  return (
    <ScrollColumn hasBottomInset>
      <Viewfinder isActive={hasAccess === true} onScan={handleScan} />
      {rejection ? (
        <Banner
          title={t(`pairing.scan.rejections.${rejection}.title`)}
          message={t(`pairing.scan.rejections.${rejection}.message`)}
        />
      ) : (
        <Text color="textSecondary" align="center" style={styles.hint}>
          {repairPeer ? t('pairing.scan.repairHint', { name: toDisplayText(repairPeer.name) }) : t('pairing.scan.hint')}
        </Text>
      )}
    </ScrollColumn>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
}));
