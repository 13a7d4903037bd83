import type { Condition, Exception } from '../../../../domain/field/condition';
import {
  conditionInWords,
  exceptionInWords,
  type Vocabulary,
} from '../../../../domain/paperwork/conditionWords';
import { useTranslation } from '../../../context/TranslationProvider';

/** A condition in the screen's language. */
export function useConditionWords() {
  const { t } = useTranslation();
  const vocabulary: Vocabulary = {
    damage: (code) => t(`evidence.damage.${code}`),
    location: (place) => t(`evidence.locations.${place}`),
    packing: (code) => t(`evidence.packing.${code}`),
    highValue: t('evidence.condition.highValue'),
  };
  return {
    ...vocabulary,
    exception: (exception: Exception) => exceptionInWords(exception, vocabulary),
    /** One phrase for each thing noted, the crew's own note last. */
    lines: (condition: Condition | null) => conditionInWords(condition, vocabulary),
  };
}
