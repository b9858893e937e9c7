import { deviceNameSchema, MAX_DEVICE_NAME_LENGTH } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InputDialog } from '../ui/index.ts';

interface RenameDeviceDialogProps {
  currentName: string;
  onRename: (name: string) => Promise<void>;
  onClose: () => void;
}

export function RenameDeviceDialog({ currentName, onRename, onClose }: RenameDeviceDialogProps): ReactElement {
  const { t } = useTranslation();

  async function submitName(text: string): Promise<string | null> {
    const name = deviceNameSchema.safeParse(text);
    if (!name.success) return t('device.invalidName', { maxLength: MAX_DEVICE_NAME_LENGTH });
    await onRename(name.data);
    onClose();
    return null;
  }

  return (
    <InputDialog
      title={t('device.renameTitle')}
      label={t('device.name')}
      initialValue={currentName}
      confirmLabel={t('common.save')}
      inputProps={{ autoCorrect: false, selectTextOnFocus: true }}
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
