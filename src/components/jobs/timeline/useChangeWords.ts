import { useTranslation } from 'react-i18next';
import { jobFieldsSchema, type JobFields } from '../../../../domain/jobs/edit';
import type { FieldChange } from '../../../../domain/jobs/timeline';
import { useFormat } from '../../../context/FormatProvider';
import { useNames } from '../../../hooks/useNames';

type Kind = 'text' | 'date' | 'time' | 'moveType' | 'truck' | 'person';

const KINDS: Record<keyof JobFields, Kind> = {
  origin: 'text',
  dest: 'text',
  originAccess: 'text',
  destAccess: 'text',
  notes: 'text',
  moveType: 'moveType',
  date: 'date',
  windowStart: 'time',
  windowEnd: 'time',
  truckId: 'truck',
  crewIds: 'person',
  leadId: 'person',
  deliveryDate: 'date',
  deliveryWindowStart: 'time',
  deliveryWindowEnd: 'time',
  deliveryTruckId: 'truck',
  deliveryCrewIds: 'person',
  deliveryLeadId: 'person',
};

const isField = (field: string): field is keyof JobFields => field in KINDS;

/** "Move date: Thu, May 13 → Fri, May 14", a line for each changed field. */
export function useChangeWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const words: Record<Kind, (value: string) => string> = {
    ...names,
    text: (value) => value,
    date: format.date,
    time: format.time,
    moveType: (value) => t(`common.moveTypes.${jobFieldsSchema.shape.moveType.parse(value)}`),
  };

  return (changes: readonly FieldChange[]): string[] =>
    changes.flatMap(({ field, ...values }) => {
      if (!isField(field)) return [];
      const [from = '', to = ''] = [values.from, values.to].map((value) =>
        format.list([value ?? []].flat().map((each) => words[KINDS[field]](each))),
      );
      const label = t(`jobs.fields.${field}`);
      if (!to) return t('jobs.timeline.cleared', { label, from });
      return from
        ? t('jobs.timeline.changed', { label, from, to })
        : t('jobs.timeline.set', { label, to });
    });
}
