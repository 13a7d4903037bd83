import { changeCompany, changeRates } from '../services/company';
import { changeTeammate, invite, listInvitations, withdrawInvitation } from '../services/team';
import { addTruck, changeTruck } from '../services/trucks';
import { valueRead } from '../sync/reads/values';
import { useOnlineCall } from './useOnlineCall';
import { useCachedRead } from './useRead';

export const useChangeCompany = () => useOnlineCall(changeCompany, 'company');
export const useChangeRates = () => useOnlineCall(changeRates, 'company');

export const useAddTruck = () => useOnlineCall(addTruck, 'truck');
export const useChangeTruck = () => useOnlineCall(changeTruck, 'truck');

export const useInvite = () => useOnlineCall(invite, 'user');
export const useChangeTeammate = () => useOnlineCall(changeTeammate, 'user');

const invitationsRead = valueRead('invitations', ['user', 'mail'], listInvitations);
export const useInvitations = () => useCachedRead(invitationsRead).data ?? [];
export const useWithdrawInvitation = () => useOnlineCall(withdrawInvitation, 'mail');
