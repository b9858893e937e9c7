import { toMultilineDisplayText, type SourceFile } from '@crosslane/core';
import { groupLivePhotoPairs } from '@crosslane/core/motion-photo';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileIcon } from '../../components/files/file-icon.tsx';
import { FileRow } from '../../components/files/file-row.tsx';
import { getTotalSize } from '../../components/files/file-types.ts';
import { FormGroup, Text } from '../../components/ui/index.ts';
import { joinDetails } from '../../format/details.ts';
import { formatBytes } from '../../format/sizes.ts';
import type { OutgoingContent } from '../../stores/app-stores.ts';
import { createStyles } from '../../theme/index.ts';

const MAX_PREVIEW_LENGTH = 500;

export function ContentPreview({ content }: { content: OutgoingContent }): ReactElement {
  const styles = useStyles();
  return (
    <FormGroup>
      {content.type === 'files' ? (
        <FilesPreview files={content.selection.files} />
      ) : (
        <Text numberOfLines={3} style={styles.text}>
          {toMultilineDisplayText(content.text.slice(0, MAX_PREVIEW_LENGTH))}
        </Text>
      )}
    </FormGroup>
  );
}

function FilesPreview({ files }: { files: SourceFile[] }): ReactElement | null {
  const { t } = useTranslation();
  const items = useMemo(() => groupLivePhotoPairs(files), [files]);
  const file = items[0]?.file;
  if (file === undefined) return null;
  return (
    <FileRow
      leading={<FileIcon isSource file={file} uri={file.uri} />}
      name={file.name}
      detail={joinDetails(
        items.length > 1 && t('send.devices.moreFiles', { count: items.length - 1 }),
        formatBytes(getTotalSize(files)),
      )}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  text: { margin: spacing.lg },
}));
