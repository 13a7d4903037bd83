import { z } from 'zod';
import { answers, router } from '../http/router';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded', 'down']),
  /** Each is "ok" or says what is wrong. */
  database: z.string(),
  printer: z.string(),
});

const responses = answers(healthSchema);

export const healthRoutes = router();

healthRoutes.openapi(
  {
    method: 'get',
    path: '/health',
    summary: 'Say whether the server can do its work',
    responses: { 200: responses[200], 503: { ...responses[200], description: 'Down' } },
  },
  async (c) => {
    const parts = c.get('parts');
    const printer = parts.printer.trouble() ?? 'ok';
    const database = await parts.database.ping().then(
      () => 'ok',
      () => 'PostgreSQL does not answer.',
    );
    if (database !== 'ok') return c.json({ status: 'down' as const, database, printer }, 503);
    const status = printer === 'ok' ? ('ok' as const) : ('degraded' as const);
    return c.json({ status, database, printer }, 200);
  },
);
