import { newHelperSchema, teammateSchema } from '../../domain/accounts/user';
import { forStaff } from '../http/guards';
import { creates, jsonBody, router, write } from '../http/router';
import { addHelper } from './addHelper';

export const helperRoutes = router();

helperRoutes.openapi(
  {
    method: 'post',
    path: '/users/helpers',
    summary: 'Add a helper, who can be put on a crew but never signs in',
    ...forStaff('manageCompany'),
    request: { body: jsonBody(newHelperSchema) },
    responses: creates(teammateSchema),
  },
  async (c) => c.json(await write(c, (work) => addHelper(work, c.req.valid('json').name)), 201),
);
