import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeContent } from '../../components/transfer/transfer-status.ts';
import { SectionHeading, Separator, Text } from '../../components/ui/index.ts';
import { formatDay } from '../../format/dates.ts';
import { createStyles } from '../../theme/index.ts';
import type { TransferListHeading } from './transfer-list.ts';

export function ListHeading({ heading }: { heading: TransferListHeading }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  switch (heading.type) {
    case 'day': {
      const isToday = dayjs().isSame(heading.timestamp, 'day');
      const title = isToday ? t('transfers.sections.today') : formatDay(heading.timestamp);
      return <SectionHeading title={title} style={styles.heading} />;
    }
    case 'phase': {
      const fileCount = heading.transfers.reduce((sum, transfer) => sum + transfer.fileCount, 0);
      const totalBytes = heading.transfers.reduce((sum, transfer) => sum + transfer.totalBytes, 0);
      const detail = fileCount > 0 ? describeContent(t, { text: null, fileCount, totalBytes }) : undefined;
      return <SectionHeading title={t(`transfers.sections.${heading.phase}`)} detail={detail} style={styles.heading} />;
    }
    case 'batch': {
      const [transfer] = heading.transfers;
      const content = describeContent(t, transfer);
      return (
        <SectionHeading
          title={t('transfers.sections.batch', { count: heading.transfers.length })}
          detail={transfer.fileCount > 0 ? t('transfers.sections.batchSize', { size: content }) : content}
          style={styles.heading}
        />
      );
    }
    case 'divider':
      return <Separator style={styles.divider} />;
    case 'finishedBatch':
      return (
        <Text role="heading" variant="bodyStrong" style={styles.subheading}>
          {t('transfers.sections.batch', { count: heading.transfers.length })}
        </Text>
      );
  }
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingHorizontal: spacing.pageGutter, paddingTop: spacing.lg, paddingBottom: spacing.xxs },
  subheading: { paddingHorizontal: spacing.pageGutter, paddingTop: spacing.sm },
  divider: { marginVertical: spacing.xs },
}));
