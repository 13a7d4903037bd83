import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isConflict, type Warning } from '../../../../domain/schedule/Schedule';
import { Caption } from '../../primitives/Text';
import { Notice } from '../../ui/Notice';
import { useTripWords } from '../useTripWords';

const MOST_LINES = 3;

/** Stands over the Save button, so that nothing is overridden unseen. */
export function WarningsNotice({ warnings }: { warnings: readonly Warning[] }) {
  const { t } = useTranslation();
  const words = useTripWords();
  if (warnings.length === 0) return null;
  const tone = warnings.some(isConflict) ? 'danger' : 'warning';
  const lines = warnings.slice(0, MOST_LINES).map(words.warningLine);
  const count = warnings.length - MOST_LINES;
  if (count > 0) lines.push(t('dispatch.warnings.more', { count }));

  return (
    <View style={styles.whole}>
      <Notice tone={tone} icon="warning-outline">
        {lines.map((line, index) => (
          <Caption key={index} color={tone} weight="medium">
            {line}
          </Caption>
        ))}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ whole: { width: '100%' } });
