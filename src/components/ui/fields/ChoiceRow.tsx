import { View } from 'react-native';
import { radius } from '../../../constants/tokens';
import { themedStyles } from '../../../hooks/themedStyles';
import { Icon } from '../../primitives/Icon';
import { ListRow, type ListRowProps } from '../ListRow';

export interface ToggleProps extends Omit<ListRowProps, 'title' | 'role' | 'onPress' | 'chevron'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, and the mark only shows its state. */
function ChoiceRow({ label, value, onChange, ...row }: ToggleProps & Pick<ListRowProps, 'role'>) {
  return (
    <ListRow
      {...row}
      title={label}
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
    />
  );
}

export function Checkbox({ leading, ...props }: ToggleProps) {
  const styles = useStyles();
  const mark = (
    <>
      <View style={[styles.mark, styles.square, props.value && styles.on]}>
        {props.value && <Icon name="checkmark" size={18} color="onSolid" />}
      </View>
      {leading}
    </>
  );
  return <ChoiceRow {...props} role="checkbox" leading={mark} />;
}

export function Radio(props: Omit<ToggleProps, 'trailing'>) {
  const styles = useStyles();
  const mark = (
    <View style={[styles.mark, props.value && styles.on]}>
      {props.value && <View style={styles.dot} />}
    </View>
  );
  return <ChoiceRow {...props} role="radio" trailing={mark} />;
}

export function Switch(props: Omit<ToggleProps, 'trailing'>) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, props.value && [styles.on, styles.trackOn]]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ChoiceRow {...props} role="switch" trailing={track} />;
}

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  square: { borderRadius: 6 },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.onSolid },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.paper },
}));
