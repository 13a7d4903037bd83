import { comingTripsOf } from '../../../../domain/schedule/release';
import { covers, newTimeOffSchema, type TimeOff } from '../../../../domain/schedule/timeOff';
import { useFormat } from '../../../context/FormatProvider';
import { useToast } from '../../../context/ToastProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import {
  useAddTimeOff,
  useListComingJobs,
  useRemoveTimeOff,
} from '../../../hooks/useDispatchCalls';
import { useServerForm } from '../../../hooks/useServerForm';
import { Columns } from '../../primitives/Columns';
import { Caption } from '../../primitives/Text';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/fields/DateTimeField';
import { FormDateField, useFormField } from '../../ui/fields/FormFields';
import { FormSelect } from '../../ui/fields/FormSelect';
import { GroupLabel } from '../../ui/GroupLabel';
import { ListRow } from '../../ui/ListRow';
import { FormSheet } from '../../ui/overlays/FormSheet';
import { RowGroup } from '../../ui/RowGroup';
import type { BoardProps } from '../cards/cardProps';

export function DaysOffSheet({
  schedule,
  date,
  now,
  words,
  onClose,
}: BoardProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const add = useAddTimeOff();
  const remove = useRemoveTimeOff();
  const listComingJobs = useListComingJobs();
  const { busy, attempt } = useAttempt();
  const coming = schedule.roster.timeOff.filter(({ to }) => to >= now.date);
  const inWords = ({ userId, from, to }: TimeOff) => ({
    name: words.person(userId),
    dates: format.dateRange(from, to),
  });

  const form = useServerForm(newTimeOffSchema, { from: date, to: date }, async (wanted) => {
    const added = await add(wanted);
    const stillOn = comingTripsOf(added.userId, await listComingJobs(added.userId))
      .filter((trip) => covers(added, trip.date))
      .map(({ job }) => `#${job.number}`);
    const detail = t('dispatch.daysOff.stillOn', {
      count: stillOn.length,
      jobs: format.list(stillOn, 5),
    });
    toast.show({
      message: t('dispatch.daysOff.added', inWords(added)),
      ...(stillOn.length > 0 && { tone: 'warning', detail }),
    });
    onClose();
  });

  const firstDayField = useFormField({ control: form.control, name: 'from' });
  /** A range of one day stays one day long. */
  function changeFirstDay(firstDay: string) {
    if (form.form.getValues('to') === firstDayField.value) form.form.setValue('to', firstDay);
    firstDayField.onChange(firstDay);
  }

  return (
    <FormSheet
      icon="person-remove-outline"
      title={t('dispatch.daysOff.title')}
      caption={t('dispatch.daysOff.caption')}
      form={form}
      submitLabel={t('dispatch.daysOff.add')}
      onClose={onClose}
    >
      <FormSelect
        control={form.control}
        name="userId"
        label={t('dispatch.daysOff.person')}
        options={schedule.movers.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Columns>
        <DateField
          value={firstDayField.value}
          error={firstDayField.error}
          label={t('dispatch.daysOff.from')}
          onChange={changeFirstDay}
        />
        <FormDateField control={form.control} name="to" label={t('dispatch.daysOff.to')} />
      </Columns>
      <GroupLabel title={t('dispatch.daysOff.coming')} />
      {coming.length === 0 ? (
        <Caption>{t('dispatch.daysOff.none')}</Caption>
      ) : (
        <RowGroup>
          {coming.map((days) => {
            const { name, dates } = inWords(days);
            return (
              <ListRow
                key={days.id}
                leading={<Avatar name={name} size={36} />}
                title={name}
                caption={dates}
                trailing={
                  <Button
                    iconOnly
                    variant="plain"
                    icon="trash-outline"
                    label={t('dispatch.daysOff.remove', { name, dates })}
                    disabled={busy}
                    onPress={() => attempt(() => remove(days.id))}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
    </FormSheet>
  );
}
