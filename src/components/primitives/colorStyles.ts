import { themedStyles } from '../../hooks/themedStyles';
import { createTokenStyles } from './createTokenStyles';

/** A text color for each color role. */
export const useTextColorStyles = themedStyles(({ colors }) =>
  createTokenStyles(colors, (color) => ({ color })),
);

/** A tinted background for each tone. */
export const useFillStyles = themedStyles(({ fills }) =>
  createTokenStyles(fills, (backgroundColor) => ({ backgroundColor })),
);
