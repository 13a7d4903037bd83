import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { LIMITS } from '../../../../domain/limits';
import { useTheme } from '../../../context/ThemeProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Icon } from '../../primitives/Icon';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The server has not answered for `value` yet. */
  busy?: boolean;
}

/** Most searches end sooner, and would only make the spinner flicker. */
const SPINNER_DELAY_MS = 400;

function DelayedSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return <Icon name="search-outline" />;
  return <ActivityIndicator aria-label={t('common.states.loading')} color={colors.supporting} />;
}

/** Shows its label as the placeholder, unless it is given another. */
export function SearchField({ busy, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      role="searchbox"
      leading={busy && props.value !== '' ? <DelayedSpinner /> : <Icon name="search-outline" />}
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
