import { StyleSheet } from 'react-native';
import type { Scheme, Theme } from '../constants/palette';
import { useTheme } from '../context/ThemeProvider';

/** Makes a hook for a style sheet that is built once a scheme and shared by every instance. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
