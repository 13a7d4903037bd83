import {
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { heights, space } from '../../../constants/tokens';
import { typography } from '../../../constants/typography';
import { useTheme } from '../../../context/ThemeProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Icon, type IconName } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { Button, type Action } from '../Button';
import { getDecimalKeypadProps } from './decimalKeypad';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';

export interface Focusable {
  focus(): void;
}

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'editable' | 'readOnly'> {
  ref?: Ref<Focusable>;
  icon?: IconName;
  /** In place of an icon. */
  leading?: ReactNode;
  prefix?: string;
  suffix?: string;
  /** An icon button at the end of the box. */
  action?: Action | false;
  /** Hides what is typed, with a button that shows it. */
  password?: boolean;
  disabled?: boolean;
}

export function TextField({
  ref,
  label,
  hideLabel,
  hint,
  error,
  style,
  icon,
  leading,
  prefix,
  suffix,
  action,
  password,
  disabled,
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const frame = useFieldBoxStyles();
  const noteId = useId();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

  // A frame late, so that a sheet first notes where to return the focus when it closes.
  useEffect(() => {
    if (!autoFocus) return;
    const request = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(request);
  }, [autoFocus]);

  const reveal: Action = {
    icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
    label: t(isRevealed ? 'common.fields.hidePassword' : 'common.fields.showPassword'),
    onPress: () => setIsRevealed(!isRevealed),
  };
  const endAction = password ? reveal : action;

  return (
    <Field {...{ label, hideLabel, hint, error, style, noteId }}>
      <View
        // A tap on the icon or the unit is meant for the input.
        onPointerUp={() => input.current?.focus()}
        style={[
          frame.box,
          Boolean(error) && frame.invalid,
          disabled && frame.locked,
          isFocused && frame.focused,
        ]}
      >
        {icon && <Icon name={icon} />}
        {leading}
        {prefix ? <Text color="supporting">{prefix}</Text> : null}
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          readOnly={disabled}
          placeholderTextColor={colors.supporting}
          keyboardAppearance={scheme}
          {...(password && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          {...(inputProps.inputMode === 'decimal' && getDecimalKeypadProps())}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? <Text color="supporting">{suffix}</Text> : null}
        {endAction && <Button variant="plain" iconOnly {...endAction} style={styles.action} />}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    flex: 1,
    width: 0,
    minHeight: heights.control - 2,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: heights.control * 2,
    paddingVertical: space.md,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
  action: { marginRight: -space.md + 1 },
}));
