import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../app-context.tsx';
import { FileRow } from '../../components/files/file-row.tsx';
import { MediaThumbnail } from '../../components/media/media-thumbnail.tsx';
import { Button, Icon, IconTile, LoadingState } from '../../components/ui/index.ts';
import type { MediaAlbum } from '../../platform/media-library.ts';
import { createStyles } from '../../theme/index.ts';
import { PickerFailure, PickerMessage } from './picker-message.tsx';
import { useAsyncValue } from './use-async-value.ts';

const COVER_SIZE = 64;
const CHECK_MARK = <Icon name="check" color="accent" />;

interface AlbumListProps {
  /** Null is the whole library. */
  selectedAlbumId: string | null;
  onSelect: (album: MediaAlbum | null) => void;
}

export function AlbumList({ selectedAlbumId, onSelect }: AlbumListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mediaLibrary } = useAdapters();
  const {
    value: albums,
    hasFailed,
    reload,
  } = useAsyncValue(useCallback(() => mediaLibrary.listAlbums(), [mediaLibrary]));

  if (hasFailed) return <PickerFailure tab="photos" onRetry={reload} />;
  if (albums === undefined) return <LoadingState label={t('picker.photos.loading')} />;
  if (albums.length === 0) {
    return (
      <PickerMessage icon="photos" stringKey="photos.noAlbums">
        <Button variant="secondary" label={t('picker.photos.showAllPhotos')} onPress={() => onSelect(null)} />
      </PickerMessage>
    );
  }
  return (
    <FlashList
      nestedScrollEnabled
      data={albums}
      keyExtractor={(album) => album.id}
      ListHeaderComponent={
        <FileRow
          leading={<IconTile icon="photosFilled" size={COVER_SIZE} />}
          name={t('picker.photos.allPhotos')}
          detail={t('picker.photos.allPhotosDetail')}
          trailing={selectedAlbumId === null && CHECK_MARK}
          onPress={() => onSelect(null)}
        />
      }
      renderItem={({ item: album }) => (
        <FileRow
          leading={<MediaThumbnail uri={album.coverUri} type="photo" style={styles.cover} />}
          name={album.title}
          detail={t('picker.photos.itemCount', { count: album.assetCount })}
          trailing={selectedAlbumId === album.id && CHECK_MARK}
          onPress={() => onSelect(album)}
        />
      )}
    />
  );
}

const useStyles = createStyles(({ radii }) => ({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.thumbnail },
}));
