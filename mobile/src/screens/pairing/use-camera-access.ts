import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../app-context.tsx';
import { useOpenSettings } from '../../hooks/use-open-settings.ts';

interface CameraAccess {
  /** Null until the user has answered. */
  hasAccess: boolean | null;
  openCameraSettings: () => void;
}

/** Requests camera access on mount, and again when the user returns from `openCameraSettings`. */
export function useCameraAccess(): CameraAccess {
  const { qrScanner, logError } = useAdapters();
  const openSettings = useOpenSettings();
  const [hasAccess, setHasAccess] = useState<boolean | null>(null);
  const isInSettingsRef = useRef(false);

  useEffect(() => {
    function requestAccess(): void {
      qrScanner.requestCameraAccess().then(setHasAccess, (error: unknown) => {
        logError(error);
        setHasAccess(false);
      });
    }

    requestAccess();
    // A request itself changes the app state on Android, so repeating it on every change would loop.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active' || !isInSettingsRef.current) return;
      isInSettingsRef.current = false;
      requestAccess();
    });
    return () => subscription.remove();
  }, [logError, qrScanner]);

  function openCameraSettings(): void {
    isInSettingsRef.current = true;
    openSettings('app');
  }

  return { hasAccess, openCameraSettings };
}
