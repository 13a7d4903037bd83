import { memo, useState } from 'react';
import { typedTermsSchema, type TypedTerms } from '../../../../domain/estimates/form';
import type { EstimateControl } from '../../../hooks/useEstimateForm';
import { useFormField } from '../../ui/fields/FormFields';
import { TextField, type TextFieldProps } from '../../ui/fields/TextField';

interface TermFieldProps extends Pick<TextFieldProps, 'label' | 'prefix' | 'suffix' | 'inputMode'> {
  control: EstimateControl;
  name: keyof TypedTerms;
  suggested: string;
}

/** Shows its suggestion until the rep types over it, and again once it is emptied. */
export const TermField = memo(function TermField({
  control,
  name,
  suggested,
  ...props
}: TermFieldProps) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      {...props}
      {...{ ref, error }}
      selectTextOnFocus={value !== '' && !isFocused}
      // As a placeholder, so that typing the very same figure still makes it the rep's own.
      placeholder={suggested}
      value={isFocused || value.trim() ? value : suggested}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        // The box shows the unit already.
        const bare = value.replace(/^[\s$]+|\D+$/g, '');
        if (bare !== value && typedTermsSchema.shape[name].safeParse(value).success) onChange(bare);
        onBlur();
      }}
    />
  );
});
