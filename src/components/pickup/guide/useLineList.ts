import { linesOf } from '../../../../domain/field/lines';
import type { WorkItem } from '../../../../domain/field/work';
import { useTranslation } from '../../../context/TranslationProvider';

const LINES_NAMED = 3;

/** "Sofa, 3 seat · 4 × Dish box · 12 more". Dots part them, since names have commas of their own. */
export function useLineList() {
  const { t } = useTranslation();
  return (all: readonly WorkItem[]): string => {
    const named = linesOf(all).slice(0, LINES_NAMED);
    const parts: string[] = named.map(({ name, items }) =>
      t('pickup.result.items', { count: items.length, name }),
    );
    const others = named.reduce((rest, line) => rest - line.items.length, all.length);
    if (others > 0) parts.push(t('common.list.more', { number: others }));
    return parts.join(' · ');
  };
}
