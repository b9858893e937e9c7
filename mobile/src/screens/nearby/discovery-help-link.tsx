import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/index.ts';
import { useRootNavigation } from '../../navigation/routes.ts';
import { createStyles } from '../../theme/index.ts';

export function DiscoveryHelpLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <Button
      label={t('nearby.help.title')}
      variant="plain"
      size="medium"
      onPress={() => navigation.navigate('DiscoveryHelp')}
      style={styles.link}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ link: { alignSelf: 'center', marginTop: spacing.xs } }));
