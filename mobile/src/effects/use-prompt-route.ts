import { toDisplayText } from '@crosslane/core';
import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';
import { useAdapters } from '../app-context.tsx';
import { useRootNavigation } from '../navigation/routes.ts';
import { useIsPromptDeferred, usePrompts } from '../stores/hooks.ts';

/** Presents the incoming prompt over the current screen while an offer is unanswered, or a toast while it is deferred. */
export function usePromptRoute(): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { haptics } = useAdapters();
  const senderName = usePrompts()[0]?.sender.name;
  const isDeferred = useIsPromptDeferred();
  const isPresented = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'IncomingPrompt'));

  useEffect(() => {
    if (senderName === undefined || isPresented) return;
    haptics.playFeedback('impact');
    if (isDeferred) {
      const title = t('incoming.deferred.title', { name: toDisplayText(senderName) });
      const toastId = toast.info(title, { description: t('incoming.deferred.message') });
      return () => void toast.dismiss(toastId);
    }
    Keyboard.dismiss();
    navigation.navigate('IncomingPrompt');
  }, [senderName, isDeferred, isPresented, haptics, navigation, t]);
}
