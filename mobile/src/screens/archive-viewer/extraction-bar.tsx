import { getFileTotals, MAX_ARCHIVE_ENTRIES, type Archive, type ArchiveSelection } from '@crosslane/core/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar, Banner, Button, ButtonRow, Text } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';
import { ExtractionProgress } from './extraction-progress.tsx';
import { PasswordDialog } from './password-dialog.tsx';
import { useExtraction } from './use-extraction.ts';

interface ExtractionBarProps {
  archive: Archive;
  password: string | null;
  selection: ArchiveSelection;
}

/** Holds the extraction state, so that progress does not re-render the list. */
export function ExtractionBar({ archive, password, selection }: ExtractionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useRootNavigation();
  const { state, startExtraction, unlockExtraction, resetExtraction } = useExtraction(archive, password, selection);

  if (state.status === 'running') {
    return (
      <ActionBar hasSeparator>
        <ExtractionProgress totals={state.totals} doneBytes={state.doneBytes} />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isLoading={state.isCanceling}
          onPress={resetExtraction}
        />
      </ActionBar>
    );
  }

  if (state.status === 'completed') {
    const rejectedCount = archive.rejectedEntries.length;
    return (
      <ActionBar hasSeparator>
        <Banner
          tone="success"
          title={t('archive.extraction.completed', { count: state.totals.fileCount })}
          message={joinDetails(
            t('archive.extraction.added', { size: formatBytes(state.totals.totalBytes) }),
            rejectedCount > 0 ? t('archive.rejected.count', { count: rejectedCount }) : null,
          )}
        />
        <ButtonRow>
          <Button label={t('common.done')} variant="secondary" onPress={resetExtraction} />
          <Button
            label={t('archive.extraction.showFiles')}
            onPress={() => navigation.replace('InboxDirectory', { groupId: state.groupId, directoryPath: '' })}
          />
        </ButtonRow>
      </ActionBar>
    );
  }

  const hasSelection = selection.size > 0;
  const { totalBytes } = getFileTotals(hasSelection ? [...selection] : archive.root.children);
  return (
    <ActionBar hasSeparator>
      {state.status === 'failed' ? (
        <Banner
          tone="danger"
          title={t(`archive.failure.${state.failure}.title`)}
          message={t(`archive.failure.${state.failure}.message`, { limit: MAX_ARCHIVE_ENTRIES })}
        />
      ) : (
        <Text variant="secondary" color="textSecondary" align="center">
          {joinDetails(
            hasSelection ? t('files.selected', { count: selection.size }) : null,
            formatBytes(totalBytes),
            isLargeText ? null : t('archive.destination'),
          )}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('archive.extractAll')}
          variant={hasSelection ? 'secondary' : 'primary'}
          style={styles.button}
          onPress={() => startExtraction(archive.root.children)}
        />
        {hasSelection && (
          <Button
            label={t('archive.extractSelected')}
            style={styles.button}
            onPress={() => startExtraction([...selection])}
          />
        )}
      </View>
      {state.status === 'locked' && (
        <PasswordDialog
          onSubmit={(typedPassword) => unlockExtraction(state.nodes, typedPassword)}
          onCancel={resetExtraction}
        />
      )}
    </ActionBar>
  );
}

// At equal widths, "Extract selected" would wrap on a narrow phone.
const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.buttonGap },
  button: { flexGrow: 1 },
}));
