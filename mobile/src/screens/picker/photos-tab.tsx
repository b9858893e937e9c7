import { useCallback, useEffect, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAdapters } from '../../app-context.tsx';
import { Banner, Button, LoadingState } from '../../components/ui/index.ts';
import { useOpenSettings } from '../../hooks/use-open-settings.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { createStyles } from '../../theme/index.ts';
import { LibraryBrowser } from './library-browser.tsx';
import { PickerFailure, PickerMessage } from './picker-message.tsx';
import type { AssetSelection } from './use-asset-selection.ts';
import { useAsyncValue } from './use-async-value.ts';

interface PhotosTabProps {
  selection: AssetSelection;
  notice: ReactElement;
  onOpenSystemPicker: () => void;
}

export function PhotosTab({ selection, notice, onOpenSystemPicker }: PhotosTabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mediaLibrary } = useAdapters();
  const openSettings = useOpenSettings();
  const runAction = useRunAction();
  const [libraryRevision, reloadLibrary] = useReducer((revision: number) => revision + 1, 0);
  const {
    value: access,
    hasFailed,
    reload,
  } = useAsyncValue(useCallback(() => mediaLibrary.getAccess(), [mediaLibrary]));

  // The user may have changed the permission in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reload();
    });
    return () => subscription.remove();
  }, [reload]);

  if (hasFailed) return <PickerFailure tab="photos" onRetry={reload} />;
  if (access === undefined) return <LoadingState label={t('picker.photos.loading')} />;

  const systemPickerButton = (
    <Button variant="secondary" label={t('picker.photos.systemPicker')} onPress={onOpenSystemPicker} />
  );
  if (access === 'undetermined') {
    return (
      <PickerMessage icon="photos" stringKey="photos.request">
        <Button
          label={t('picker.photos.request.action')}
          onPress={() => runAction(() => mediaLibrary.requestAccess().then(reload))}
        />
        {systemPickerButton}
      </PickerMessage>
    );
  }
  if (access === 'denied') {
    return (
      <PickerMessage icon="lock" stringKey="photos.denied">
        <Button label={t('common.openSettings')} onPress={() => openSettings('app')} />
        {systemPickerButton}
      </PickerMessage>
    );
  }

  const changeLimitedSelection = (): void => runAction(() => mediaLibrary.changeLimitedSelection().then(reloadLibrary));
  const header = (
    <>
      {notice}
      {access === 'limited' && (
        <Banner
          tone="info"
          title={t('picker.photos.limited.title')}
          action={{ label: t('picker.photos.limited.action'), onPress: changeLimitedSelection }}
          style={styles.banner}
        />
      )}
    </>
  );
  return <LibraryBrowser key={`${access}-${libraryRevision}`} selection={selection} header={header} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: { marginHorizontal: spacing.pageGutter, marginBottom: spacing.md, backgroundColor: colors.surfaceRaised },
}));
