import type { SelfSavingForm } from '../../hooks/useSelfSavingForm';
import { useFormField } from '../ui/fields/FormFields';
import { TextField, type TextFieldProps } from '../ui/fields/TextField';

export interface SelfSavingFieldProps extends TextFieldProps {
  form: SelfSavingForm;
  name: string;
}

export function SelfSavingField({ form, name, ...props }: SelfSavingFieldProps) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control: form.control, name });
  return (
    <TextField
      autoComplete="off"
      {...props}
      {...{ ref, value, error }}
      onChangeText={onChange}
      onBlur={() => {
        onBlur();
        void form.settle();
      }}
    />
  );
}
