import { jobFieldsSchema, type JobFields } from '../../../../domain/jobs/edit';
import type { FieldChange } from '../../../../domain/jobs/timeline';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useValueWords } from '../../sync/useValueWords';

const isField = (field: string): field is keyof JobFields => field in jobFieldsSchema.shape;

const WINDOWS = [
  { name: 'window', ends: ['windowStart', 'windowEnd'] },
  { name: 'deliveryWindow', ends: ['deliveryWindowStart', 'deliveryWindowEnd'] },
] as const;

/** "Move date: Thu, May 13 → Fri, May 14", a line for each thing that changed. */
export function useChangeWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const valueWords = useValueWords();

  function line(label: string, { from }: FieldChange, words: (side: 'from' | 'to') => string) {
    const values = { label, from: words('from'), to: words('to') };
    return t(from?.length ? 'jobs.timeline.changed' : 'jobs.timeline.set', values);
  }

  return (changes: readonly FieldChange[]): string[] => {
    const lines = new Map<string, string>();
    for (const change of changes) {
      const { field } = change;
      if (!isField(field)) continue;
      const words = (side: 'from' | 'to') => valueWords(field, change[side]);
      lines.set(field, line(t(`jobs.fields.${field}`), change, words));
    }

    // Both ends of a window read as one change.
    for (const { name, ends } of WINDOWS) {
      const [start, end] = ends.map((each) => changes.find(({ field }) => field === each));
      if (!start || !end) continue;
      const words = (side: 'from' | 'to') =>
        start[side] ? format.window(`${start[side]}`, `${end[side]}`) : valueWords(ends[0], null);
      lines.set(start.field, line(t(`jobs.fields.${name}`), start, words));
      lines.delete(end.field);
    }
    return [...lines.values()];
  };
}
