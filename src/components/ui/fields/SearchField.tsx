import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Shows its label as the placeholder, unless it is given another. */
export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search-outline"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={LIMITS.nameLength}
      action={
        props.value !== '' && {
          icon: 'close-circle',
          label: t('common.fields.clearSearch'),
          onPress: () => props.onChangeText(''),
        }
      }
      {...props}
    />
  );
}
