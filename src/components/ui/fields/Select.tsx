import { useTranslation } from '../../../context/TranslationProvider';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { OptionSheet } from '../overlays/OptionSheet';
import type { ChoiceProps } from './Option';
import { PickerField, type PickerFieldProps } from './PickerField';

export type SelectProps<Value> = ChoiceProps<Value> &
  Omit<PickerFieldProps, 'text' | 'placeholder' | 'onPress'> & { placeholder?: string };

export function Select<Value>({ options, value, onChange, ...field }: SelectProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        placeholder={t('common.fields.choose')}
        {...field}
        text={chosen?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          label={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
