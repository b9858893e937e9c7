import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme/index.ts';
import { IconButton } from './icon-button.tsx';
import { SurfaceColorContext } from './surface.tsx';
import { Text } from './text.tsx';

interface SheetProps {
  /** False for a route with the options of `useEditorOptions`, which Android does not present as a sheet. */
  hasAndroidGrabber?: boolean;
  children: ReactNode;
}

/** The root view of a route that is presented as a form sheet. */
export function Sheet({ hasAndroidGrabber = true, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { isAndroid } = useTheme();
  return (
    // On iOS, react-native-screens resizes a scroll view to the whole sheet when it is a direct child of the screen or
    // is reached through first children only. The two views that are not collapsable prevent both cases.
    <View collapsable={false} style={styles.sheet}>
      <View collapsable={false} />
      {/* The native sheet has a grabber on iOS only. */}
      {isAndroid && hasAndroidGrabber && <View style={styles.grabber} />}
      <SurfaceColorContext value="surfaceRaised">{children}</SurfaceColorContext>
    </View>
  );
}

interface SheetHeaderProps {
  /** Without a title, the header takes no space and its close button floats over the content. */
  title?: string;
  subtitle?: string;
  /** Default: closes the route. */
  onClose?: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      {title && (
        <View style={styles.titles}>
          <Text role="heading" variant={subtitle ? 'bodyStrong' : 'sheetTitle'} align="center" numberOfLines={2}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      )}
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={onClose ?? (() => navigation.goBack())}
        style={styles.closeButton}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  sheet: { flex: 1, backgroundColor: colors.surface },
  grabber: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.sm,
    alignSelf: 'center',
    width: 32,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  titles: {
    justifyContent: 'center',
    minHeight: sizes.minTouchTarget,
    marginTop: spacing.lg,
    marginBottom: spacing.md,
    marginHorizontal: spacing.pageGutter + sizes.minTouchTarget + spacing.sm,
  },
  closeButton: { position: 'absolute', zIndex: 1, top: spacing.lg, right: spacing.pageGutter },
}));
