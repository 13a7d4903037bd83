import { deviceSessionSchema } from '../../domain/accounts/session';
import { idSchema, pageOf } from '../../domain/values';
import { forStaff } from '../http/guards';
import { answers, answersDone, byId, DONE, router, viewOf, write } from '../http/router';
import { endSession, listSessions } from './manageSessions';

export const sessionRoutes = router();

sessionRoutes.openapi(
  {
    method: 'get',
    path: '/users/{id}/sessions',
    summary: "List one's own signed-in devices or, as an admin, anyone's",
    ...forStaff(),
    request: { params: byId },
    responses: answers(pageOf(deviceSessionSchema)),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    const items = await listSessions(viewOf(c), id, c.get('sessionId'), c.get('parts').clock());
    return c.json({ items, nextCursor: null }, 200);
  },
);

sessionRoutes.openapi(
  {
    method: 'delete',
    path: '/users/{id}/sessions/{sessionId}',
    summary: 'Sign a device out',
    ...forStaff(),
    request: { params: byId.extend({ sessionId: idSchema }) },
    responses: answersDone,
  },
  async (c) => {
    const { id, sessionId } = c.req.valid('param');
    await write(c, (work) => endSession(work, id, sessionId));
    return c.json(DONE, 200);
  },
);
