import { RowGroup } from '../RowGroup';
import { Radio } from './ChoiceRow';
import { Field, type FieldProps } from './Field';
import type { ChoiceProps } from './Option';

export type RadioGroupProps<Value> = ChoiceProps<Value> & FieldProps & { disabled?: boolean };

export function RadioGroup<Value>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: RadioGroupProps<Value>) {
  return (
    <Field {...field}>
      <RowGroup role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Radio
            key={String(option.value)}
            {...option}
            disabled={disabled || option.disabled}
            value={option.value === value}
            onChange={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
