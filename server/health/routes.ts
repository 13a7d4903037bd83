import { answers, router } from '../http/router';
import { checkHealth, healthSchema, type Health } from './checkHealth';

const { 200: answer } = answers(healthSchema);

export function healthRoutes() {
  const routes = router();
  // Anyone may ask, and a check writes a file, so those who ask together share one.
  let check: Promise<Health> | undefined;

  routes.openapi(
    {
      method: 'get',
      path: '/health',
      summary: 'Say whether the server can do its work',
      responses: { 200: answer, 503: { ...answer, description: 'Down' } },
    },
    async (c) => {
      check ??= checkHealth(c.get('parts')).finally(() => (check = undefined));
      const health = await check;
      return health.status === 'down' ? c.json(health, 503) : c.json(health, 200);
    },
  );
  return routes;
}
