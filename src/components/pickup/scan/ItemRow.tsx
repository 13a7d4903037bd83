import { stateOfItem } from '../../../../domain/field/lines';
import { absentFacts, withdrawnFacts } from '../../../../domain/field/scanning';
import type { WorkItem } from '../../../../domain/field/work';
import { useConfirm } from '../../../context/DialogProvider';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAbsenceReasons } from '../../../hooks/useAbsenceReasons';
import { Column } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Button, type Action } from '../../ui/Button';
import { CheckRow } from './CheckRow';
import type { ScanTools } from './ErrandSheet';

export function ItemRow({ item, phase, scanner, onErrand }: ScanTools & { item: WorkItem }) {
  const { t } = useTranslation();
  const { translateReason } = useAbsenceReasons();
  const format = useFormat();
  const confirm = useConfirm();
  const { id: itemId, number, scanned, scannedAt, scanMethod, absentReason } = item;
  const title = t('pickup.itemNumber', { number });
  const hasPhoto = item.photoIds.length > 0;
  const unscannedCaption = absentReason
    ? translateReason(absentReason)
    : t('pickup.line.notScanned');
  const standing =
    scannedAt && scanMethod
      ? t(`pickup.line.${scanMethod}`, { time: format.timestamp(scannedAt) })
      : unscannedCaption;

  async function withdraw() {
    const isMeant = await confirm({
      title: t('pickup.line.withdrawQuestion', { name: item.name }),
      confirmLabel: t('common.actions.remove'),
      destructive: true,
    });
    if (isMeant) await scanner.undo([item], withdrawnFacts([item]));
  }

  function setAside(): Action {
    if (absentReason !== null) {
      const onPress = () => void scanner.undo([item], absentFacts([item], phase, null));
      return { icon: 'arrow-undo-outline', label: t('pickup.line.restore', { number }), onPress };
    }
    if (item.addedOnSite && phase === 'pickup') {
      return {
        icon: 'trash-outline',
        label: t('pickup.line.withdraw', { number }),
        onPress: withdraw,
      };
    }
    const onPress = () => onErrand({ kind: 'absent', items: [item] });
    return {
      icon: 'remove-circle-outline',
      label: t(`pickup.${phase}.markItem`, { number }),
      onPress,
    };
  }

  return (
    <CheckRow
      label={title}
      state={stateOfItem(item)}
      onToggle={() => void (scanned ? scanner.undo([item]) : scanner.tick([item]))}
    >
      <Column fill>
        <Text weight="medium">{title}</Text>
        <Caption numberOfLines={1} color={absentReason === null ? 'supporting' : 'warning'}>
          {standing}
        </Caption>
      </Column>
      <Button
        variant="plain"
        iconOnly
        icon={hasPhoto ? 'camera' : 'camera-outline'}
        color={hasPhoto ? 'accent' : undefined}
        label={t('pickup.line.photo', { number })}
        onPress={() => onErrand({ kind: 'photo', itemId })}
      />
      <Button
        variant="plain"
        iconOnly
        icon={item.condition ? 'bandage' : 'bandage-outline'}
        color={item.condition ? 'accent' : undefined}
        label={t('pickup.line.condition', { number })}
        onPress={() => onErrand({ kind: 'condition', itemId })}
      />
      <Button variant="plain" iconOnly {...setAside()} />
    </CheckRow>
  );
}
