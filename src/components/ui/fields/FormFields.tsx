import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useFormat } from '../../../context/FormatProvider';
import { Checkbox, type ToggleProps } from './ChoiceRow';
import { DateField, TimeField, type DateTimeFieldProps } from './DateTimeField';
import { Field } from './Field';
import { RadioGroup, type RadioGroupProps } from './RadioGroup';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

export type Bound<
  Props,
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> = Binding<Values, Name, Output> &
  Omit<Props, 'ref' | 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error'>;

/** One field of a form, with its schema's problem in the user's language. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  binding: Binding<Values, Name, Output>,
) {
  const format = useFormat();
  const { field, fieldState } = useController(binding);
  const message = fieldState.error?.message;
  return { ...field, error: message && format.problem(message) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  return (
    <TextField {...props} {...{ ref, onBlur, error }} value={value ?? ''} onChangeText={onChange} />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateTimeFieldProps, Values, Output>) {
  const { value, onChange, onBlur, error } = useFormField({ control, name });
  return <DateField {...props} {...{ onChange, onBlur, error }} value={value ?? ''} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateTimeFieldProps, Values, Output>) {
  const { value, onChange, onBlur, error } = useFormField({ control, name });
  return <TimeField {...props} {...{ onChange, onBlur, error }} value={value ?? ''} />;
}

export function FormRadioGroup<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: Bound<RadioGroupProps<FieldPathValue<Values, Name>>, Values, Output, Name>) {
  const { value, onChange, error } = useFormField({ control, name });
  return <RadioGroup {...props} {...{ value, onChange, error }} />;
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ToggleProps, Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <Field hideLabel label={props.label} error={error}>
      <Checkbox {...props} value={Boolean(value)} onChange={onChange} />
    </Field>
  );
}
