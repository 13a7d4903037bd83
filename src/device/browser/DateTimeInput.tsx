import { useState, type CSSProperties } from 'react';
import { Text } from 'react-native';
import { typography, weights } from '../../constants/typography';
import type { DateTimeInputProps } from '../Device';

const BARE: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  minHeight: 44,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

const UNSEEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

const DATE_RANGE = { min: '1900-01-01', max: '9999-12-31' };

export function DateTimeInput(field: DateTimeInputProps) {
  // Typing 2027 passes through the years 2, 20 and 202, which the form should never hear of.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);

  const input = (
    <input
      type={field.mode}
      {...(field.mode === 'date' && DATE_RANGE)}
      aria-label={field.label}
      disabled={field.disabled}
      value={halfTyped ?? field.value}
      onChange={({ target: { value, validity } }) => {
        setHalfTyped(validity.valid ? null : value);
        if (validity.valid) field.onChange(value);
      }}
      onFocus={field.onFocus}
      onBlur={() => {
        setHalfTyped(null);
        field.onBlur?.();
      }}
      onClick={({ currentTarget }) => field.inWords && currentTarget.showPicker()}
      style={{
        ...BARE,
        ...(field.inWords && UNSEEN),
        color: field.colors.text,
        colorScheme: field.colors.scheme,
      }}
    />
  );
  if (!field.inWords) return input;
  return (
    <>
      <Text
        aria-hidden
        numberOfLines={1}
        style={[typography.body, { color: field.colors.text, fontWeight: weights.bold }]}
      >
        {field.text}
      </Text>
      {input}
    </>
  );
}
