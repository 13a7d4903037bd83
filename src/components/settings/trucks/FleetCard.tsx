import type { Truck } from '../../../../domain/accounts/truck';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { IconName } from '../../primitives/Icon';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';

interface FleetCardProps {
  icon: IconName;
  title: string;
  trucks: readonly Truck[];
  onOpen(truck: Truck): void;
}

export function FleetCard({ trucks, onOpen, ...heading }: FleetCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  if (trucks.length === 0) return null;

  return (
    <SectionCard {...heading} caption={t('settings.trucks.count', { count: trucks.length })}>
      <RowGroup>
        {trucks.map((truck) => (
          <ListRow
            key={truck.id}
            title={truck.name}
            caption={t('settings.trucks.holds', { volume: format.cuFt(truck.capacityCuFt) })}
            onPress={() => onOpen(truck)}
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
