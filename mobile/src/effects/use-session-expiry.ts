import { useEffect } from 'react';
import { useRootNavigation } from '../navigation/routes.ts';
import { useAccountState } from '../stores/hooks.ts';

/** Opens Sign-in when the backend has refused the session with a 401. */
export function useSessionExpiry(): void {
  const navigation = useRootNavigation();
  const { isSessionExpired } = useAccountState();

  useEffect(() => {
    if (isSessionExpired) navigation.navigate('SignIn');
  }, [isSessionExpired, navigation]);
}
