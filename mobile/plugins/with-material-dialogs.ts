import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

/** Theme attributes, with the values of the app's Android palette. */
const THEME_COLORS = {
  colorPrimary: { light: '#1B54F0', dark: '#B3C5FF' },
  colorSecondary: { light: '#1B54F0', dark: '#B3C5FF' },
  colorSurface: { light: '#FAF9FF', dark: '#111319' },
  colorSurfaceContainer: { light: '#EDEEF8', dark: '#282A32' },
  colorSurfaceContainerHigh: { light: '#EDEEF8', dark: '#282A32' },
  colorOnSurface: { light: '#191B23', dark: '#E3E2EC' },
};

/** Gives what Android draws itself (dialogs, menus and text selection) the Material 3 style and the app's colors. */
const withMaterialDialogs: ConfigPlugin = (config) => {
  config = withAndroidColors(config, createColorMod('light'));
  config = withAndroidColorsNight(config, createColorMod('dark'));
  return withAndroidStyles(config, (modConfig) => {
    const parent = AndroidConfig.Styles.getAppThemeGroup();
    for (const name of Object.keys(THEME_COLORS)) {
      AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent,
        name,
        value: `@color/${name}`,
      });
    }
    const theme = AndroidConfig.Styles.getStyleParent(modConfig.modResults, parent);
    if (!theme) throw new Error(`styles.xml has no style ${parent.name}`);
    theme.$.parent = 'Theme.Material3.DayNight.NoActionBar';
    return modConfig;
  });
};

function createColorMod(colorScheme: 'light' | 'dark'): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => {
    for (const [name, values] of Object.entries(THEME_COLORS)) {
      AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name, value: values[colorScheme] });
    }
    return modConfig;
  };
}

export default withMaterialDialogs;
