import { groupBy } from '../../../domain/groupBy';
import type { Conflict } from '../../../domain/schedule/conflicts';
import { useFormat } from '../../context/FormatProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useNames } from '../../hooks/useNames';
import { Notice } from '../ui/Notice';

/** "Luis Ortega is also on job #1043, 8:00 AM – 12:00 PM.", a sentence for each other job. */
export function useClashWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const nameOf = ({ kind, id }: Conflict) => names[kind === 'crew' ? 'person' : 'truck'](id);

  return (conflicts: readonly Conflict[]): string[] =>
    [...groupBy(conflicts, ({ jobId, from }) => jobId + from).values()].map((clashes) => {
      const [{ jobNumber, from, until }] = clashes;
      return t('jobs.crew.clash', {
        count: clashes.length,
        names: format.list(clashes.map(nameOf)),
        number: jobNumber,
        times: format.window(from, until),
      });
    });
}

export function ClashNotice({ conflicts }: { conflicts: readonly Conflict[] }) {
  const { t } = useTranslation();
  const message = useClashWords()(conflicts).join(' ');
  if (!message) return null;
  return (
    <Notice
      tone="danger"
      icon="warning-outline"
      title={t('jobs.card.conflict')}
      message={message}
    />
  );
}
