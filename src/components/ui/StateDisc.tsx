import { View } from 'react-native';
import { radius } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon } from '../primitives/Icon';
import { Caption } from '../primitives/Text';

interface StateDiscProps {
  state: 'done' | 'current' | 'pending' | 'blocked';
  /** Shown while the step is current or pending. */
  number?: number;
  size?: number;
}

export function StateDisc({ state, number, size = 32 }: StateDiscProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, styles[state], { width: size, height: size }]}>
      {state === 'done' && <Icon name="checkmark" size={size * 0.6} color="onSolid" />}
      {state === 'blocked' && <Icon name="alert" size={size * 0.55} color="danger" />}
      {(state === 'current' || state === 'pending') && (
        <Caption
          weight="bold"
          color={state === 'current' ? 'onSolid' : 'supporting'}
          allowFontScaling={false}
        >
          {number}
        </Caption>
      )}
    </View>
  );
}

/** The mark of an inventory row. The row around it is the control. */
export const RoundCheck = ({ checked }: { checked: boolean }) => (
  <StateDisc state={checked ? 'done' : 'pending'} size={28} />
);

const useStyles = themedStyles(({ colors, fills }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  done: { backgroundColor: colors.success },
  current: { backgroundColor: colors.primary },
  pending: { borderWidth: 1, borderColor: colors.outline },
  blocked: { borderWidth: 1, borderColor: colors.danger, backgroundColor: fills.danger },
}));
