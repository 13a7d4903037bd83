import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Builds a style sheet with one entry for each design token. On the web, a sheet's entry is a cached
 * CSS class, whereas an inline style is compiled again at every render.
 */
export function createTokenStyles<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  createStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** Builds a square's style for each key of `valuesBySize`. */
export function createSquareStyles<Size extends number>(valuesBySize: Record<Size, unknown>) {
  const entries = Object.keys(valuesBySize)
    .map(Number)
    .map((size) => [size, { width: size, height: size }]);
  return StyleSheet.create<Record<Size, ViewStyle>>(Object.fromEntries(entries));
}
