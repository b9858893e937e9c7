import { toDisplayText, type Peer } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { usePeers } from '../../stores/hooks.ts';
import { createStyles } from '../../theme/index.ts';
import { FingerprintWords } from '../device/fingerprint-words.tsx';
import { Icon, SheetHeader, Text } from '../ui/index.ts';

/** A longer name moves to the subtitle. */
const MAX_TITLE_NAME_LENGTH = 18;

interface TargetsProps {
  peerIds: readonly string[];
}

function useTargets(peerIds: readonly string[]): Peer[] {
  return usePeers().filter(({ id }) => peerIds.includes(id));
}

export function TargetsHeader({ peerIds }: TargetsProps): ReactElement {
  const { t } = useTranslation();
  const names = useTargets(peerIds).map(({ name }) => toDisplayText(name));
  const isLargeText = useIsLargeText();
  const [name] = names;
  if (peerIds.length === 1 && name !== undefined && name.length <= MAX_TITLE_NAME_LENGTH && !isLargeText) {
    return <SheetHeader title={t('send.sendToPeer', { name })} />;
  }
  return (
    <SheetHeader
      title={t('device.sendToDevices', { count: peerIds.length })}
      subtitle={names.join(', ') || undefined}
    />
  );
}

/** Shows the fingerprint words of each target that sending would pin for the first time. */
export function FirstContactNotice({
  peerIds,
  style,
}: TargetsProps & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const newPeers = useTargets(peerIds).filter(({ isPinned }) => !isPinned);
  if (newPeers.length === 0) return null;
  return (
    <View style={[styles.notice, style]}>
      {newPeers.map(({ id, name, fingerprint }) => (
        <View key={id} accessible style={styles.peer}>
          <Icon name="shield" color="accent" />
          <View style={styles.text}>
            <Text variant="secondaryMedium">{t('send.firstContact.title', { name: toDisplayText(name) })}</Text>
            <Text variant="secondary" color="textSecondary">
              {t('send.firstContact.message')}
            </Text>
            <FingerprintWords fingerprint={fingerprint} style={styles.words} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  notice: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.notice,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceRaised,
  },
  peer: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, maxWidth: sizes.maxContentWidth },
  words: { marginTop: spacing.xs },
}));
