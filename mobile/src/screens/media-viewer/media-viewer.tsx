import { getItemFiles, getMediaType } from '@crosslane/core/motion-photo';
import { useState, type ReactElement } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { Filmstrip } from './filmstrip.tsx';
import { MediaPager } from './media-pager.tsx';
import { PhotoPage } from './photo-page.tsx';
import { UnavailablePage } from './unavailable-page.tsx';
import type { ViewerItems } from './use-viewer-items.ts';
import { VideoPage } from './video-page.tsx';
import { ViewerBottomBar } from './viewer-bottom-bar.tsx';
import { useViewerLayout } from './viewer-layout.ts';
import { ViewerTopBar } from './viewer-top-bar.tsx';

interface MediaViewerProps extends ViewerItems {
  initialEntryId: string;
  isFocused: boolean;
  onClose: () => void;
}

export function MediaViewer({
  items,
  senderName,
  initialEntryId,
  isFocused,
  onClose,
}: MediaViewerProps): ReactElement | null {
  const layout = useViewerLayout(items.length > 1);
  const findIndex = (entryId: string): number =>
    items.findIndex((item) => getItemFiles(item).some(({ id }) => id === entryId));
  const [selection, setSelection] = useState(() => ({ entryId: initialEntryId, index: findIndex(initialEntryId) }));
  const [zoomedEntryId, setZoomedEntryId] = useState<string | null>(null);
  const [failedEntryIds, setFailedEntryIds] = useState<readonly string[]>([]);
  const [areControlsHidden, setAreControlsHidden] = useState(false);

  // When the selected item is deleted, the next one takes its index.
  const foundIndex = findIndex(selection.entryId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(Math.max(selection.index, 0), items.length - 1);
  const currentItem = items[index];
  if (currentItem === undefined) return null;
  const currentId = currentItem.file.id;
  if (selection.entryId !== currentId || selection.index !== index) setSelection({ entryId: currentId, index });

  const hasFailed = failedEntryIds.includes(currentId);
  const isZoomed = zoomedEntryId === currentId;
  const canZoom = !hasFailed && getMediaType(currentItem.file) === 'photo';
  const hasControls = !areControlsHidden || hasFailed;
  const setIsZoomed = (shouldZoom: boolean): void => setZoomedEntryId(shouldZoom ? currentId : null);

  function selectIndex(nextIndex: number): void {
    const item = items[nextIndex];
    if (item) setSelection({ entryId: item.file.id, index: nextIndex });
    setZoomedEntryId(null);
  }

  return (
    <LayoutAnimationConfig skipEntering>
      <MediaPager
        items={items}
        index={index}
        layout={layout}
        isEnabled={!isZoomed}
        onIndexChange={selectIndex}
        renderPage={(item) => {
          const { id } = item.file;
          if (failedEntryIds.includes(id))
            return <UnavailablePage item={item} layout={layout} isActive={id === currentId} />;
          const pageProps = {
            item,
            layout,
            hasControls,
            isActive: isFocused && id === currentId,
            onTap: () => setAreControlsHidden(!areControlsHidden),
            onDismiss: onClose,
            onError: () => setFailedEntryIds((entryIds) => [...entryIds, id]),
          };
          if (getMediaType(item.file) === 'video') return <VideoPage {...pageProps} />;
          return <PhotoPage {...pageProps} isZoomed={zoomedEntryId === id} onZoomChange={setIsZoomed} />;
        }}
      />
      {hasControls && (
        <>
          <ViewerTopBar
            entry={currentItem.file}
            senderName={senderName}
            isZoomed={isZoomed}
            onZoomChange={canZoom ? setIsZoomed : null}
            onClose={onClose}
          />
          <ViewerBottomBar item={currentItem} paddingBottom={layout.bottomPadding}>
            {items.length > 1 && <Filmstrip items={items} index={index} onIndexChange={selectIndex} />}
          </ViewerBottomBar>
        </>
      )}
    </LayoutAnimationConfig>
  );
}
