import { memo } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../constants/palette';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  /** More that is about to be added, drawn paler. */
  pending?: number;
  color?: ColorRole;
}

export const ProgressBar = memo(function ProgressBar({
  label,
  value,
  max,
  pending = 0,
  color = 'brand',
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const upTo = (amount: number) => ({
    width: `${max > 0 ? Math.min(100, (amount / max) * 100) : 0}%` as const,
    backgroundColor: colors[color],
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(Math.min(value, max))}
      style={styles.track}
    >
      {pending > 0 && <View style={[styles.bar, styles.pending, upTo(value + pending)]} />}
      <View style={[styles.bar, upTo(value)]} />
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.hairline },
  bar: { position: 'absolute', height: '100%', borderRadius: radius.round },
  pending: { opacity: 0.4 },
}));
