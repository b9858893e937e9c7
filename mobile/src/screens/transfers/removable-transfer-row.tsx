import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable } from '../../components/ui/index.ts';
import { useRemoveTransfer } from '../../hooks/use-remove-transfer.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { createStyles } from '../../theme/index.ts';
import { TransferRow, type TransferRowProps } from './transfer-row.tsx';

const ACTION_WIDTH = 70;

/** A finished transfer, which a swipe to the left offers to remove. */
export function RemovableTransferRow({ transfer, isInBatch, hasSeparator }: TransferRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const runAction = useRunAction();
  const removeTransfer = useRemoveTransfer();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [transfer.id]);

  // A recycled row must not stay open for another transfer.
  useEffect(() => swipeableRef.current?.reset(), [transfer.id]);

  function handleRemove(): void {
    swipeableRef.current?.close();
    runAction(() => removeTransfer(transfer.id));
  }

  function renderAction(): ReactElement {
    return (
      <View style={styles.actionArea}>
        {isOpen && (
          <Touchable aria-label={t('transfers.remove.action')} onPress={handleRemove} style={styles.action}>
            <View style={styles.actionCircle}>
              <Icon name="delete" color="onStatus" />
            </View>
            <Text variant="captionMedium" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('common.remove')}
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={isOpen ? styles.openRow : styles.closedRow}
    >
      <TransferRow
        transfer={transfer}
        isInBatch={isInBatch}
        hasSeparator={hasSeparator}
        isSwiped={isOpen}
        onRemove={handleRemove}
      />
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  closedRow: { backgroundColor: colors.background },
  openRow: { backgroundColor: colors.surface, borderRadius: radii.large },
  actionArea: { width: ACTION_WIDTH },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  actionCircle: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
