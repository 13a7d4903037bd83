import { StyleSheet } from 'react-native';
import { DAMAGE_CODES, exceptionCode, LOCATIONS } from '../../../../domain/field/condition';
import { useTranslation } from '../../../context/TranslationProvider';
import { Row } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { NumberTag } from '../../ui/NumberTag';
import { RowGroup } from '../../ui/RowGroup';
import type { ConditionDraft } from './useConditionDraft';
import { useConditionWords } from './useConditionWords';
import { WordChips } from './WordChips';

const USUAL_DAMAGE = ['SC', 'D', 'CH', 'G', 'ST', 'L'] as const;
const USUAL_PLACES = ['front', 'rear', 'left', 'right', 'top', 'corner', 'leg'] as const;

/** The words to tap, and the marks that they make with the codes that will be printed. */
export function DamageMarks({ title, condition }: { title: string; condition: ConditionDraft }) {
  const { t } = useTranslation();
  const words = useConditionWords();
  const { mark, marks, changeMark } = condition;
  return (
    <>
      <WordChips
        title={title}
        caption={t('evidence.condition.tapAll')}
        words={DAMAGE_CODES}
        usual={USUAL_DAMAGE}
        labelOf={words.damage}
        chosen={mark.damage}
        onChange={(damage) => changeMark({ damage })}
      />
      <WordChips
        title={t('evidence.condition.location')}
        words={LOCATIONS}
        usual={USUAL_PLACES}
        labelOf={words.location}
        chosen={mark.locations}
        onChange={(locations) => changeMark({ locations })}
      />
      {condition.lacksDamage && <Notice message={t('evidence.condition.lacksDamage')} />}
      {marks.length > 0 && (
        <RowGroup>
          {marks.map((each, index) => (
            <Row key={index}>
              <ListRow
                title={words.exception(each)}
                trailing={<NumberTag value={exceptionCode(each)} />}
                chevron={false}
                onPress={each === mark ? undefined : () => condition.reopenMark(each)}
                style={styles.mark}
              />
              <Button
                variant="plain"
                iconOnly
                icon="trash-outline"
                label={t('evidence.condition.removeMark', { mark: words.exception(each) })}
                onPress={() => condition.removeMark(each)}
              />
            </Row>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ mark: { flex: 1 } });
