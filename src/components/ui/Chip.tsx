import { heights, radius, space } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon, type IconName } from '../primitives/Icon';
import { Caption, Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  /** A radio is one of several, a checkbox any of several; a button acts or opens a menu. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  count?: number;
  icon?: IconName;
  /** Shows that it opens more choices. */
  menu?: boolean;
  fill?: boolean;
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  count,
  icon,
  menu,
  fill,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'accent' : 'text';
  const mark = role === 'checkbox' && selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      {...props}
      style={[
        styles.chip,
        selected && styles.selected,
        fill && styles.fill,
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {mark && <Icon name={mark} size={18} color={color} />}
      <Text color={color} weight={selected ? 'bold' : 'medium'} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && (
        <Caption color={selected ? 'accent' : 'supporting'} weight="bold" tabular>
          {/* "Bedroom 2" must not run into its count. */}
          {/\d$/.test(label) ? `(${count})` : count}
        </Caption>
      )}
      {menu && <Icon name="chevron-down" size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, fills }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: heights.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md + space.xxs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
    outlineOffset: -2,
  },
  selected: { borderColor: colors.brand, backgroundColor: fills.accent },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  disabled: { opacity: 0.55 },
}));
