import type { Invite } from '../../domain/accounts/credentials';
import type { Invitation } from '../../domain/accounts/invitation';
import type { Teammate, TeammateChanges } from '../../domain/accounts/user';
import { call, command, echoOf, getPage, type Api } from './api';

export const listTeam = async (api: Api) => (await getPage<Teammate>(api, '/users')).items;

export const invite = (api: Api, data: Invite) => command(api, 'POST', '/users/invite', data);

export const changeTeammate = (api: Api, id: string, data: TeammateChanges) =>
  call<Teammate>(api, { method: 'PATCH', url: `/users/${id}`, data }, echoOf(id));

export const listInvitations = async (api: Api) =>
  (await getPage<Invitation>(api, '/invitations')).items;

export const withdrawInvitation = (api: Api, id: string) =>
  command(api, 'DELETE', `/invitations/${id}`);
