import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTotalSize } from '../../components/files/file-types.ts';
import { FirstContactNotice, TargetsHeader } from '../../components/transfer/send-targets.tsx';
import { SegmentedControl, Sheet } from '../../components/ui/index.ts';
import { useConfirmation } from '../../hooks/use-confirmation.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { useSendContent } from '../../hooks/use-send-content.ts';
import { useSubmission } from '../../hooks/use-submission.ts';
import type { RootScreenProps } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';
import { FilesTab } from './files-tab.tsx';
import { PhotosTab } from './photos-tab.tsx';
import { removeDuplicateFiles } from './picked-items.ts';
import { RecentTab } from './recent-tab.tsx';
import { SendBar } from './send-bar.tsx';
import { useAssetSelection } from './use-asset-selection.ts';
import { usePickedItems } from './use-picked-items.ts';

const TABS = ['photos', 'files', 'recent'] as const;

export function PickerScreen({ navigation, route }: RootScreenProps<'Picker'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { peerIds, initialSource = 'photos' } = route.params;
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const sendContent = useSendContent();
  const { isSubmitting, error, submitAction } = useSubmission();
  const [tab, setTab] = useState<(typeof TABS)[number]>(initialSource === 'photos' ? 'photos' : 'files');
  const assetSelection = useAssetSelection();
  const picked = usePickedItems();
  const pickedFiles = picked.items.flatMap(({ files }) => files);

  const openInitialPicker = useEffectEvent(() => {
    if (initialSource !== 'photos') runAction(() => picked.pickItems(initialSource));
  });

  // iOS does not present a system picker while this sheet is still appearing.
  useEffect(() => {
    const unsubscribe = navigation.addListener('transitionEnd', ({ data }) => {
      unsubscribe();
      if (!data.closing) openInitialPicker();
    });
    return unsubscribe;
  }, [navigation]);

  async function pickMedia(): Promise<void> {
    if (await picked.pickItems('media')) setTab('files');
  }

  async function sendSelection(): Promise<void> {
    const assetFiles = await assetSelection.loadFiles();
    const unavailableCount = assetFiles.filter((files) => files.length === 0).length;
    const shouldSend =
      unavailableCount === 0 ||
      (await requestConfirmation({
        title: t('picker.unavailable.title', { count: unavailableCount }),
        message: t('picker.unavailable.message'),
        confirmLabel: t('picker.unavailable.confirm'),
      }));
    if (!shouldSend) return;
    const files = removeDuplicateFiles([...assetFiles.flat(), ...pickedFiles]);
    const emptyDirectories = picked.items.flatMap((item) =>
      item.type === 'directory' ? (item.emptyDirectories ?? []) : [],
    );
    await sendContent(peerIds, { type: 'files', selection: { files, emptyDirectories } });
  }

  const notice = <FirstContactNotice peerIds={peerIds} style={styles.notice} />;
  const assetBytes = picked.isPicking ? null : assetSelection.totalBytes;
  return (
    <Sheet>
      <TargetsHeader peerIds={peerIds} />
      <View style={styles.tabs}>
        <SegmentedControl
          segments={TABS.map((value) => ({ value, label: t(`picker.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <View style={styles.content}>
        {tab === 'photos' && (
          <PhotosTab selection={assetSelection} notice={notice} onOpenSystemPicker={() => runAction(pickMedia)} />
        )}
        {tab === 'files' && (
          <FilesTab picked={picked} notice={notice} prefersDirectory={initialSource === 'directory'} />
        )}
        {tab === 'recent' && <RecentTab picked={picked} notice={notice} />}
      </View>
      <SendBar
        selectedCount={assetSelection.ids.size + picked.items.length}
        totalBytes={assetBytes === null ? null : assetBytes + getTotalSize(pickedFiles)}
        isBusy={isSubmitting || picked.isPicking}
        error={error}
        onSend={() => submitAction(sendSelection)}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tabs: { paddingHorizontal: spacing.pageGutter, paddingBottom: spacing.xs },
  content: { flex: 1 },
  notice: { marginHorizontal: spacing.pageGutter, marginBottom: spacing.md },
}));
