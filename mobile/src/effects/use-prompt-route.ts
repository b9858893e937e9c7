import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../app-context.tsx';
import { useRootNavigation } from '../navigation/routes.ts';
import { usePrompts } from '../stores/hooks.ts';

/** Presents the incoming prompt over the current screen while an offer is unanswered. */
export function usePromptRoute(): void {
  const navigation = useRootNavigation();
  const { haptics } = useAdapters();
  const hasPrompt = usePrompts().length > 0;
  const isPresented = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'IncomingPrompt'));

  useEffect(() => {
    if (!hasPrompt || isPresented) return;
    Keyboard.dismiss();
    haptics.playFeedback('impact');
    navigation.navigate('IncomingPrompt');
  }, [hasPrompt, isPresented, haptics, navigation]);
}
