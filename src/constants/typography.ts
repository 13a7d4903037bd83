import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { Platform, type TextStyle } from 'react-native';

export const bundledFonts = { SpaceGrotesk_700Bold };

const display = { fontFamily: 'SpaceGrotesk_700Bold' satisfies keyof typeof bundledFonts };
const system = {
  fontFamily: Platform.select({
    web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, system-ui, sans-serif',
  }),
};

export const weights = { regular: '400', medium: '500', bold: '600' } as const;

export const typography = {
  figure: { ...display, fontSize: 28, lineHeight: 34 },
  title: { ...display, fontSize: 20, lineHeight: 26 },
  subtitle: { ...display, fontSize: 17, lineHeight: 22 },
  body: { ...system, fontSize: 16, lineHeight: 22 },
  caption: { ...system, fontSize: 13, lineHeight: 18 },
  small: { ...system, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
