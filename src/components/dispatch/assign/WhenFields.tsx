import { toMinutes } from '../../../../domain/calendar';
import { isToCome, type Assignment, type Trip } from '../../../../domain/schedule/trips';
import { windowFrom } from '../../../../domain/schedule/workingDay';
import { dateSchema } from '../../../../domain/values';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Columns } from '../../primitives/Columns';
import { DateField, TimeField } from '../../ui/fields/DateTimeField';

interface WhenFieldsProps {
  trip: Trip;
  /** By the job's field. */
  problems: Record<string, string>;
  onChange: (changes: Partial<Assignment>) => void;
}

export function WhenFields({ trip, problems, onChange }: WhenFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [dateError, startError, endError] = (
    trip.phase === 'pickup'
      ? [undefined, undefined, problems.windowEnd]
      : [problems.deliveryDate, problems.deliveryWindowStart, problems.deliveryWindowEnd]
  ).map((problem) => problem && format.problem(problem));

  return (
    <Columns>
      <DateField
        label={t('dispatch.assign.date')}
        value={trip.date}
        error={dateError}
        disabled={!isToCome(trip)}
        onChange={(date) => dateSchema.safeParse(date).success && onChange({ date })}
      />
      <Columns stacked={false}>
        <TimeField
          label={t('dispatch.assign.windowStart')}
          value={trip.windowStart ?? ''}
          error={startError}
          onChange={(time) =>
            onChange(time ? windowFrom(toMinutes(time), trip) : { windowStart: null })
          }
        />
        <TimeField
          label={t('dispatch.assign.windowEnd')}
          value={trip.windowEnd ?? ''}
          error={endError}
          onChange={(time) => onChange({ windowEnd: time || null })}
        />
      </Columns>
    </Columns>
  );
}
