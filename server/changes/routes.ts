import { changeFeedSchema, changesQuerySchema, type ChangeFeed } from '../../domain/changes';
import { sendSerializedJson } from '../http/compressedJson';
import { admitStaff, forStaff } from '../http/guards';
import { answers, router, viewOf } from '../http/router';
import type { ChangeWatch } from './ChangeWatch';
import { feedFor, readNews } from './readChanges';
import { serializeFeed } from './serializeFeed';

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
      const { since, rows: wantsRows = false } = c.req.valid('query');
      const { stores, user } = viewOf(c);
      if (since === undefined) {
        return c.json(feedFor(user, await readNews(stores, user.companyId)), 200);
      }
      const news = await watch.wait({ user, since, wantsRows }, c.req.raw.signal);
      // The session may have ended, or the role changed, during the wait.
      await admitStaff(c);
      return sendSerializedJson<ChangeFeed>(c, serializeFeed(c.get('user'), news));
    },
  );
  return routes;
}
