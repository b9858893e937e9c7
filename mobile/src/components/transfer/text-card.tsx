import { toMultilineDisplayText, truncateUtf8 } from '@crosslane/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAdapters } from '../../app-context.tsx';
import { useCopyText } from '../../hooks/use-copy-text.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { createStyles } from '../../theme/index.ts';
import { Button, IconLabel, Text } from '../ui/index.ts';
import { SurfaceColorContext } from '../ui/surface.tsx';
import { findWebUrl } from './web-url.ts';

const MAX_EXCERPT_BYTES = 320;
const MAX_EXCERPT_LINES = 6;

/** Shows transferred text. It is copied, or its link opened, only when the user presses the button. */
export function TextCard({ text, style }: { text: string; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links } = useAdapters();
  const copyText = useCopyText();
  const runAction = useRunAction();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncateUtf8(text, MAX_EXCERPT_BYTES).split('\n', MAX_EXCERPT_LINES).join('\n');
  const isLong = excerpt !== text;
  const url = findWebUrl(text);

  return (
    <View style={[styles.card, style]}>
      <Text selectable>{toMultilineDisplayText(isLong && !isExpanded ? `${excerpt.trimEnd()}…` : text)}</Text>
      {url && <IconLabel icon="link" label={url.host} />}
      <View style={styles.actions}>
        <SurfaceColorContext value="surfaceRaised">
          <Button
            variant="secondary"
            size="medium"
            icon="copy"
            label={t('common.copy')}
            onPress={() => copyText(text)}
          />
          {url && (
            <Button
              variant="secondary"
              size="medium"
              icon="open"
              label={t('common.open')}
              onPress={() => runAction(() => links.openWebUrl(url.href))}
            />
          )}
          {isLong && (
            <Button
              variant="plain"
              size="medium"
              label={t(isExpanded ? 'inbox.showLess' : 'inbox.showMore')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </SurfaceColorContext>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.large,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
}));
