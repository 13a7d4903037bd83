import { StyleSheet } from 'react-native';
import { hasDamage } from '../../../../domain/field/condition';
import type { Item } from '../../../../domain/jobs/item';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAbsenceReasons } from '../../../hooks/useAbsenceReasons';
import { Caption } from '../../primitives/Text';
import { ListRow } from '../../ui/ListRow';
import { StateDisc } from '../../ui/StateDisc';

export function InventoryRow({ item, onPress }: { item: Item; onPress?: () => void }) {
  const { t } = useTranslation();
  const { translateReason } = useAbsenceReasons();
  const format = useFormat();
  const { notPickedUpReason, delivery, condition } = item;
  const troubles = [
    notPickedUpReason && t('jobs.item.leftBehind', { reason: translateReason(notPickedUpReason) }),
    delivery?.absentReason &&
      t('jobs.item.missing', { reason: translateReason(delivery.absentReason) }),
    delivery && hasDamage(delivery.condition) && t('jobs.item.newDamage'),
  ].filter(Boolean);
  const facts = [
    t('jobs.item.number', { number: item.number }),
    item.scanned && t(delivery?.scanned ? 'jobs.item.unloaded' : 'jobs.item.loaded'),
    item.addedOnSite && t('jobs.item.addedOnSite'),
    hasDamage(condition) && t('jobs.item.oldDamage'),
    condition?.highValue && t('jobs.item.highValue'),
  ].filter(Boolean);
  const isTroubled = troubles.length > 0;

  return (
    <ListRow
      title={item.name}
      caption={[...facts, ...troubles].join(' · ')}
      captionColor={isTroubled ? 'danger' : 'supporting'}
      trailing={
        <>
          <Caption tabular>{format.cuFt(item.cuFt)}</Caption>
          {(isTroubled || item.scanned) && (
            <StateDisc state={isTroubled ? 'blocked' : 'done'} size={28} />
          )}
        </>
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
