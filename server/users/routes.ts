import {
  accountSchema,
  profileChangesSchema,
  teammateChangesSchema,
  teammateSchema,
} from '../../domain/accounts/user';
import { pageOf } from '../../domain/values';
import { found } from '../errors';
import { forSignedIn, forStaff } from '../http/guards';
import { answers, byId, jsonBody, router, viewOf, write } from '../http/router';
import { changeProfile } from './changeProfile';
import { changeTeammate } from './changeTeammate';
import { listTeam } from './listTeam';

export const userRoutes = router();

userRoutes.openapi(
  {
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    ...forSignedIn,
    responses: answers(accountSchema),
  },
  async (c) => {
    // Read afresh: a device asks the moment that any process has told it of a change.
    const login = await c.get('parts').database.stores.users.findLogin(c.get('account').email);
    return c.json(found(login, 'user').account, 200);
  },
);

userRoutes.openapi(
  {
    method: 'patch',
    path: '/me',
    summary: "Change one's own name or language",
    ...forSignedIn,
    request: { body: jsonBody(profileChangesSchema) },
    responses: answers(accountSchema),
  },
  async (c) =>
    c.json(await changeProfile(c.get('parts'), c.get('account'), c.req.valid('json')), 200),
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
