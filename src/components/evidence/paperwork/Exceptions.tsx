import { handlingOf } from '../../../../domain/field/work';
import type { Job } from '../../../../domain/jobs/job';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAbsenceReasons } from '../../../hooks/useAbsenceReasons';
import { Text } from '../../primitives/Text';
import { ListRow } from '../../ui/ListRow';
import { NumberTag } from '../../ui/NumberTag';
import { RowGroup } from '../../ui/RowGroup';
import { useConditionWords } from '../condition/useConditionWords';
import { LossPill } from '../LossPill';

/** What the receipt will list as missing or newly damaged. */
export function Exceptions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { translateReason } = useAbsenceReasons();
  const words = useConditionWords();
  const rows = job.items.flatMap((item) => {
    const { absentReason, condition } = handlingOf(item, 'delivery');
    const caption = absentReason
      ? translateReason(absentReason)
      : words.lines(condition).join(' · ');
    if (!caption) return [];
    const number = <NumberTag value={String(item.number)} />;
    return (
      <ListRow
        key={item.id}
        title={item.name}
        caption={caption}
        leading={number}
        trailing={<LossPill item={item} />}
      />
    );
  });
  if (rows.length > 0) return <RowGroup>{rows}</RowGroup>;
  return <Text color="supporting">{t('evidence.receipt.noExceptions')}</Text>;
}
