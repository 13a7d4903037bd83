import { useTranslation } from 'react-i18next';
import { jobFieldsSchema, type JobFields } from '../../../../domain/jobs/edit';
import type { FieldChange } from '../../../../domain/jobs/timeline';
import { useValueWords } from '../../sync/useValueWords';

const isField = (field: string): field is keyof JobFields => field in jobFieldsSchema.shape;

/** "Move date: Thu, May 13 → Fri, May 14", a line for each changed field. */
export function useChangeWords() {
  const { t } = useTranslation();
  const valueWords = useValueWords();

  return (changes: readonly FieldChange[]): string[] =>
    changes.flatMap(({ field, from, to }) => {
      if (!isField(field)) return [];
      const words = {
        label: t(`jobs.fields.${field}`),
        from: valueWords(field, from),
        to: valueWords(field, to),
      };
      return t(from?.length ? 'jobs.timeline.changed' : 'jobs.timeline.set', words);
    });
}
