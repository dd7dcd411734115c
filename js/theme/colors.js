/** Colours on `hero`, which is dark in both schemes. */
const heroColors = {
  heroText: '#FFFFFF',
  heroTextSecondary: '#B5DCDC',
  heroAccent: '#5ED4D4',
  onHeroAccent: '#04292B',
  heroContainer: '#FFFFFF24',
};

export const lightColors = {
  ...heroColors,
  hero: '#073B3E',
  background: '#F3F8F8',
  surface: '#FFFFFF',
  text: '#10282B',
  textSecondary: '#5D6975',
  divider: '#E0E9EA',
  outline: '#7F9194',
  primary: '#0A7373',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0F5F4',
  error: '#B3261E',
  onError: '#FFFFFF',
  shadow: '#073B3E14',
  scrim: '#04191BA3',
};

export const darkColors = {
  ...heroColors,
  hero: '#0A3033',
  background: '#0B1718',
  surface: '#142426',
  text: '#E8F2F2',
  textSecondary: '#9DB0B3',
  divider: '#24393C',
  outline: '#6C8285',
  primary: '#5ED4D4',
  onPrimary: '#04292B',
  primaryContainer: '#12393B',
  error: '#FFB4AB',
  onError: '#43191A',
  shadow: '#00000033',
  scrim: '#000000B3',
};

/** A tone is a text colour with the container colour behind it. Category codes are tone names, and add a bar colour. */
export const lightTones = {
  primary: {text: lightColors.primary, container: lightColors.primaryContainer, bar: '#129C9C'},
  neutral: {text: lightColors.text, container: lightColors.divider},
  clinical: {text: '#0A7373', container: '#E0F5F4', bar: '#129C9C'},
  non_clinical: {text: '#9A4A00', container: '#FFF0E0', bar: '#DE720A'},
  verified: {text: '#1F5FD0', container: '#E7EFFD'},
  success: {text: '#17703F', container: '#E3F5EA'},
  warning: {text: '#7A5200', container: '#FFF5D9'},
  error: {text: lightColors.error, container: '#FCECEA'},
};

export const darkTones = {
  primary: {text: darkColors.primary, container: darkColors.primaryContainer, bar: '#3CC7C7'},
  neutral: {text: darkColors.text, container: darkColors.divider},
  clinical: {text: '#7FE0E0', container: '#12393B', bar: '#3CC7C7'},
  non_clinical: {text: '#FFC185', container: '#3A2711', bar: '#F5A04A'},
  verified: {text: '#9CC0FF', container: '#172A4A'},
  success: {text: '#86DBA6', container: '#123321'},
  warning: {text: '#F3D27A', container: '#352B0E'},
  error: {text: darkColors.error, container: '#43191A'},
};
