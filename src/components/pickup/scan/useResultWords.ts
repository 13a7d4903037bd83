import type { Phase } from '../../../../domain/field/entry';
import { useTranslation } from '../../../context/TranslationProvider';
import type { ScanResult } from '../../../hooks/useScanner';
import { useConditionWords } from '../../evidence/condition/useConditionWords';

interface ResultWords {
  title: string;
  detail?: string;
  /** Where an unloaded item goes. */
  room?: string;
}

export function useResultWords(result: ScanResult, phase: Phase): ResultWords {
  const { t } = useTranslation();
  const conditionWords = useConditionWords();
  if (result.kind === 'otherJob') {
    return {
      title: t('pickup.result.otherJob', { number: result.jobNumber }),
      detail: t(`pickup.${phase}.otherJobHint`),
    };
  }
  if (result.kind === 'unknown') {
    return {
      title: t('pickup.result.unknown'),
      detail: t('pickup.result.unknownCode', { code: result.tag.code }),
    };
  }

  const count = result.items.length;
  const { name = '', room = '', number = 0, condition = null } = result.items[0] ?? {};
  const what = t('pickup.result.items', { count, name });
  const which = count === 1 && t('pickup.itemNumber', { number });
  const line = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');
  const before = conditionWords.lines(count === 1 ? condition : null).join('; ');
  const atPickup = before && t('pickup.result.atPickup', { condition: before });

  switch (result.kind) {
    case 'counted': {
      if (phase === 'delivery') return { room, title: what, detail: line(which, atPickup) };
      const how = t(result.method === 'manual' ? 'pickup.result.byHand' : 'pickup.result.counted');
      return { title: what, detail: line(how, which, room) };
    }
    case 'added': {
      const marking = t('pickup.result.mark', { count, first: number, last: number + count - 1 });
      return {
        title: t('pickup.result.added', { items: what }),
        detail: result.method === 'manual' ? marking : line(which, room),
      };
    }
    case 'repeat':
      return phase === 'delivery'
        ? { room, title: t('pickup.result.repeat'), detail: line(name, which, atPickup) }
        : { title: t('pickup.result.repeat'), detail: line(name, which, room) };
    case 'unexpected':
      return { title: t(`pickup.${phase}.unexpected`), detail: line(name, which, room) };
    case 'undone':
      return { title: t('pickup.result.undone'), detail: line(what, which, room) };
  }
}
