import { changeFeedSchema, changesQuerySchema } from '../../domain/changes';
import { admitStaff, forStaff } from '../http/guards';
import { answers, router, viewOf } from '../http/router';
import type { ChangeWatch } from './ChangeWatch';
import { readChanges } from './readChanges';

export function changeRoutes(watch: ChangeWatch) {
  const routes = router();
  routes.openapi(
    {
      method: 'get',
      path: '/changes',
      summary: 'Wait up to 25 seconds for records to change, and name them',
      ...forStaff(),
      request: { query: changesQuerySchema },
      responses: answers(changeFeedSchema),
    },
    async (c) => {
      const { since } = c.req.valid('query');
      if (since !== undefined) {
        await watch.untilPast(c.get('user').companyId, since, c.req.raw.signal);
        // The session may have ended, or the role changed, during the wait.
        await admitStaff(c);
      }
      return c.json(await readChanges(viewOf(c), since), 200);
    },
  );
  return routes;
}
