import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { heights, radius, space } from '../../../constants/tokens';
import { themedStyles } from '../../../hooks/themedStyles';
import { Column } from '../../primitives/Flex';
import { Caption } from '../../primitives/Text';

export interface FieldProps {
  label: string;
  /** The label is still read out. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its hint or its error under it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  style,
  noteId,
  children,
}: PropsWithChildren<FieldProps & { noteId?: string }>) {
  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Caption aria-hidden weight="medium">
          {label}
        </Caption>
      )}
      {children}
      {error ? (
        <Caption id={noteId} role="alert" color="danger" weight="medium">
          {error}
        </Caption>
      ) : null}
      {hint && !error ? <Caption id={noteId}>{hint}</Caption> : null}
    </Column>
  );
}

/** The outlined box that typed and picked values share. */
export const useFieldBoxStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: heights.control,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  invalid: { borderColor: colors.danger },
  focused: { borderColor: colors.focus, boxShadow: `0 0 0 1px ${colors.focus}` },
  locked: { borderColor: colors.hairline, backgroundColor: colors.page },
}));
