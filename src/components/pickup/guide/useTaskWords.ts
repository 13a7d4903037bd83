import type { Advice } from '../../../../domain/field/advice';
import type { Blocker } from '../../../../domain/field/finishRule';
import type { Task } from '../../../../domain/field/guide';
import { assignmentOf } from '../../../../domain/schedule/trips';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useNames } from '../../../hooks/useNames';
import type { GuidedProps } from '../StepProps';
import { useLineList } from './useLineList';

const MAX_NAMED_ITEMS = 5;

/** Puts the guide's tasks into words. */
export function useTaskWords({ job, phase, guide }: GuidedProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const listLines = useLineList();
  const volume = format.cuFt(job.totalCuFt);

  function detail({ kind, items }: Task): string {
    switch (kind) {
      case 'items':
      case 'missingItems':
      case 'noPhoto':
      case 'damageWithoutPhoto':
      case 'highValueWithoutPhoto':
        return listLines(items);
      case 'arrival':
        return t(`pickup.${phase}.arrivalDoes`);
      case 'photos':
        return t(`pickup.${phase}.photosWhy`);
      case 'finish':
        return t(`pickup.${phase}.finishSeals`);
      case 'customerSignature':
        return guide.mustSignAgain
          ? t('pickup.signAgain')
          : t(`pickup.${phase}.customerSigns`, { name: job.customerName });
      case 'idNameDiffers':
        return t('pickup.tasks.idNameDiffers.detail', {
          idName: job.pickup.idName,
          name: job.customerName,
        });
      case 'overEstimate':
        return t('pickup.tasks.overEstimate.detail', {
          volume,
          estimated: format.cuFt(job.quote.totalCuFt),
        });
      case 'overCapacity':
        return t('pickup.tasks.overCapacity.detail', {
          volume,
          truck: names.truck(assignmentOf(job, phase).truckId),
        });
      case 'renumbered': {
        const parts: string[] = items
          .slice(0, MAX_NAMED_ITEMS)
          .map(({ name, number }) => t('pickup.tasks.renumbered.item', { name, number }));
        const otherCount = items.length - parts.length;
        if (otherCount > 0) parts.push(t('common.list.more', { number: otherCount }));
        return t('pickup.tasks.renumbered.detail', { list: parts.join(' · ') });
      }
      default:
        return t(`pickup.tasks.${kind}.detail`);
    }
  }

  return {
    detail,
    problem: ({ kind, items }: Task<Blocker | Advice>) =>
      t(`pickup.tasks.${kind}.problem`, { count: items.length }),
    action: ({ kind }: Task) =>
      kind === 'finish' ? t(`pickup.${phase}.finish`) : t(`pickup.tasks.${kind}.action`),
  };
}
