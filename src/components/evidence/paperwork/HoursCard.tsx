import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { timeWorked, typedHoursSchema } from '../../../../domain/field/hours';
import type { Job } from '../../../../domain/jobs/job';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useDraft } from '../../../hooks/useDraft';
import { useRecordFacts } from '../../../hooks/useRecordFacts';
import { Columns } from '../../primitives/Columns';
import { Column } from '../../primitives/Flex';
import { Text } from '../../primitives/Text';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/fields/FormFields';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';
import { ChargeFigures } from './ChargeFigures';
import { getHoursDraftKey } from './useUnsavedPaperwork';

const hoursSchema = z.object({ hours: typedHoursSchema });
const SPANS = ['loading', 'driving', 'unloading', 'breaks'] as const;

/** The clock suggests the hours, and the lead confirms or corrects them. Both figures are kept. */
export function HoursCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const record = useRecordFacts(job.id, 'delivery');
  // Read once, so that the figure does not move while the lead and the customer look at it.
  const [openedAt] = useState(() => new Date().toISOString());
  const worked = timeWorked(job, openedAt);
  const confirmed = job.delivery.hours;
  const draft = useDraft<string>(getHoursDraftKey(job.id));
  const [restoredHours] = useState(draft.read);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(hoursSchema),
    mode: 'onTouched',
    values: { hours: restoredHours ?? String(confirmed?.actual ?? worked.suggestedHours) },
  });
  const hours = hoursSchema.safeParse(useWatch({ control })).data?.hours;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change') void draft.save(values.hours);
        },
      }),
    [draft, subscribe],
  );
  const confirm = handleSubmit(async ({ hours: actual }) => {
    const isStored = await record({
      type: 'hours_confirmed',
      suggested: worked.suggestedHours,
      actual,
    });
    if (isStored) await draft.clear();
  });

  return (
    <SectionCard icon="time-outline" title={t('evidence.hours.title')}>
      <Columns gap="lg">
        <RowGroup>
          {SPANS.map((span) => (
            <ListRow
              key={span}
              title={t(`evidence.hours.${span}`)}
              trailing={<Text tabular>{format.duration(worked[span])}</Text>}
            />
          ))}
        </RowGroup>
        <Column gap="md">
          <FormTextField
            control={control}
            name="hours"
            label={t('evidence.hours.worked')}
            hint={t('evidence.hours.suggested', { hours: format.hours(worked.suggestedHours) })}
            suffix={t('common.units.hours')}
            inputMode="decimal"
            onSubmitEditing={() => void confirm()}
          />
          {confirmed && confirmed.actual === hours ? (
            <Notice
              tone="success"
              message={t('evidence.hours.confirmed', { hours: format.hours(confirmed.actual) })}
            />
          ) : (
            <Button
              size="glove"
              icon="checkmark"
              label={t('evidence.hours.confirm')}
              onPress={confirm}
            />
          )}
        </Column>
      </Columns>
      <ChargeFigures job={job} hours={hours} />
    </SectionCard>
  );
}
