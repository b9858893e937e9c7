import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollColumn, Sheet, SheetHeader } from '../../components/ui/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { usePeer } from '../../stores/hooks.ts';
import { FingerprintComparison } from './fingerprint-comparison.tsx';

export function RepairScreen({ route, navigation }: RootScreenProps<'Repair'>): ReactElement {
  const { t } = useTranslation();
  const peer = usePeer(route.params.peerId);
  return (
    <Sheet>
      <SheetHeader />
      {peer?.changedFingerprint ? (
        <FingerprintComparison peer={peer} newFingerprint={peer.changedFingerprint} />
      ) : (
        // A transfer also fails with `identity_changed` when it is this device that has the new key.
        <ScrollColumn hasBottomInset>
          <EmptyState
            icon="qrCode"
            title={t('device.repair.otherSideTitle')}
            message={t('device.repair.otherSideMessage')}
          >
            <Button label={t('nearby.showQr')} onPress={() => navigation.replace('MyQr')} />
          </EmptyState>
        </ScrollColumn>
      )}
    </Sheet>
  );
}
