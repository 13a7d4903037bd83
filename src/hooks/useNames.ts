import { useMemo } from 'react';
import { useTranslation } from '../context/TranslationProvider';
import { useTeam, useTrucks } from './useCompany';

/** Names for the ids of people and trucks that records carry. */
export function useNames() {
  const { t } = useTranslation();
  const team = useTeam().data;
  const trucks = useTrucks().data;
  return useMemo(
    () => ({
      person: (id: string) => team?.find((each) => each.id === id)?.name || t('jobs.card.someone'),
      truck: (id: string | null) =>
        id === null ? t('jobs.card.noTruck') : (trucks?.find((each) => each.id === id)?.name ?? ''),
    }),
    [t, team, trucks],
  );
}
