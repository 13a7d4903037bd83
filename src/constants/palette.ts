export type Scheme = 'light' | 'dark';

/** A meaning that has both a text colour and a fill to set it on. */
export type Tone = 'accent' | 'neutral' | 'info' | 'warning' | 'transit' | 'success' | 'danger';

const inBothSchemes = {
  brand: '#FF6A4A',
  /** Signatures and labels are ink on paper in the dark too. */
  paper: '#FFFFFF',
  ink: '#0F1420',
  /** Behind, over and on photos and the camera. */
  media: '#0F1420',
  mediaScrim: 'rgba(15, 20, 32, 0.78)',
  onMedia: '#FFFFFF',
};

const lightColors = {
  ...inBothSchemes,
  page: '#F6F8FC',
  card: '#EDF1F8',
  inset: '#FFFFFF',
  hairline: '#DCE4F0',
  outline: '#7A8BA8',
  text: '#233551',
  supporting: '#516386',
  primary: '#CC452F',
  /** On the primary colour, and on any tone used as a solid fill. */
  onSolid: '#FFFFFF',
  focus: '#2563EB',
  hover: 'rgba(35, 53, 81, 0.05)',
  scrim: 'rgba(15, 20, 32, 0.55)',
  accent: '#B23A25',
  neutral: '#516386',
  info: '#1D4ED8',
  warning: '#92400E',
  transit: '#6D28D9',
  success: '#166534',
  danger: '#B91C1C',
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  ...inBothSchemes,
  page: '#0F1420',
  card: '#161E2E',
  inset: '#1D2739',
  hairline: '#283650',
  outline: '#6B7C9B',
  text: '#F5F7FB',
  supporting: '#A8B5C9',
  primary: '#FF6A4A',
  onSolid: '#0F1420',
  focus: '#60A5FA',
  hover: 'rgba(245, 247, 251, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  accent: '#FF8A70',
  neutral: '#A8B5C9',
  info: '#7DB4FB',
  warning: '#FBBF24',
  transit: '#C4B5FD',
  success: '#4ADE80',
  danger: '#FB9191',
};

const faded = (hex: string, opacity: number) => hex + Math.round(opacity * 255).toString(16);

export interface Theme {
  scheme: Scheme;
  colors: Record<ColorRole, string>;
  fills: Record<Tone, string>;
  shadows: Record<'resting' | 'floating', string>;
}

export const themes: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    fills: {
      accent: '#FFE9E4',
      neutral: '#E2E7F0',
      info: '#D7E3F8',
      warning: '#EEE7DA',
      transit: '#E1DEF8',
      success: '#D4ECE5',
      danger: '#EDDBE2',
    },
    shadows: {
      resting: '0 1px 2px rgba(35, 53, 81, 0.06)',
      floating: '0 8px 28px rgba(35, 53, 81, 0.2)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    fills: {
      accent: faded(darkColors.brand, 0.16),
      neutral: faded(darkColors.neutral, 0.12),
      info: faded(darkColors.info, 0.12),
      warning: faded(darkColors.warning, 0.12),
      transit: faded(darkColors.transit, 0.12),
      success: faded(darkColors.success, 0.12),
      danger: faded(darkColors.danger, 0.12),
    },
    shadows: {
      resting: '0 1px 2px rgba(0, 0, 0, 0.2)',
      floating: '0 8px 28px rgba(0, 0, 0, 0.55)',
    },
  },
};
