import { OpenAPIHono } from '@hono/zod-openapi';
import { aboutRoutes } from './about/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { ChangeWatch } from './changes/ChangeWatch';
import { changeRoutes } from './changes/routes';
import { companyRoutes } from './companies/routes';
import { cubeSheetRoutes } from './cubeSheet/routes';
import { customerImportRoutes } from './customerImport/routes';
import { customerRoutes } from './customers/routes';
import { documentRoutes } from './documents/routes';
import { entryRoutes } from './entries/routes';
import { notFound } from './errors';
import { estimateRoutes } from './estimates/routes';
import { exportRoutes } from './exports/routes';
import { healthRoutes } from './health/routes';
import { answerError } from './http/answerError';
import { API_HEADERS } from './http/apiHeaders';
import { jsonLimit } from './http/jsonLimit';
import type { Listener } from './http/listen';
import type { Env } from './http/router';
import { invitationRoutes } from './invitations/routes';
import { jobRoutes } from './jobs/routes';
import { mailRoutes } from './mail/routes';
import { mediaRoutes } from './media/routes';
import type { Parts } from './parts';
import { reportRoutes } from './reports/routes';
import { scheduleRoutes } from './schedule/routes';
import { sessionRoutes } from './sessions/routes';
import { taskHandlers } from './tasks/handlers';
import { timeOffRoutes } from './timeOff/routes';
import { todayRoutes } from './today/routes';
import { truckRoutes } from './trucks/routes';
import { helperRoutes } from './users/helperRoutes';
import { userRoutes } from './users/routes';

export interface Server {
  app: OpenAPIHono<Env>;
  /** Lets requests and tasks under way finish, then releases the parts. */
  stop(listener: Listener): Promise<void>;
}

export async function createServer(parts: Parts): Promise<Server> {
  const watch = new ChangeWatch(parts.database);
  const app = new OpenAPIHono<Env>();

  app.use((c, next) => {
    c.set('parts', parts);
    for (const [name, value] of API_HEADERS) c.header(name, value);
    return next();
  });
  app.on(['POST', 'PATCH', 'PUT'], '*', jsonLimit);
  app.onError(answerError);
  app.notFound((c) => answerError(notFound('route'), c));

  for (const routes of [
    // First, or the lists' own routes would take "export" for an id.
    exportRoutes,
    aboutRoutes,
    auditRoutes,
    authRoutes,
    changeRoutes(watch),
    companyRoutes,
    cubeSheetRoutes,
    customerImportRoutes(),
    customerRoutes,
    documentRoutes,
    entryRoutes,
    estimateRoutes,
    healthRoutes(),
    helperRoutes,
    invitationRoutes,
    jobRoutes,
    mailRoutes,
    mediaRoutes,
    reportRoutes,
    scheduleRoutes,
    sessionRoutes,
    timeOffRoutes,
    todayRoutes,
    truckRoutes,
    userRoutes,
  ]) {
    app.route('/', routes);
  }

  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Ladewell', version: '1' } });

  await parts.tasks.start(taskHandlers(parts));
  return {
    app,
    async stop(listener) {
      watch.close();
      await Promise.all([listener.close(), parts.tasks.stop()]);
      await Promise.all([parts.printer.close(), parts.database.close()]);
    },
  };
}
