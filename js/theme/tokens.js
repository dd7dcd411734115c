export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {field: 14, card: 20, sheet: 28, pill: 999};

export const sizes = {touchTarget: 48, control: 52, narrowWindow: 360};

export const typography = {
  display: {fontSize: 38, lineHeight: 44, fontWeight: '700'},
  title: {fontSize: 28, lineHeight: 34, fontWeight: '700'},
  headline: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  section: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  figure: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  rowTitle: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  secondary: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  chip: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
};
