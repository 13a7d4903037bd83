import { z } from 'zod';
import { ESTIMATE_STATUSES, MOVE_TYPES } from '../../../domain/estimates/estimate';
import { feeSchema } from '../../../domain/estimates/fees';
import { JOB_STATUSES } from '../../../domain/jobs/states';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useNames } from '../../hooks/useNames';
import { useWorkspace } from '../../hooks/useWorkspace';
import { FIELD_TYPES, type FieldName, type FieldType } from '../../sync/edits/fields';

const status = z.enum([...JOB_STATUSES, ...ESTIMATE_STATUSES]);
const choice = z.enum(['true', 'false', 'accept', 'set_aside']);
const ids = z.array(z.string());
/** An estimate's lines, or a job's items. */
const lines = z.array(
  z.object({
    name: z.string(),
    room: z.string(),
    qty: z.number().default(1),
    cuFtEach: z.number().optional(),
    cuFt: z.number().default(0),
  }),
);

/** Words a field's value. Beside `other`, a list shows only the lines that differ. */
export function useValueWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const { views } = useWorkspace();

  const words: Record<FieldType, (value: unknown) => string | string[]> = {
    text: String,
    date: (value) => format.fullDate(String(value)),
    time: (value) => format.time(String(value)),
    number: (value) => format.number(Number(value)),
    money: (value) => format.money(Number(value)),
    percent: (value) => format.percent(Number(value)),
    status: (value) => t(`common.status.${status.parse(value)}`),
    moveType: (value) => t(`common.moveTypes.${z.enum(MOVE_TYPES).parse(value)}`),
    choice: (value) => t(`sync.choices.${choice.parse(String(value))}`),
    customer: (id) => views.record.customer(String(id))?.name ?? t('sync.fields.customerId'),
    truck: (id) => names.truck(String(id)),
    person: (id) => names.person(String(id)),
    crew: (value) => format.list(ids.parse(value).map(names.person)),
    itemIds: (value) => t('sync.values.items', { count: ids.parse(value).length }),
    fees: (value) =>
      z
        .array(feeSchema)
        .parse(value)
        .map(({ name, amount }) => t('sync.values.fee', { name, amount: format.money(amount) })),
    lines: (value) =>
      lines.parse(value).map(({ cuFt, cuFtEach = cuFt, ...line }) =>
        t(line.room ? 'sync.values.lineInRoom' : 'sync.values.line', {
          ...line,
          size: format.cuFt(cuFtEach),
        }),
      ),
  };

  return (field: FieldName, value: unknown, other?: unknown): string => {
    const word = (each: unknown) =>
      (each ?? null) === null ? '' : words[FIELD_TYPES[field]](each);
    const own = word(value);
    if (typeof own === 'string') return own || t('sync.values.none');
    const shared = new Set([word(other)].flat());
    const differing = own.filter((line) => !shared.has(line));
    const count = own.length - differing.length;
    if (count > 0) differing.push(t('sync.values.sameLines', { count }));
    return differing.join('\n') || t('sync.values.none');
  };
}
