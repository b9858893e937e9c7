import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type StyleProp, type ViewStyle } from 'react-native';
import { useAdapters } from '../app-context.tsx';
import { Banner } from '../components/ui/index.ts';
import { useRunAction } from '../hooks/use-run-action.ts';
import { useGalleryService } from './gallery-provider.tsx';
import { useGallerySave } from './use-gallery-save.ts';

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Appears after a manual or automatic save was denied. Granting access completes that save. */
export function GalleryAccessBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const service = useGalleryService();
  const { links } = useAdapters();
  const { saveEntries } = useGallerySave();
  const runAction = useRunAction();
  const isDenied = useSyncExternalStore(
    (listener) => service.subscribe('accessChanged', listener),
    () => service.isAccessDenied(),
  );

  async function grantAccess(): Promise<void> {
    if (!(await service.requestAccess())) {
      await links.openSettings('app');
      await waitForForeground();
      if (!(await service.requestAccess())) return;
    }
    await saveEntries(service.takeDeniedEntries());
  }

  if (!isDenied) return null;
  return (
    <Banner
      icon="photos"
      title={t('gallery.access.title')}
      message={t('gallery.access.message')}
      action={{ label: t('gallery.access.grant'), onPress: () => runAction(grantAccess) }}
      style={style}
    />
  );
}
