import { z } from 'zod';
import { periodSchema, REPORT_NAMES, reportsSchema } from '../../domain/reports/report';
import { answersFile, attachment } from '../exports/attachment';
import { forStaff } from '../http/guards';
import { answers, router, viewOf } from '../http/router';
import { readReports } from './readReports';
import { reportFiles } from './reportFiles';

export const reportRoutes = router();

reportRoutes.openapi(
  {
    method: 'get',
    path: '/reports',
    summary: 'Read every report for a period',
    ...forStaff('manageCompany'),
    request: { query: periodSchema },
    responses: answers(reportsSchema),
  },
  async (c) => c.json(await readReports(viewOf(c), c.req.valid('query')), 200),
);

reportRoutes.openapi(
  {
    method: 'get',
    path: '/reports/{name}/export',
    summary: 'Download one report as CSV',
    ...forStaff('manageCompany'),
    request: { params: z.object({ name: z.enum(REPORT_NAMES) }), query: periodSchema },
    responses: answersFile,
  },
  async (c) => {
    const { name } = c.req.valid('param');
    return attachment(c, name, 'csv', await reportFiles[name](viewOf(c), c.req.valid('query')));
  },
);
