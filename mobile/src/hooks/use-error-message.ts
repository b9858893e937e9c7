import { EngineError } from '@crosslane/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../app-context.tsx';

/** Returns a function that maps an error to user-visible text. It logs every error that is not an `EngineError`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { logError } = useAdapters();
  return useCallback(
    (error) => {
      if (error instanceof EngineError) return t(`errors.${error.code}`);
      logError(error);
      return t('errors.unexpected');
    },
    [logError, t],
  );
}
