import { getFingerprintWords, toDisplayText } from '@crosslane/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, type ColorName } from '../../theme/index.ts';
import { FormGroup, Text } from '../ui/index.ts';

/** The window width that fits three words of the maximum length, 8 letters. */
const THREE_COLUMN_MIN_WIDTH = 350;
const MAX_WORD_FONT_SCALE = 1.4;

interface FingerprintWordsProps {
  fingerprint: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The six words of a fingerprint, in reading order across aligned columns. */
export function FingerprintWords({ fingerprint, color, style }: FingerprintWordsProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? '33%' : '49%';
  const words = getFingerprintWords(fingerprint);
  return (
    <View accessible role="img" aria-label={words.join(' ')} style={[styles.words, style]}>
      {words.map((word, index) => (
        <Text
          key={index}
          variant="fingerprint"
          color={color}
          maxFontSizeMultiplier={MAX_WORD_FONT_SCALE}
          style={{ minWidth: columnWidth }}
        >
          {word}
        </Text>
      ))}
    </View>
  );
}

interface FingerprintGroupProps {
  fingerprint: string;
  /** Adds a footer that asks the user to compare the words with those on this device. */
  deviceName?: string;
  title?: string;
  footer?: string;
  color?: ColorName;
}

export function FingerprintGroup({
  fingerprint,
  deviceName,
  title,
  footer,
  color,
}: FingerprintGroupProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FormGroup
      title={title ?? t('device.fingerprint')}
      footer={deviceName ? t('device.fingerprintFooter', { name: toDisplayText(deviceName) }) : footer}
    >
      <FingerprintWords fingerprint={fingerprint} color={color} style={styles.groupContent} />
    </FormGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  groupContent: { paddingLeft: '11%', paddingRight: spacing.sm, paddingVertical: spacing.md + spacing.xxs },
}));
