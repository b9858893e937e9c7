import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/index.ts';
import { Text } from './text.tsx';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, detail, trailing, style }: SectionHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="sectionHeading">
        {title}
      </Text>
      {detail && (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.rowGap,
  },
}));
