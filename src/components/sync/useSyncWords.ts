import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatProvider';
import { fieldsIn } from '../../sync/edits/fields';
import { isPatch, kindOf } from '../../sync/edits/kindOf';
import type { Failure } from '../../sync/failure';
import { isEdit, type Title, type Write } from '../../sync/outbox/write';

/** Names unsent work to the person who made it. */
export function useSyncWords() {
  const { t } = useTranslation();
  const format = useFormat();

  return {
    title: ({ name, jobNumber: number }: Title) =>
      number === undefined ? name : t('sync.jobOf', { number, name }),

    what(write: Write, entryCount = isEdit(write) ? 0 : write.entries.length): string {
      if (!isEdit(write)) return t('sync.fieldWork', { count: entryCount });
      const kind = kindOf(write.subject, write.kind);
      const what = t(`sync.edits.${kind.name}`);
      if (!isPatch(kind)) return what;
      const labels = fieldsIn(write.input).map((field) => t(`sync.fields.${field}`).toLowerCase());
      return t('sync.fieldsOf', { what, fields: format.list(labels, 3) });
    },

    why: (failure: Failure): string =>
      failure.code === 'version_conflict' ? t('sync.conflict.short') : format.failure(failure),
  };
}
