import { z } from 'zod';
import { auditEntrySchema, auditQuerySchema, type AuditEntry } from '../../domain/accounts/audit';
import { idSchema, pageOf } from '../../domain/values';
import { forStaff } from '../http/guards';
import { pagedBy } from '../http/paging';
import { answers, router, viewOf } from '../http/router';

export const auditRoutes = router();
const newestFirst = pagedBy(z.tuple([idSchema]), ({ id }: AuditEntry): [string] => [id]);

auditRoutes.openapi(
  {
    method: 'get',
    path: '/audit',
    summary: 'List who changed the team or the rates, and who opened an ID',
    ...forStaff('manageCompany'),
    request: { query: auditQuerySchema },
    responses: answers(pageOf(auditEntrySchema)),
  },
  async (c) => {
    const { stores, user } = viewOf(c);
    const { topic, cursor } = c.req.valid('query');
    const page = await newestFirst(cursor, (slice) =>
      stores.audit.list(user.companyId, topic, slice),
    );
    return c.json(page, 200);
  },
);
