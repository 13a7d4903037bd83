import { useState } from 'react';
import type { Truck } from '../../../../domain/accounts/truck';
import { useTranslation } from '../../../context/TranslationProvider';
import { useTrucks } from '../../../hooks/useCompany';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Action } from '../../ui/Button';
import { EmptyState } from '../../ui/states/EmptyState';
import { LoadedSection, SectionPage } from '../SectionPage';
import { FleetCard } from './FleetCard';
import { TruckSheet } from './TruckSheet';

export function TrucksSection() {
  const { t } = useTranslation();
  const adding = useDisclosure();
  const [open, setOpen] = useState<Truck | null>(null);
  const title = t('settings.trucks.title');
  const add: Action = { icon: 'add', label: t('settings.trucks.add'), onPress: adding.open };

  return (
    <LoadedSection title={title} record={useTrucks()}>
      {(trucks) => (
        <SectionPage title={title} action={trucks.length > 0 && add}>
          {trucks.length === 0 && (
            <EmptyState
              icon="truck-outline"
              title={t('settings.trucks.empty.title')}
              message={t('settings.trucks.empty.message')}
              action={add}
            />
          )}
          <FleetCard
            icon="truck-outline"
            title={t('settings.trucks.inService')}
            trucks={trucks.filter(({ active }) => active)}
            onOpen={setOpen}
          />
          <FleetCard
            icon="moon-outline"
            title={t('settings.trucks.retired')}
            trucks={trucks.filter(({ active }) => !active)}
            onOpen={setOpen}
          />
          {adding.isOpen && <TruckSheet onClose={adding.close} />}
          {open && <TruckSheet truck={open} onClose={() => setOpen(null)} />}
        </SectionPage>
      )}
    </LoadedSection>
  );
}
