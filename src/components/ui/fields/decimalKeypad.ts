import { Platform, type TextInputProps } from 'react-native';

/** In a region with a decimal comma, iOS's decimal pad has no point, which amounts here require. */
export function getDecimalKeypadProps(): Pick<TextInputProps, 'inputMode' | 'keyboardType'> {
  const lacksPointKey = Platform.OS === 'ios' && !(1.5).toLocaleString().includes('.');
  return lacksPointKey
    ? { inputMode: undefined, keyboardType: 'numbers-and-punctuation' }
    : { inputMode: 'decimal' };
}
