import { StyleSheet, View } from 'react-native';
import { isConflict, type Warning } from '../../../../domain/schedule/Schedule';
import { radius, space } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeProvider';
import { Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import type { TripWords } from '../useTripWords';

export const toneOf = (warning: Warning) => (isConflict(warning) ? 'danger' : 'warning');

interface WarningBoxProps {
  warnings: readonly Warning[];
  words: TripWords;
  /** Leaves all the room to the words. */
  narrow?: boolean;
}

/** The gravest of a trip's warnings, and how many more it has. */
export function WarningBox({ warnings, words, narrow }: WarningBoxProps) {
  const { fills } = useTheme();
  const [first, ...others] = warnings;
  if (!first) return null;
  const tone = toneOf(first);
  const { title, brief, detail } = words.warning(first);
  return (
    <View style={[styles.box, { backgroundColor: fills[tone] }]}>
      <Row gap="xs">
        {!narrow && <Icon name="warning-outline" size={14} color={tone} />}
        <Text fill variant="small" color={tone} weight="bold" numberOfLines={1}>
          {narrow ? (brief ?? title) : title}
        </Text>
        {!narrow && others.length > 0 && (
          <Text variant="small" color={tone} weight="bold">{`+${others.length}`}</Text>
        )}
      </Row>
      <Text variant="small" color={tone} numberOfLines={2}>
        {narrow && first.kind === 'timeOff' ? words.person(first.id) : detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 6, paddingVertical: space.xs, borderRadius: radius.control },
});
