import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeContent, isStartedState } from '../../components/transfer/transfer-status.ts';
import { SectionHeading } from '../../components/ui/index.ts';
import { formatDateTime } from '../../format/dates.ts';
import { useTransfer } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import type { ItemSection } from './item-list.ts';

interface ItemHeadingProps {
  transferId: string;
  section: ItemSection;
  itemCount: number;
}

export function ItemHeading({ transferId, section, itemCount }: ItemHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const transfer = useTransfer(transferId);

  function getDetail(): string {
    if (section !== 'files' || transfer === undefined) return t('files.count', { count: itemCount });
    const { state, direction, doneFileCount, fileCount, finishedAt } = transfer;
    if (state === 'completed' && finishedAt !== null) return formatDateTime(finishedAt);
    if (!isStartedState(state)) return describeContent(t, transfer);
    return t(`transferDetail.doneCount.${direction}`, { doneCount: doneFileCount, totalCount: fileCount });
  }

  return <SectionHeading title={t(`transferDetail.sections.${section}`)} detail={getDetail()} style={styles.heading} />;
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingHorizontal: spacing.pageGutter, paddingTop: spacing.xxl, paddingBottom: spacing.xs },
}));
