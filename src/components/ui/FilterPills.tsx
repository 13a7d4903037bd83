import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  const strip = useRef<ScrollView>(null);
  const stripWidth = useRef(Infinity);
  const pills = useRef<View>(null);
  const chosen = useRef<View>(null);

  useEffect(() => {
    if (!pills.current) return;
    chosen.current?.measureLayout(pills.current, (left, _top, width) =>
      strip.current?.scrollTo({ x: Math.max(0, left - (stripWidth.current - width) / 2) }),
    );
  }, [value]);

  return (
    <ScrollView
      ref={strip}
      onLayout={({ nativeEvent }) => (stripWidth.current = nativeEvent.layout.width)}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View ref={pills} collapsable={false} style={styles.pills}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            ref={option.value === value ? chosen : undefined}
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
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  pills: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: space.sm },
});
