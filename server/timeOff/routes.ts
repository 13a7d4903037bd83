import { z } from 'zod';
import { newTimeOffSchema, timeOffSchema } from '../../domain/schedule/timeOff';
import { dateSchema, pageOf } from '../../domain/values';
import { forStaff } from '../http/guards';
import {
  answers,
  answersDone,
  byId,
  creates,
  DONE,
  jsonBody,
  router,
  viewOf,
  write,
} from '../http/router';
import { addTimeOff } from './addTimeOff';
import { removeTimeOff } from './removeTimeOff';

export const timeOffRoutes = router();

timeOffRoutes.openapi(
  {
    method: 'get',
    path: '/time-off',
    summary: "List everyone's days off from a date on",
    ...forStaff('assignJobs'),
    request: { query: z.object({ from: dateSchema }) },
    responses: answers(pageOf(timeOffSchema)),
  },
  async (c) => {
    const { stores, user } = viewOf(c);
    const items = await stores.timeOff.list(user.companyId, c.req.valid('query').from);
    return c.json({ items, nextCursor: null }, 200);
  },
);

timeOffRoutes.openapi(
  {
    method: 'post',
    path: '/time-off',
    summary: 'Give someone days off',
    ...forStaff('assignJobs'),
    request: { body: jsonBody(newTimeOffSchema) },
    responses: creates(timeOffSchema),
  },
  async (c) => c.json(await write(c, (work) => addTimeOff(work, c.req.valid('json'))), 201),
);

timeOffRoutes.openapi(
  {
    method: 'delete',
    path: '/time-off/{id}',
    summary: 'Take days off back',
    ...forStaff('assignJobs'),
    request: { params: byId },
    responses: answersDone,
  },
  async (c) => {
    await write(c, (work) => removeTimeOff(work, c.req.valid('param').id));
    return c.json(DONE, 200);
  },
);
