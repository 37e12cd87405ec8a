import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const TOUCH_TARGET = 44;

// Android finds a font by its file's name, so each weight is a family of its own.
export const FONTS = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
};

function familyOf(variant) {
  if (/^(display|headline|title)/.test(variant)) return FONTS.bold;
  return variant.startsWith('label') ? FONTS.medium : FONTS.regular;
}

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.keys(MD3LightTheme.fonts).map(variant => [
      variant,
      { fontFamily: familyOf(variant), fontWeight: 'normal', letterSpacing: 0 },
    ]),
  ),
});

/** Scanners expect dark bars on white, in either theme. */
export const BARCODE_COLORS = { ink: '#000000', paper: '#FFFFFF' };

const LIGHT = {
  primary: '#2C6E49',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CDEBD6',
  onPrimaryContainer: '#0A2E1A',
  secondary: '#4C956C',
  onSecondary: '#00210F',
  secondaryContainer: '#D9EBDE',
  onSecondaryContainer: '#12301E',
  tertiary: '#8A5300',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#F2E8CF',
  onTertiaryContainer: '#4A3F1F',
  highlight: '#F2E8CF',
  onHighlight: '#4A3F1F',
  error: '#D62828',
  onError: '#FFFFFF',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#410002',
  background: '#FFFFFF',
  onBackground: '#1A1C1A',
  surface: '#FFFFFF',
  onSurface: '#1A1C1A',
  surfaceVariant: '#E6ECE5',
  onSurfaceVariant: '#4A534B',
  surfaceDisabled: 'rgba(26, 28, 26, 0.12)',
  onSurfaceDisabled: 'rgba(26, 28, 26, 0.38)',
  outline: '#717971',
  outlineVariant: '#D3DAD2',
  inverseSurface: '#2E312E',
  inverseOnSurface: '#F0F1ED',
  inversePrimary: '#8FD5A6',
  shadow: '#000000',
  scrim: '#000000',
  backdrop: 'rgba(20, 28, 22, 0.45)',
  elevation: {
    level0: 'transparent',
    level1: '#F6F9F6',
    level2: '#F1F6F2',
    level3: '#EDF3EE',
    level4: '#EAF1EC',
    level5: '#E6EFE8',
  },
  priceUp: '#C01F1F',
  priceDown: '#1A5FB4',
  mapLand: '#F3F4EE',
  mapWater: '#CFE2EC',
  mapRoad: '#D5D8CE',
  mapHighway: '#E3CB94',
  mapLabel: '#4A534B',
  mapHere: '#1A5FB4',
};

const DARK = {
  primary: '#8FD5A6',
  onPrimary: '#00391D',
  primaryContainer: '#17512F',
  onPrimaryContainer: '#CDEBD6',
  secondary: '#6FB88D',
  onSecondary: '#00210F',
  secondaryContainer: '#2F4B39',
  onSecondaryContainer: '#D9EBDE',
  tertiary: '#F5BD6B',
  onTertiary: '#452B00',
  tertiaryContainer: '#453D26',
  onTertiaryContainer: '#F2E8CF',
  highlight: '#453D26',
  onHighlight: '#F2E8CF',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#93000A',
  onErrorContainer: '#FFDAD6',
  background: '#111412',
  onBackground: '#E1E3DF',
  surface: '#111412',
  onSurface: '#E1E3DF',
  surfaceVariant: '#303731',
  onSurfaceVariant: '#B9C2B9',
  surfaceDisabled: 'rgba(225, 227, 223, 0.12)',
  onSurfaceDisabled: 'rgba(225, 227, 223, 0.38)',
  outline: '#8B938A',
  outlineVariant: '#363D37',
  inverseSurface: '#E1E3DF',
  inverseOnSurface: '#2E312E',
  inversePrimary: '#2C6E49',
  shadow: '#000000',
  scrim: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  elevation: {
    level0: 'transparent',
    level1: '#181E1A',
    level2: '#1B231E',
    level3: '#1F2922',
    level4: '#202B24',
    level5: '#232F27',
  },
  priceUp: '#FFB4AB',
  priceDown: '#9CC5FF',
  mapLand: '#1C211D',
  mapWater: '#0D1A21',
  mapRoad: '#363D37',
  mapHighway: '#635833',
  mapLabel: '#B9C2B9',
  mapHere: '#9CC5FF',
};

export const THEMES = {
  light: { ...MD3LightTheme, fonts, colors: LIGHT },
  dark: { ...MD3DarkTheme, fonts, colors: DARK },
};

const navigationFont = fontFamily => ({ fontFamily, fontWeight: 'normal' });

/** A Paper theme in the shape that React Navigation reads. */
export const navigationTheme = ({ dark, colors }) => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
  fonts: {
    regular: navigationFont(FONTS.regular),
    medium: navigationFont(FONTS.medium),
    bold: navigationFont(FONTS.bold),
    heavy: navigationFont(FONTS.bold),
  },
});
