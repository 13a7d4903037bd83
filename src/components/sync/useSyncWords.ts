import { jobFieldsSchema, type JobFields } from '../../../domain/jobs/edit';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { fieldsIn, type FieldName } from '../../sync/edits/fields';
import { isPatch, kindOf } from '../../sync/edits/kindOf';
import type { Failure } from '../../sync/failure';
import { isEdit, type QueuedEdit, type Title, type Write } from '../../sync/outbox/write';

const isJobField = (field: string): field is keyof JobFields => field in jobFieldsSchema.shape;

/** Names unsent work to the person who made it. */
export function useSyncWords() {
  const { t } = useTranslation();
  const format = useFormat();

  function label({ subject }: QueuedEdit, field: FieldName): string {
    if (subject === 'customer' && field === 'notes') return t('customers.form.notes');
    return isJobField(field) ? t(`jobs.fields.${field}`) : t(`sync.fields.${field}`);
  }

  return {
    label,

    title: ({ name, jobNumber: number }: Title) =>
      number === undefined ? name : t('sync.jobOf', { number, name }),

    what(write: Write, entryCount = isEdit(write) ? 0 : write.entries.length): string {
      if (!isEdit(write)) return t('sync.fieldWork', { count: entryCount });
      const kind = kindOf(write.subject, write.kind);
      const what = t(`sync.edits.${kind.name}`);
      if (!isPatch(kind)) return what;
      const labels = fieldsIn(write.input).map((field) => label(write, field).toLowerCase());
      return t('sync.fieldsOf', { what, fields: format.list(labels, 3) });
    },

    why: (failure: Failure): string =>
      failure.code === 'version_conflict' ? t('sync.conflict.short') : format.failure(failure),
  };
}
