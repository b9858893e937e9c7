import { toDisplayText, type DeviceSummary } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DeviceIllustration } from '../../components/device/device-illustration.tsx';
import { ActionBar, Button, EmptyState, ScrollColumn } from '../../components/ui/index.ts';
import { useTheme } from '../../theme/index.ts';

export function WithdrawalNotice({ sender, onClose }: { sender: DeviceSummary; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sizes } = useTheme();
  return (
    <>
      <ScrollColumn contentStyle={styles.content}>
        <DeviceIllustration device={sender} size={sizes.deviceIllustration.extraLarge} />
        <EmptyState
          title={t('incoming.withdrawn.title')}
          message={t('incoming.withdrawn.message', { name: toDisplayText(sender.name) })}
          style={styles.message}
        />
      </ScrollColumn>
      <ActionBar>
        <Button label={t('common.close')} onPress={onClose} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 0 },
  message: { flexGrow: 0 },
});
