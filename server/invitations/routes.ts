import { inviteSchema } from '../../domain/accounts/credentials';
import { invitationSchema } from '../../domain/accounts/invitation';
import { pageOf } from '../../domain/values';
import { forStaff } from '../http/guards';
import { answers, answersDone, byId, DONE, jsonBody, router, viewOf, write } from '../http/router';
import { throttle } from '../throttle/throttle';
import { inviteTeammate } from './inviteTeammate';
import { listInvitations } from './listInvitations';
import { withdrawInvitation } from './withdrawInvitation';

export const invitationRoutes = router();

invitationRoutes.openapi(
  {
    method: 'post',
    path: '/users/invite',
    summary: 'Mail an invitation, or mail it again with a new code',
    ...forStaff('manageCompany'),
    request: { body: jsonBody(inviteSchema) },
    responses: answersDone,
  },
  async (c) => {
    const invite = c.req.valid('json');
    const { companyId } = c.get('user');
    await throttle(c.get('parts').database, 'invitation', { companyId, email: invite.email });
    await write(c, (work) => inviteTeammate(work, invite));
    return c.json(DONE, 200);
  },
);

invitationRoutes.openapi(
  {
    method: 'get',
    path: '/invitations',
    summary: 'List the invitations that have not been accepted',
    ...forStaff('manageCompany'),
    responses: answers(pageOf(invitationSchema)),
  },
  async (c) => {
    const items = await listInvitations(viewOf(c), c.get('parts').clock());
    return c.json({ items, nextCursor: null }, 200);
  },
);

invitationRoutes.openapi(
  {
    method: 'delete',
    path: '/invitations/{id}',
    summary: 'Withdraw an invitation',
    ...forStaff('manageCompany'),
    request: { params: byId },
    responses: answersDone,
  },
  async (c) => {
    await write(c, (work) => withdrawInvitation(work, c.req.valid('param').id));
    return c.json(DONE, 200);
  },
);
