import {
  getSelectionState,
  toggleSelection,
  type Archive,
  type ArchiveNode,
  type ArchiveSelection,
} from '@crosslane/core/archive';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, SectionHeading, TextButton } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';
import { ExtractionBar } from './extraction-bar.tsx';
import { listInitiallyExpandedIds, listNodeRows, listRejectedRows, type ListRow } from './list-rows.ts';
import { NodeRow } from './node-row.tsx';
import { RejectedRow } from './rejected-row.tsx';

/** More rejected entries than this start collapsed, so that they do not push the contents off the screen. */
const MAX_EXPANDED_REJECTIONS = 3;

export function ArchiveContents({ archive, password }: { archive: Archive; password: string | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { root, rejectedEntries } = archive;
  const hasContents = root.children.length > 0;
  const hasManyRejections = rejectedEntries.length > MAX_EXPANDED_REJECTIONS;
  const [selection, setSelection] = useState<ArchiveSelection>(new Set());
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(() => new Set(listInitiallyExpandedIds(root)));
  const [areRejectionsVisible, setAreRejectionsVisible] = useState(!hasManyRejections);

  const rows = useMemo((): ListRow[] => {
    const rejectedRows = areRejectionsVisible ? listRejectedRows(rejectedEntries) : [];
    if (!hasContents) return rejectedRows;
    return [...rejectedRows, { type: 'heading', id: 'heading' }, ...listNodeRows(root, expandedIds)];
  }, [areRejectionsVisible, expandedIds, hasContents, rejectedEntries, root]);

  const toggleNode = useCallback((node: ArchiveNode) => setSelection((current) => toggleSelection(current, node)), []);
  const toggleExpansion = useCallback(({ id }: ArchiveNode) => {
    setExpandedIds((current) => {
      const nextIds = new Set(current);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  function renderRow(row: ListRow, index: number): ReactElement {
    const hasSeparator = rows[index + 1]?.type === row.type;
    if (row.type === 'rejected') return <RejectedRow rejectedEntry={row.rejectedEntry} hasSeparator={hasSeparator} />;
    if (row.type === 'heading') {
      const label = t(getSelectionState(selection, root) === 'all' ? 'common.deselectAll' : 'common.selectAll');
      const selectAllButton = <TextButton label={label} onPress={() => toggleNode(root)} />;
      return <SectionHeading title={t('archive.contents')} trailing={selectAllButton} style={styles.heading} />;
    }
    return (
      <NodeRow
        node={row.node}
        depth={row.depth}
        isExpanded={expandedIds.has(row.id)}
        selectionState={getSelectionState(selection, row.node)}
        hasSeparator={hasSeparator}
        onToggleExpansion={toggleExpansion}
        onToggleSelection={toggleNode}
      />
    );
  }

  const bannerAction = {
    label: t(areRejectionsVisible ? 'archive.rejected.hide' : 'archive.rejected.show'),
    onPress: () => setAreRejectionsVisible(!areRejectionsVisible),
  };
  const banner = (
    <Banner
      icon="shield"
      title={t('archive.rejected.title', { count: rejectedEntries.length })}
      message={t('archive.rejected.message', { count: rejectedEntries.length })}
      action={hasManyRejections ? bannerAction : undefined}
      style={styles.banner}
    />
  );

  return (
    <View style={styles.screen}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={({ item, index }) => renderRow(item, index)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={rejectedEntries.length > 0 ? banner : null}
        contentContainerStyle={styles.list}
      />
      {hasContents && <ExtractionBar archive={archive} password={password} selection={selection} />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  screen: { flex: 1 },
  list: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  banner: { marginHorizontal: spacing.pageGutter, marginVertical: spacing.xs },
  heading: {
    minHeight: sizes.minTouchTarget,
    alignContent: 'center',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.pageGutter,
  },
}));
