import { useTranslation } from 'react-i18next';
import { workOf } from '../../../../domain/field/work';
import type { Job } from '../../../../domain/jobs/job';
import { Text } from '../../primitives/Text';
import { ListRow } from '../../ui/ListRow';
import { NumberTag } from '../../ui/NumberTag';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { useConditionWords } from '../condition/useConditionWords';

/** What the receipt will list as missing or newly damaged. */
export function Exceptions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const words = useConditionWords();
  const items = workOf(job, 'delivery').items.filter((item) => item.absentReason ?? item.condition);
  if (items.length === 0)
    return <Text color="supporting">{t('evidence.receipt.noExceptions')}</Text>;
  return (
    <RowGroup>
      {items.map(({ id, number, name, absentReason, condition }) => (
        <ListRow
          key={id}
          title={name}
          caption={absentReason ?? words.lines(condition).join(' · ')}
          leading={<NumberTag value={String(number)} />}
          trailing={
            absentReason ? (
              <Pill
                tone="danger"
                icon="help-circle-outline"
                label={t('evidence.receipt.missing')}
              />
            ) : (
              <Pill
                tone="warning"
                icon="warning-outline"
                label={t('evidence.condition.damage.delivery')}
              />
            )
          }
        />
      ))}
    </RowGroup>
  );
}
