import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, LoadingState } from '../../components/ui/index.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { createStyles, DarkTheme } from '../../theme/index.ts';
import { MediaViewer } from './media-viewer.tsx';
import { useViewerItems } from './use-viewer-items.ts';

export function MediaViewerScreen({ route, navigation }: RootScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { entryId } = route.params;
  const { data, hasFailed, reload } = useViewerItems(entryId);
  const closeViewer = (): void => navigation.goBack();

  useEffect(() => {
    if (data === null && isFocused) navigation.goBack();
  }, [data, isFocused, navigation]);

  return (
    <DarkTheme>
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {data && <MediaViewer {...data} initialEntryId={entryId} isFocused={isFocused} onClose={closeViewer} />}
        {data === undefined && !hasFailed && <LoadingState label={t('common.loading')} />}
        {hasFailed && (
          <EmptyState
            icon="error"
            iconColor="danger"
            title={t('media.loadFailed.title')}
            message={t('media.loadFailed.message')}
          >
            <Button label={t('common.retry')} onPress={reload} />
            <Button label={t('common.close')} variant="secondary" onPress={closeViewer} />
          </EmptyState>
        )}
      </View>
    </DarkTheme>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
}));
