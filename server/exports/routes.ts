import type { Context } from 'hono';
import { z } from 'zod';
import { estimateQuerySchema } from '../../domain/estimates/estimate';
import { jobQuerySchema } from '../../domain/jobs/job';
import { pageQuerySchema, shortTextSchema } from '../../domain/values';
import { wallClock } from '../../domain/zones';
import { audit } from '../audit/audit';
import { readCompany } from '../companies/readCompany';
import { forStaff } from '../http/guards';
import { creates, router, viewOf, type Env } from '../http/router';
import type { View } from '../writes/work';
import { archiveEntries } from './archive';
import { answersFile, attachment } from './attachment';
import { customersCsv, estimatesCsv, jobsCsv } from './listFiles';
import { issueTicket, redeemTicket } from './tickets';
import { zipOf } from './zip';

export const exportRoutes = router();
const adminsFile = { method: 'get', ...forStaff('manageCompany'), responses: answersFile } as const;
const UNPAGED = { cursor: true } as const;

exportRoutes.openapi(
  {
    ...adminsFile,
    path: '/customers/export',
    summary: 'Download customers as CSV',
    request: { query: pageQuerySchema.omit(UNPAGED) },
  },
  (c) => attachment(c, 'customers', 'csv', customersCsv(viewOf(c), c.req.valid('query'))),
);

exportRoutes.openapi(
  {
    ...adminsFile,
    path: '/estimates/export',
    summary: 'Download estimates as CSV',
    request: { query: estimateQuerySchema.omit(UNPAGED) },
  },
  (c) => attachment(c, 'estimates', 'csv', estimatesCsv(viewOf(c), c.req.valid('query'))),
);

exportRoutes.openapi(
  {
    ...adminsFile,
    path: '/jobs/export',
    summary: 'Download jobs as CSV',
    request: { query: jobQuerySchema.omit(UNPAGED) },
  },
  (c) => attachment(c, 'jobs', 'csv', jobsCsv(viewOf(c), c.req.valid('query'))),
);

async function archive(c: Context<Env>, view: View) {
  const { clock, files } = c.get('parts');
  const { date } = wallClock(clock(), (await readCompany(view)).timeZone);
  await audit({ ...view, now: clock().toISOString() }, { type: 'exported' });
  return attachment(c, `ladewell-${date}`, 'zip', zipOf(archiveEntries(view, files)));
}

exportRoutes.openapi(
  { ...adminsFile, path: '/company/export', summary: 'Download everything but ID images as a zip' },
  (c) => archive(c, viewOf(c)),
);

exportRoutes.openapi(
  {
    method: 'post',
    path: '/company/export/ticket',
    summary: 'Get a ticket that downloads the zip once, within a minute',
    ...forStaff('manageCompany'),
    responses: creates(z.object({ ticket: z.string() })),
  },
  async (c) => c.json(await issueTicket(viewOf(c), c.get('parts').clock()), 201),
);

exportRoutes.openapi(
  {
    method: 'get',
    path: '/company/export/download',
    summary: 'Download the zip with a ticket in place of a session',
    request: { query: z.object({ ticket: shortTextSchema }) },
    responses: answersFile,
  },
  async (c) => archive(c, await redeemTicket(c.get('parts'), c.req.valid('query').ticket)),
);
