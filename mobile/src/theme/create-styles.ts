import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { Theme } from './create-theme.ts';
import { useTheme } from './theme-context.tsx';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that provides the styles for the current theme. `buildStyles` runs once per theme. */
export function createStyles<const Styles extends NamedStyles>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
