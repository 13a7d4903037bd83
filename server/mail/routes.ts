import { z } from 'zod';
import { mailStateSchema } from '../../domain/mail';
import { filter, idSchema, pageOf } from '../../domain/values';
import { forStaff } from '../http/guards';
import { answers, router, viewOf } from '../http/router';
import { listMail } from './listMail';

export const mailRoutes = router();

mailRoutes.openapi(
  {
    method: 'get',
    path: '/mails',
    summary: 'Say how the mail about a record stands, or list all that has not got through',
    ...forStaff(),
    request: { query: z.object({ aboutId: filter(idSchema) }) },
    responses: answers(pageOf(mailStateSchema)),
  },
  async (c) => {
    const items = await listMail(viewOf(c), c.req.valid('query').aboutId, c.get('parts').clock());
    return c.json({ items, nextCursor: null }, 200);
  },
);
