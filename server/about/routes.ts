import { z } from 'zod';
import { serverInfoSchema } from '../../domain/accounts/server';
import { answers, router } from '../http/router';
import { describeServer } from './describeServer';

export const aboutRoutes = router();

aboutRoutes.openapi(
  {
    method: 'get',
    path: '/server',
    summary: 'Say that this is a Ladewell server, and whether sign-up is open',
    responses: answers(serverInfoSchema),
  },
  async (c) => {
    const { options, database } = c.get('parts');
    return c.json(await describeServer(options, database.stores), 200);
  },
);

aboutRoutes.openapi(
  {
    method: 'get',
    path: '/time-zones',
    summary: 'List the time zones, which phones cannot do for themselves',
    responses: answers(z.array(z.string())),
  },
  (c) => c.json(Intl.supportedValuesOf('timeZone'), 200),
);
