import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import { useFormField, type Bound } from './FormFields';
import { Select, type SelectProps } from './Select';

/** Separate from FormFields, which Sign In imports, because it pulls in the sheet libraries. */
export function FormSelect<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: Bound<SelectProps<FieldPathValue<Values, Name>>, Values, Output, Name>) {
  const { ref, value, onChange, error } = useFormField({ control, name });
  return <Select {...props} {...{ ref, value, onChange, error }} />;
}
