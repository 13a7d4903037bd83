import { useState } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../context/DeviceProvider';
import { useFormat } from '../../../context/FormatProvider';
import { useTheme } from '../../../context/ThemeProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { DateTimeInputProps } from '../../../device/Device';
import { Icon } from '../../primitives/Icon';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';

export type DateTimeFieldProps = FieldProps &
  Pick<DateTimeInputProps, 'value' | 'onChange' | 'onBlur' | 'disabled' | 'inWords'>;

const MODES = {
  date: { icon: 'calendar-outline', prompt: 'common.fields.chooseDate', words: 'fullDate' },
  time: { icon: 'time-outline', prompt: 'common.fields.chooseTime', words: 'time' },
} as const;

function DateTimeField({
  mode,
  value,
  onChange,
  onBlur,
  disabled,
  inWords,
  ...field
}: DateTimeFieldProps & Pick<DateTimeInputProps, 'mode'>) {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const { colors, scheme } = useTheme();
  const format = useFormat();
  const frame = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { icon, prompt, words } = MODES[mode];

  return (
    <Field {...field}>
      <View
        style={[
          frame.box,
          inWords && { borderColor: colors.hairline },
          Boolean(field.error) && frame.invalid,
          disabled && frame.locked,
          isFocused && frame.focused,
        ]}
      >
        <Icon name={icon} />
        <DateTimeInput
          mode={mode}
          value={value}
          onChange={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          disabled={disabled}
          inWords={inWords}
          label={field.label}
          text={value ? format[words](value) : t(prompt)}
          doneLabel={t('common.actions.done')}
          locale={format.locale}
          colors={{
            scheme,
            text: colors.text,
            accent: colors.accent,
            sheet: colors.page,
            scrim: colors.scrim,
          }}
        />
      </View>
    </Field>
  );
}

export const DateField = (props: DateTimeFieldProps) => <DateTimeField mode="date" {...props} />;
export const TimeField = (props: DateTimeFieldProps) => <DateTimeField mode="time" {...props} />;
