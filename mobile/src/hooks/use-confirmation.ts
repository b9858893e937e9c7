import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../app-context.tsx';
import type { ConfirmationOptions } from '../platform/native-ui.ts';

/** Returns a function that shows a system dialog with a Cancel button and resolves with the user's answer. */
export function useConfirmation(): (options: Omit<ConfirmationOptions, 'cancelLabel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { nativeUi } = useAdapters();
  return useCallback(
    (options) => nativeUi.requestConfirmation({ ...options, cancelLabel: t('common.cancel') }),
    [nativeUi, t],
  );
}
