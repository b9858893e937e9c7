import { useAccountState } from '../stores/hooks.ts';

/** Returns the route that the Remote action opens. */
export function useRemoteRouteName(): 'SignIn' | 'MyDevices' {
  return useAccountState().account === null ? 'SignIn' : 'MyDevices';
}
