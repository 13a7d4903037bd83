import { Platform } from 'react-native';
import { getDecimalKeypadProps } from '../../src/components/ui/fields/decimalKeypad';

const toLocaleString = jest.spyOn(Number.prototype, 'toLocaleString');

test('a region with a decimal point gets the decimal pad', () => {
  toLocaleString.mockReturnValue('1.5');

  expect(getDecimalKeypadProps()).toEqual({ inputMode: 'decimal' });
});

test('a region with a decimal comma gets a keypad with punctuation on iOS only', () => {
  toLocaleString.mockReturnValue('1,5');

  expect(getDecimalKeypadProps()).toEqual(
    Platform.OS === 'ios' ? { keyboardType: 'numbers-and-punctuation' } : { inputMode: 'decimal' },
  );
});
