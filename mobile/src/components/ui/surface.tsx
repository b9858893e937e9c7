import { GlassView } from 'expo-glass-effect';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '../../theme/index.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

/** The fill of groups, tiles and fields. A sheet or dialog, whose own background is `surface`, raises it. */
export const SurfaceColorContext = createContext<'surface' | 'surfaceRaised'>('surface');

export function useSurfaceColor(): string {
  return useTheme().colors[use(SurfaceColorContext)];
}

interface TouchableSurfaceProps extends TouchableProps {
  radius: number;
  /** Default: the surface colour, or untinted glass. */
  color?: ColorName;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The body of buttons and tiles: interactive glass in the `ios-glass` variant, and an opaque fill in the others. */
export function TouchableSurface({
  radius,
  color,
  style,
  contentStyle,
  children,
  ...pressableProps
}: TouchableSurfaceProps): ReactElement {
  const { colors, isGlass } = useTheme();
  const surfaceColor = useSurfaceColor();
  const tint = color && colors[color];
  const shape = { borderRadius: radius };
  const layout = [shape, { flexGrow: 1 }, contentStyle];

  // Glass has its own press feedback, and stops rendering under an ancestor whose opacity changes.
  if (isGlass) {
    return (
      <Pressable role="button" style={[shape, style]} {...pressableProps}>
        <GlassView isInteractive tintColor={tint} style={layout}>
          {children}
        </GlassView>
      </Pressable>
    );
  }
  return (
    <Touchable style={[shape, style]} {...pressableProps}>
      <View style={[layout, { backgroundColor: tint ?? surfaceColor }]}>{children}</View>
    </Touchable>
  );
}
