import { inviteSchema } from '../../domain/accounts/credentials';
import {
  accountSchema,
  profileSchema,
  teammateChangesSchema,
  teammateSchema,
} from '../../domain/accounts/user';
import { pageOf } from '../../domain/values';
import { forSignedIn, forStaff } from '../http/guards';
import { answers, answersDone, byId, DONE, jsonBody, router, viewOf, write } from '../http/router';
import { changeTeammate } from './changeTeammate';
import { inviteTeammate } from './inviteTeammate';
import { listTeam } from './listTeam';
import { renameSelf } from './renameSelf';

export const userRoutes = router();

userRoutes.openapi(
  {
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    ...forSignedIn,
    responses: answers(accountSchema),
  },
  (c) => c.json(c.get('account'), 200),
);

userRoutes.openapi(
  {
    method: 'patch',
    path: '/me',
    summary: "Change one's own name",
    ...forSignedIn,
    request: { body: jsonBody(profileSchema) },
    responses: answers(accountSchema),
  },
  async (c) =>
    c.json(await renameSelf(c.get('parts'), c.get('account'), c.req.valid('json').name), 200),
);

userRoutes.openapi(
  {
    method: 'get',
    path: '/users',
    summary: 'List the whole team',
    ...forStaff(),
    responses: answers(pageOf(teammateSchema)),
  },
  async (c) => c.json({ items: await listTeam(viewOf(c)), nextCursor: null }, 200),
);

userRoutes.openapi(
  {
    method: 'post',
    path: '/users/invite',
    summary: 'Mail an invitation',
    ...forStaff('manageCompany'),
    request: { body: jsonBody(inviteSchema) },
    responses: answersDone,
  },
  async (c) => {
    await write(c, (work) => inviteTeammate(work, c.req.valid('json')));
    return c.json(DONE, 200);
  },
);

userRoutes.openapi(
  {
    method: 'patch',
    path: '/users/{id}',
    summary: "Change a teammate's name or role, or deactivate them",
    ...forStaff('manageCompany'),
    request: { params: byId, body: jsonBody(teammateChangesSchema) },
    responses: answers(teammateSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await write(c, (work) => changeTeammate(work, id, c.req.valid('json'))), 200);
  },
);
