import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { Chip } from './Chip';
import type { ChoiceProps, Option } from './fields/Option';

interface FilterPillsProps<Value> extends ChoiceProps<Value> {
  options: readonly (Option<Value> & { count?: number })[];
  /** Stretches a few pills across the row. */
  fill?: boolean;
}

/** One choice from a row of pills, which scrolls sideways when it is too long. */
export function FilterPills<Value>({
  label,
  options,
  value,
  onChange,
  fill,
}: FilterPillsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          count={option.count}
          disabled={option.disabled}
          selected={option.value === value}
          fill={fill}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  pills: { flexGrow: 1, gap: space.sm },
});
