import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../../constants/palette';
import { heights, radius, space } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { createTokenStyles } from '../primitives/createTokenStyles';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

const LABEL_COLORS = {
  primary: 'onSolid',
  danger: 'onSolid',
  outline: 'text',
  quiet: 'text',
  link: 'accent',
  plain: 'supporting',
  media: 'onMedia',
} satisfies Record<string, ColorRole>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof heights;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Draws the icon alone. The label is still read out. */
  iconOnly?: boolean;
  color?: ColorRole;
  iconColor?: ColorRole;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** Shares the room that is left in a row. */
  fill?: boolean;
}

/** A button that a card, a notice or an empty state draws in its own way. */
export type Action = Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'busy' | 'aria-label'>;

export function Button({
  label,
  variant = 'primary',
  size,
  icon,
  trailingIcon,
  iconOnly,
  color = LABEL_COLORS[variant],
  iconColor = color,
  busy,
  fill,
  disabled,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isBare = variant === 'link' || variant === 'plain';
  const shade = (role: ColorRole) => (disabled ? 'supporting' : role);

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      {...props}
      style={[
        styles.base,
        isBare ? styles.bare : styles[variant],
        minSizes[size ?? (isBare ? 'touch' : 'control')],
        iconOnly && styles.iconOnly,
        fill && styles.fill,
        disabled && (isBare ? styles.faded : styles.disabled),
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[shade(iconColor)]} />}
      {icon && !busy && <Icon name={icon} color={shade(iconColor)} />}
      {!iconOnly && (
        <Text weight="bold" align="center" color={shade(color)}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color={shade(iconColor)} />}
    </Touchable>
  );
}

const minSizes = createTokenStyles(heights, (side) => ({ minHeight: side, minWidth: side }));

const useStyles = themedStyles(({ colors, fills, shadows }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  outline: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.outline },
  quiet: {
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.resting,
  },
  media: { backgroundColor: colors.mediaScrim, borderWidth: 1, borderColor: colors.outline },
  bare: { paddingHorizontal: space.sm },
  iconOnly: { paddingHorizontal: 0 },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  disabled: { backgroundColor: fills.neutral, borderColor: colors.hairline },
  faded: { opacity: 0.5 },
}));
