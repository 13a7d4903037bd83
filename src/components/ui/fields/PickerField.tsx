import { useId } from 'react';
import { useLayout } from '../../../hooks/useLayout';
import { Icon, type IconName } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { Touchable, type TouchableProps } from '../../primitives/Touchable';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';

export interface PickerFieldProps extends FieldProps, Pick<TouchableProps, 'ref'> {
  /** What has been picked, in words. */
  text: string | undefined;
  placeholder: string;
  /** Small text at the right, in place of the arrow. */
  caption?: string;
  icon?: IconName;
  /** Leaves the full width to `text`, in a field too narrow for both. */
  hideChevron?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens something to pick from. */
export function PickerField({
  ref,
  text,
  placeholder,
  caption,
  icon,
  hideChevron,
  disabled,
  onPress,
  ...field
}: PickerFieldProps) {
  const frame = useFieldBoxStyles();
  const { isNarrow } = useLayout();
  const noteId = useId();
  return (
    <Field {...field} noteId={noteId}>
      <Touchable
        ref={ref}
        aria-label={`${field.label}: ${text ?? placeholder}`}
        aria-describedby={field.error || field.hint ? noteId : undefined}
        disabled={disabled}
        onPress={onPress}
        style={[frame.box, Boolean(field.error) && frame.invalid, disabled && frame.locked]}
      >
        {icon && <Icon name={icon} />}
        <Text fill numberOfLines={1} color={text ? 'text' : 'supporting'}>
          {text ?? placeholder}
        </Text>
        {caption && !isNarrow ? (
          <Caption>{caption}</Caption>
        ) : (
          !disabled && !hideChevron && <Icon name="chevron-down" size={16} />
        )}
      </Touchable>
    </Field>
  );
}
