import { StyleSheet, View } from 'react-native';
import { isConflict, type Warning } from '../../../../domain/schedule/Schedule';
import { Caption } from '../../primitives/Text';
import { Notice } from '../../ui/Notice';
import { useTripWords } from '../useTripWords';

/** Stands over the Save button, so that nothing is overridden unseen. */
export function WarningsNotice({ warnings }: { warnings: readonly Warning[] }) {
  const words = useTripWords();
  if (warnings.length === 0) return null;
  const tone = warnings.some(isConflict) ? 'danger' : 'warning';

  return (
    <View style={styles.whole}>
      <Notice tone={tone} icon="warning-outline">
        {words.warningLines(warnings).map((line, index) => (
          <Caption key={index} color={tone} weight="medium">
            {line}
          </Caption>
        ))}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ whole: { width: '100%' } });
