import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.ts';
import { IconButton } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { useSurfaceColor } from './surface.tsx';
import { MAX_FONT_SCALE } from './text.tsx';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ value, onChangeText, placeholder, style }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = useSurfaceColor();
  return (
    <View style={[styles.field, { backgroundColor }, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="closeCircle"
          label={t('common.clearSearch')}
          variant="plain"
          color="textTertiary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, borderRadius: radii.full },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.minTouchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
