import { changeCompany, changeRates } from '../services/company';
import { changeTeammate, invite } from '../services/team';
import { addTruck, changeTruck } from '../services/trucks';
import { useOnlineCall } from './useOnlineCall';

export const useChangeCompany = () => useOnlineCall(changeCompany, 'company');
export const useChangeRates = () => useOnlineCall(changeRates, 'company');

export const useAddTruck = () => useOnlineCall(addTruck, 'truck');
export const useChangeTruck = () => useOnlineCall(changeTruck, 'truck');

export const useInvite = () => useOnlineCall(invite, 'user');
export const useChangeTeammate = () => useOnlineCall(changeTeammate, 'user');
