import { StyleSheet } from 'react-native';
import { hasDamage } from '../../../../domain/field/condition';
import type { Phase } from '../../../../domain/field/entry';
import { handlingOf } from '../../../../domain/field/work';
import type { Item } from '../../../../domain/jobs/item';
import { heights, space } from '../../../constants/tokens';
import { useTranslation } from '../../../context/TranslationProvider';
import { Button } from '../../ui/Button';
import { Inset } from '../../ui/Inset';
import { ListRow } from '../../ui/ListRow';
import { NumberTag } from '../../ui/NumberTag';
import { Pill } from '../../ui/Pill';
import { useConditionWords } from '../condition/useConditionWords';

interface ItemRowProps {
  item: Item;
  phase: Phase;
  onCondition: (item: Item) => void;
  onCamera: (item: Item) => void;
}

export function ItemRow({ item, phase, onCondition, onCamera }: ItemRowProps) {
  const { t } = useTranslation();
  const { condition, photoIds } = handlingOf(item, phase);
  const noted = useConditionWords().lines(condition);
  return (
    <Inset row gap={undefined} padding={undefined} style={styles.row}>
      <ListRow
        aria-label={t('evidence.photos.conditionOf', item)}
        title={item.name}
        caption={[item.room, ...noted].filter(Boolean).join(' · ')}
        captionColor={hasDamage(condition) ? 'warning' : 'supporting'}
        leading={<NumberTag value={String(item.number)} />}
        trailing={
          photoIds.length > 0 && (
            <Pill tone="success" icon="image-outline" label={String(photoIds.length)} />
          )
        }
        chevron={false}
        onPress={() => onCondition(item)}
        style={styles.item}
      />
      <Button
        variant="link"
        size="glove"
        iconOnly
        icon="camera-outline"
        label={t('evidence.photos.photograph', item)}
        onPress={() => onCamera(item)}
      />
    </Inset>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
  item: { flex: 1, minHeight: heights.glove },
});
