import { getFingerprintWords, toDisplayText } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text.ts';
import { createStyles, type ColorName } from '../../theme/index.ts';
import { FormGroup, Text } from '../ui/index.ts';

interface FingerprintWordsProps {
  fingerprint: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The six words of a fingerprint, in reading order across aligned columns. */
export function FingerprintWords({ fingerprint, color, style }: FingerprintWordsProps): ReactElement {
  const styles = useStyles();
  const columnCount = useIsLargeText() ? 2 : 3;
  const words = getFingerprintWords(fingerprint);
  const columns = Array.from({ length: columnCount }, (_, columnIndex) =>
    words.filter((_word, wordIndex) => wordIndex % columnCount === columnIndex),
  );
  return (
    <View accessible role="img" aria-label={words.join(' ')} style={[styles.columns, style]}>
      {columns.map((columnWords, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {columnWords.map((word, rowIndex) => (
            <Text key={rowIndex} variant="fingerprint" color={color} maxFontSizeMultiplier={1.6}>
              {word}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

interface FingerprintGroupProps {
  fingerprint: string;
  /** Adds a footer that asks the user to compare the words with those on this device. */
  deviceName?: string;
  title?: string;
  color?: ColorName;
}

export function FingerprintGroup({ fingerprint, deviceName, title, color }: FingerprintGroupProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FormGroup
      title={title ?? t('device.fingerprint')}
      footer={deviceName && t('device.fingerprintFooter', { name: toDisplayText(deviceName) })}
    >
      <FingerprintWords fingerprint={fingerprint} color={color} style={styles.groupContent} />
    </FormGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columns: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  column: { flexShrink: 1, gap: spacing.xs },
  groupContent: { justifyContent: 'space-evenly', paddingVertical: spacing.md + spacing.xxs },
}));
