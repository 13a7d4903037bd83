import { looseEndsSchema } from '../../domain/today/looseEnds';
import { forStaff } from '../http/guards';
import { answers, router, viewOf } from '../http/router';
import { readLooseEnds } from './readLooseEnds';

export const todayRoutes = router();

todayRoutes.openapi(
  {
    method: 'get',
    path: '/loose-ends',
    summary: 'List the jobs and estimates that have been left waiting',
    ...forStaff('readAllJobs'),
    responses: answers(looseEndsSchema),
  },
  async (c) => c.json(await readLooseEnds(viewOf(c), c.get('parts').clock()), 200),
);
