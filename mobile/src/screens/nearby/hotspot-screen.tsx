import type { ReactElement } from 'react';
import { ScrollColumn, Sheet, SheetHeader } from '../../components/ui/index.ts';
import { createStyles } from '../../theme/index.ts';
import { HotspotGuide } from './hotspot-guide.tsx';

export function HotspotScreen(): ReactElement {
  const styles = useStyles();
  return (
    <Sheet>
      <SheetHeader />
      <ScrollColumn hasBottomInset contentStyle={styles.content}>
        <HotspotGuide hasArtwork />
      </ScrollColumn>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { paddingTop: spacing.xxl } }));
