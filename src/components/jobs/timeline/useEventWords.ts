import { groupBy } from '../../../../domain/groupBy';
import type { FieldChange, TimelineEvent } from '../../../../domain/jobs/timeline';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useNames } from '../../../hooks/useNames';
import { useChangeWords } from './useChangeWords';

const NAMES_SHOWN = 4;

/** Words a timeline event: what happened, and a line for each thing that changed. */
export function useEventWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const changeWords = useChangeWords();

  function itemsLine(kind: 'added' | 'removed' | 'changed', items: readonly string[]) {
    const tallies = [...groupBy(items, (name) => name)].map(([name, { length: count }]) =>
      count > 1 ? t('jobs.timeline.several', { name, count }) : name,
    );
    if (tallies.length === 0) return [];
    return t(`jobs.timeline.items.${kind}`, { names: format.list(tallies, NAMES_SHOWN) });
  }

  function assignmentTitle(changes: readonly FieldChange[]) {
    const truck = changes.find(({ field }) => field === 'truckId');
    if (changes.every(({ field }) => field.startsWith('window'))) return t('jobs.timeline.window');
    if (!truck) return t('jobs.timeline.assigned');
    if (typeof truck.to !== 'string') return t('jobs.timeline.unassigned');
    return t('jobs.timeline.assignedTo', { truck: names.truck(truck.to) });
  }

  return (event: TimelineEvent): { title: string; details: string[] } => {
    switch (event.type) {
      case 'edited':
        return { title: t('jobs.timeline.edited'), details: changeWords(event.changes) };
      case 'assigned': {
        // The title already names a first truck.
        const others = event.changes.filter(({ field, from }) => field !== 'truckId' || from);
        return { title: assignmentTitle(event.changes), details: changeWords(others) };
      }
      case 'items_edited':
        return {
          title: t('jobs.timeline.items_edited'),
          details: (['added', 'removed', 'changed'] as const).flatMap((kind) =>
            itemsLine(kind, event[kind]),
          ),
        };
      case 'cancelled':
      case 'delivered':
        return { title: t(`jobs.timeline.${event.type}`), details: [event.reason].filter(Boolean) };
      case 'noted':
        return { title: t('jobs.timeline.noted'), details: [event.text] };
      case 'reviewed':
        return { title: t(`jobs.timeline.reviewed.${event.decision}`), details: [] };
      default:
        return { title: t(`jobs.timeline.${event.type}`), details: [] };
    }
  };
}
