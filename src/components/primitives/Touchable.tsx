import { memo, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { motion } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { useStableCallback } from '../../hooks/useStableCallback';
import { arePropsEquivalent } from './arePropsEquivalent';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

// Browsers press a button on Space by themselves, but not these.
const PRESSED_BY_SPACE: readonly Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/**
 * The base of everything that can be pressed: it shrinks, shows hover and rings on focus.
 * It and its children re-render only if a prop other than `onPress` changes.
 */
export function Touchable(props: TouchableProps) {
  const handlePress = useStableCallback(() => props.onPress?.());
  return <MemoizedTouchable {...props} onPress={handlePress} />;
}

const MemoizedTouchable = memo(function MemoizedTouchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onPress={onPress}
      onKeyDown={(event) => {
        if (event.key !== ' ' || props.disabled || !PRESSED_BY_SPACE.includes(role)) return;
        event.preventDefault();
        onPress?.();
      }}
      {...props}
      style={({ pressed, hovered }) => [
        styles.base,
        style,
        hovered && !props.disabled && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}, arePropsEquivalent);

const useStyles = themedStyles(({ colors }) => ({
  base: {
    outlineColor: colors.focus,
    // Otherwise a click leaves a text caret in the label, which is slow to drop once it is hidden.
    userSelect: 'none',
    transitionProperty: 'transform',
    transitionDuration: `${motion.pressMs}ms`,
  },
  // An inner shadow tints any background, or none, and follows the corners.
  hovered: { boxShadow: `inset 0 0 0 999px ${colors.hover}` },
  pressed: { transform: [{ scale: motion.pressScale }] },
}));
