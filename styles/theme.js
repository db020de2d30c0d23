export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { input: 12, card: 18, sheet: 24, tabBar: 28, pill: 999 };

export const sizes = { touchTarget: 44, tabBarHeight: 64, formWidth: 640, wideContentWidth: 1040 };

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
};

const fixedColors = {
  onHeader: '#FFFFFF',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  logoCircuit: '#F4B183',
  logoCircuitOnHeader: '#C2622D',
  black: '#000000',
  white: '#FFFFFF',
  userPosition: '#2563EB',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...fixedColors,
    scrim: 'rgba(6, 16, 12, 0.6)',
    primary: '#047857',
    onPrimary: '#FFFFFF',
    primaryMuted: '#A7E3C7',
    accent: '#A84F1F',
    onAccent: '#FFFFFF',
    error: '#B42318',
    star: '#C96A05',
    headerStart: '#047857',
    headerEnd: '#134E4A',
    background: '#F2FAF5',
    surface: '#FFFFFF',
    border: '#DFEAE4',
    outline: '#74877F',
    text: '#10231C',
    secondaryText: '#52665E',
  },
  tints: {
    green: { fill: '#DDF3E8', text: '#065F46' },
    copper: { fill: '#FCEBDD', text: '#9A4517' },
    blue: { fill: '#E0EEFB', text: '#1D5A96' },
    violet: { fill: '#EEE8FB', text: '#5B3FA8' },
    warning: { fill: '#FEF1CF', text: '#7C4A03' },
    error: { fill: '#FEE4E2', text: '#B42318' },
    neutral: { fill: '#DFEAE4', text: '#4A5D55' },
  },
  shadows: {
    card: '0 1px 3px rgba(16, 35, 28, 0.06)',
    floating: '0 6px 20px rgba(16, 35, 28, 0.16)',
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...fixedColors,
    scrim: 'rgba(0, 0, 0, 0.75)',
    primary: '#4ADEA5',
    onPrimary: '#052E20',
    primaryMuted: '#22624A',
    accent: '#F4B183',
    onAccent: '#2E1608',
    error: '#FDA29B',
    star: '#F8D27A',
    headerStart: '#065F46',
    headerEnd: '#0F2F2C',
    background: '#0E1613',
    surface: '#18231F',
    border: '#2A3933',
    outline: '#74877F',
    text: '#E8F0EC',
    secondaryText: '#A2B5AD',
  },
  tints: {
    green: { fill: '#153A2C', text: '#86EBC0' },
    copper: { fill: '#3D2617', text: '#F4B183' },
    blue: { fill: '#172F47', text: '#9CC8F5' },
    violet: { fill: '#2B2347', text: '#C5B3F7' },
    warning: { fill: '#3D2F0E', text: '#F8D27A' },
    error: { fill: '#451A17', text: '#FDA29B' },
    neutral: { fill: '#2A3933', text: '#B4C5BE' },
  },
  shadows: { card: '0 1px 3px rgba(0, 0, 0, 0.3)', floating: '0 6px 20px rgba(0, 0, 0, 0.5)' },
};
