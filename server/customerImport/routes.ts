import type { Context } from 'hono';
import { z } from 'zod';
import {
  importOptionsSchema,
  importPreviewSchema,
  importProgressSchema,
  importReportSchema,
  type ImportOptions,
  type ImportProgress,
} from '../../domain/customerImport/report';
import { LIMITS } from '../../domain/limits';
import { forStaff } from '../http/guards';
import { answers, refusalOf, router, viewOf, write } from '../http/router';
import { uploadBody, withUpload } from '../http/upload';
import { importCustomers } from './importCustomers';
import { previewImport } from './previewImport';
import { readTable } from './readTable';
import { sortRows } from './sortRows';

const withFile = <Result>(
  c: Context,
  handle: (path: string, options: ImportOptions) => Promise<Result>,
) =>
  withUpload(c.req.raw, LIMITS.importBytes, ({ path, fields }) => {
    const { data: options, error } = importOptionsSchema.safeParse(fields);
    if (error) throw refusalOf(error);
    return handle(path, options);
  });

export function customerImportRoutes() {
  const routes = router();
  const progressByUser = new Map<string, ImportProgress>();
  const body = uploadBody(importOptionsSchema);

  routes.openapi(
    {
      method: 'post',
      path: '/customers/import',
      summary: 'Import customers from a CSV or xlsx file; sending it again adds nothing',
      ...forStaff('editCustomers'),
      request: { query: z.object({ dryRun: z.stringbool().optional() }), body },
      responses: answers(importReportSchema),
    },
    async (c) => {
      const { id } = c.get('user');
      const table = await withFile(c, readTable);
      const { customers, duplicates, problems } = c.req.valid('query').dryRun
        ? await sortRows(viewOf(c), table)
        : await write(c, (work) =>
            importCustomers(work, table, (progress) => progressByUser.set(id, progress)),
          ).finally(() => progressByUser.delete(id));
      return c.json({ customers, duplicates, problems }, 200);
    },
  );

  routes.openapi(
    {
      method: 'post',
      path: '/customers/import/preview',
      summary: 'See how a file would be read, column by column',
      ...forStaff('editCustomers'),
      request: { body },
      responses: answers(importPreviewSchema),
    },
    async (c) =>
      c.json(await withFile(c, (path, options) => previewImport(viewOf(c), path, options)), 200),
  );

  routes.openapi(
    {
      method: 'get',
      path: '/customers/import/progress',
      summary: "How far the caller's import has come; zeros if none is being saved",
      ...forStaff('editCustomers'),
      responses: answers(importProgressSchema),
    },
    (c) => c.json(progressByUser.get(c.get('user').id) ?? { saved: 0, total: 0 }, 200),
  );

  return routes;
}
