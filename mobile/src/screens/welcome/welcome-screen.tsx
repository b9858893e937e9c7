import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../app-context.tsx';
import { ActionBar, AppIcon, Button, FeatureRow, ScrollColumn, Text } from '../../components/ui/index.ts';
import { useIsShortWindow } from '../../hooks/use-is-short-window.ts';
import { useRunAction } from '../../hooks/use-run-action.ts';
import { createStyles } from '../../theme/index.ts';

const FEATURES = [
  { name: 'direct', icon: 'exchange' },
  { name: 'quality', icon: 'photos' },
  { name: 'privacy', icon: 'lock' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const engine = useEngine();
  const runAction = useRunAction();
  const isShortWindow = useIsShortWindow();
  const hint = (
    <Text variant="secondary" color="textSecondary" align="center" style={styles.hint}>
      {t('welcome.permissionHint')}
    </Text>
  );

  function completeOnboarding(): void {
    runAction(() => engine.settings.updateSettings({ hasCompletedOnboarding: true }));
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollColumn contentStyle={styles.content}>
        <AppIcon size={86} />
        <View accessible role="heading" style={styles.title}>
          <Text variant="onboardingTitle" color="accent">
            {t('welcome.greeting')}
          </Text>
          <Text variant="appName">{t('common.appName')}</Text>
        </View>
        {FEATURES.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`welcome.features.${name}.title`)}
            message={t(`welcome.features.${name}.message`)}
          />
        ))}
        {isShortWindow && hint}
      </ScrollColumn>
      <ActionBar hasSeparator={isShortWindow} style={styles.actions}>
        {!isShortWindow && hint}
        <Button label={t('common.continue')} onPress={completeOnboarding} />
      </ActionBar>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  screen: { flex: 1 },
  content: { justifyContent: 'center', paddingTop: spacing.lg, paddingHorizontal: spacing.onboardingGutter },
  title: { marginBottom: spacing.lg },
  hint: { paddingHorizontal: spacing.xl, paddingBottom: spacing.inline },
  actions: { paddingHorizontal: spacing.onboardingGutter },
}));
