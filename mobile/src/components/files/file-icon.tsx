import { getMediaType } from '@crosslane/core/motion-photo';
import type { ReactElement } from 'react';
import { useAdapters } from '../../app-context.tsx';
import { createStyles } from '../../theme/index.ts';
import { MediaThumbnail } from '../media/media-thumbnail.tsx';
import { IconTile } from '../ui/index.ts';
import { getFileIconName, type NamedFile } from './file-types.ts';

interface FileIconProps {
  file: NamedFile;
  uri?: string | null;
  /** True when `uri` is a `SourceFile.uri`, and false when it is that of a received file. */
  isSource?: boolean;
}

/** The thumbnail of a photo or video that has a `uri`, and otherwise the icon of the file's type. */
export function FileIcon({ file, uri = null, isSource = false }: FileIconProps): ReactElement {
  const styles = useStyles();
  const { sourceResolver } = useAdapters();
  const mediaType = getMediaType(file);
  if (mediaType === null || uri === null) return <IconTile icon={getFileIconName(file)} />;
  if (isSource) return <MediaThumbnail uri={sourceResolver.getPreviewUri(uri)} type="photo" style={styles.thumbnail} />;
  return <MediaThumbnail uri={uri} type={mediaType} style={styles.thumbnail} />;
}

const useStyles = createStyles(({ radii, sizes }) => ({
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
}));
