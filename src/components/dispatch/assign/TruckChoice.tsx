import { memo } from 'react';
import { isConflict, type Schedule } from '../../../../domain/schedule/Schedule';
import type { Assignment, Trip } from '../../../../domain/schedule/trips';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { Column } from '../../primitives/Flex';
import { Radio, type ToggleProps } from '../../ui/fields/ChoiceRow';
import { GroupLabel } from '../../ui/GroupLabel';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { useTripWords } from '../useTripWords';

export interface TripChoiceProps {
  schedule: Schedule;
  trip: Trip;
  onChange: (changes: Partial<Assignment>) => void;
}

export function TruckChoice({ schedule, trip, onChange }: TripChoiceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useTripWords();
  const trucks = schedule.roster.trucks.filter(({ id, active }) => active || id === trip.truckId);
  const selectTruck = useStableCallback((truckId: string) => onChange({ truckId }));

  return (
    <Column gap="sm">
      <GroupLabel title={t('dispatch.assign.truck')} />
      {trucks.length === 0 ? (
        <Notice tone="neutral" message={t('dispatch.board.noTrucks')} />
      ) : (
        <RowGroup role="radiogroup" aria-label={t('dispatch.assign.truck')}>
          {trucks.map(({ id, name, capacityCuFt }) => {
            const warning = schedule.warningAbout(id, { ...trip, truckId: id, crewIds: [] });
            const free = t('dispatch.assign.truckFree', { capacity: format.cuFt(capacityCuFt) });
            return (
              <TruckRadio
                key={id}
                truckId={id}
                icon="truck-outline"
                label={name}
                caption={warning ? words.warning(warning).detail : free}
                captionColor={warning && (isConflict(warning) ? 'danger' : 'warning')}
                value={id === trip.truckId}
                onSelect={selectTruck}
              />
            );
          })}
        </RowGroup>
      )}
    </Column>
  );
}

interface TruckRadioProps extends Omit<ToggleProps, 'onChange'> {
  truckId: string;
  onSelect: (truckId: string) => void;
}

const TruckRadio = memo(function TruckRadio({ truckId, onSelect, ...props }: TruckRadioProps) {
  return <Radio {...props} onChange={() => onSelect(truckId)} />;
});
