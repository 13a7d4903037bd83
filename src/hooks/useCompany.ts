import { companyRead, teamRead, trucksRead } from '../sync/reads/values';
import { useRead } from './useRead';

export const useCompany = () => useRead(companyRead, ({ views }) => views.shared.company);
export const useTeam = () => useRead(teamRead, ({ views }) => views.shared.team);
export const useTrucks = () => useRead(trucksRead, ({ views }) => views.shared.trucks);
