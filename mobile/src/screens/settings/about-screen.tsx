import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon, FormGroup, FormRow, ScrollColumn, Text } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';

export function AboutScreen({ appVersion }: { appVersion: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <ScrollColumn hasBottomInset>
      <View style={styles.hero}>
        <AppIcon size={86} />
        <View>
          <Text role="heading" variant="heading" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="secondary" color="textSecondary" align="center" selectable>
            {t('about.version', { version: appVersion })}
          </Text>
        </View>
        <Text color="textSecondary" align="center">
          {t('about.tagline')}
        </Text>
      </View>
      <FormGroup>
        <FormRow
          icon="shield"
          title={t('about.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <FormRow
          icon="document"
          title={t('about.licenses')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </FormGroup>
    </ScrollColumn>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
}));
