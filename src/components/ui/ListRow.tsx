import type { ReactNode } from 'react';
import { View, type AccessibilityProps, type ViewProps } from 'react-native';
import type { ColorRole } from '../../constants/palette';
import { heights, space } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { useLayout } from '../../hooks/useLayout';
import { Column, Row } from '../primitives/Flex';
import { Icon, type IconName } from '../primitives/Icon';
import { Caption, Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface ListRowProps extends AccessibilityProps, Pick<ViewProps, 'style'> {
  title: string;
  caption?: string;
  captionColor?: ColorRole;
  icon?: IconName;
  /** In place of an icon: an avatar, a tile, a check. */
  leading?: ReactNode;
  /** A pill or a count; a button only if the row itself cannot be pressed. */
  trailing?: ReactNode;
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** By default, on a row that can be pressed and is not selected. */
  chevron?: boolean;
}

export function ListRow({
  title,
  caption,
  captionColor = 'supporting',
  icon,
  leading,
  trailing,
  selected,
  disabled,
  onPress,
  chevron = onPress && !selected,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const look = [styles.row, selected && styles.selected, disabled && styles.disabled, style];
  const content = (
    <>
      {icon && <Icon name={icon} color={selected ? 'accent' : 'supporting'} />}
      {leading}
      <Column fill>
        <Text weight="medium">{title}</Text>
        {caption ? <Caption color={captionColor}>{caption}</Caption> : null}
        {isNarrow && trailing ? (
          <Row wrap gap="sm">
            {trailing}
          </Row>
        ) : null}
      </Column>
      {!isNarrow && trailing}
      {chevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-current={selected}
      {...props}
      disabled={disabled}
      onPress={onPress}
      style={look}
    >
      {content}
    </Touchable>
  ) : (
    <View {...props} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ fills }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: heights.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    // A group clips its rows, so the focus ring is drawn inside.
    outlineOffset: -2,
  },
  selected: { backgroundColor: fills.accent },
  disabled: { opacity: 0.55 },
}));
