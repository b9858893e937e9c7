import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../components/ui/index.ts';
import { createStyles } from '../theme/index.ts';

/** Material 3's large top app bar, which the native stack lacks. Without a back button it is a single row. */
export function MaterialLargeHeader({ back, navigation, options }: NativeStackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const title = (
    <Text role="heading" variant="pageTitle" numberOfLines={1} style={styles.title}>
      {options.title}
    </Text>
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {back ? (
          <IconButton icon="arrowLeft" label={t('common.back')} variant="plain" onPress={() => navigation.goBack()} />
        ) : (
          title
        )}
        {options.headerRight?.({ canGoBack: back !== undefined })}
      </View>
      {back && title}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: { paddingHorizontal: spacing.xs, backgroundColor: colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 64 },
  title: { flexShrink: 1, paddingHorizontal: spacing.md },
}));
