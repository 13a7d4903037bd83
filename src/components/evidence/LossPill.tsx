import type { Item } from '../../../domain/jobs/item';
import { lossOf } from '../../../domain/paperwork/evidence';
import { useTranslation } from '../../context/TranslationProvider';
import { Pill } from '../ui/Pill';

const LOOKS = {
  missing: { tone: 'danger', icon: 'help-circle-outline' },
  damaged: { tone: 'warning', icon: 'warning-outline' },
} as const;

export function LossPill({ item }: { item: Item }) {
  const { t } = useTranslation();
  const loss = lossOf(item);
  return loss && <Pill {...LOOKS[loss]} label={t(`evidence.losses.${loss}`)} />;
}
