const WHITE = '#FFFFFF';
const NEAR_BLACK = '#0E1420';

export const lightColors = {
  background: WHITE,
  surface: '#EDF0F5',
  text: NEAR_BLACK,
  secondaryText: '#4A5464',
  hairline: '#D3D9E2',
  sign: '#0A3A8C',
  action: '#0A3A8C',
  onAction: WHITE,
  caution: '#FFC72C',
  road: '#0B1730',
  positive: '#0A6634',
  negative: '#B0161E',
  scrim: '#000000A6',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#101318',
  surface: '#1E242D',
  text: '#F3F5F9',
  secondaryText: '#AAB4C3',
  hairline: '#323A47',
  sign: '#12408F',
  action: '#9CC2FF',
  onAction: NEAR_BLACK,
  positive: '#5FD891',
  negative: '#FF9188',
};

/** The colours of whatever stands on a sign panel, in both themes. */
export const signColors: Colors = {
  ...darkColors,
  surface: darkColors.road,
  text: WHITE,
  secondaryText: '#CFDEFA',
  hairline: '#5578B8',
  action: WHITE,
  positive: '#7DE8A9',
  negative: '#FFB4AD',
};

/** The colours of whatever stands on a caution notice, in both themes. */
export const cautionColors: Colors = {
  ...lightColors,
  background: lightColors.caution,
  surface: '#FFE08A',
  secondaryText: NEAR_BLACK,
  action: NEAR_BLACK,
};

/** The bubble is drawn over other apps, so it looks the same in both themes. */
export const bubblePalette = {
  background: darkColors.background,
  text: WHITE,
  secondaryText: darkColors.secondaryText,
  green: '#3DDC84',
  red: '#FF7A70',
  neutral: darkColors.action,
  onVerdict: NEAR_BLACK,
  buttonSurface: darkColors.hairline,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const PAGE_MARGIN = spacing.lg;

export const radii = { sign: 14, control: 8 };

export const sizes = { target: 56, minTarget: 48, plate: 40, icon: 22, iconStroke: 2.25, border: 2 };

export const PRESSED_OPACITY = 0.7;

export const fontFamilies = {
  regular: 'Overpass_400Regular',
  semiBold: 'Overpass_600SemiBold',
  extraBold: 'Overpass_800ExtraBold',
};

/** Overpass draws its capitals and digits this far above the middle of the line, in em. */
export const BASELINE_OFFSET_EM = 0.1;

export const textVariants = {
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 56, lineHeight: 71 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 19, lineHeight: 26 },
  button: { fontFamily: fontFamilies.extraBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
};
