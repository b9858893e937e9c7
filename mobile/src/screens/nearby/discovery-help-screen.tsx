import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollColumn, Sheet, SheetHeader } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';
import { ConnectionAlternatives } from './connection-alternatives.tsx';
import { NumberedSteps } from './numbered-steps.tsx';

export function DiscoveryHelpScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet>
      <SheetHeader title={t('nearby.help.title')} />
      <ScrollColumn hasBottomInset contentStyle={styles.content}>
        <NumberedSteps steps={Object.values(t('nearby.help.steps', { returnObjects: true }))} />
        <ConnectionAlternatives hasScanOption />
      </ScrollColumn>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { paddingTop: spacing.md } }));
