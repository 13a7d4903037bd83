import { jobBaselineSchema, jobOrDeltaSchema } from '../../domain/jobs/delta';
import { jobEditSchema } from '../../domain/jobs/edit';
import { jobQuerySchema, jobSchema, jobSummarySchema } from '../../domain/jobs/job';
import { newNoteSchema } from '../../domain/jobs/notes';
import { pageOf, withReasonSchema } from '../../domain/values';
import { sendCompressedJson } from '../http/compressedJson';
import { forStaff } from '../http/guards';
import { answers, byId, jsonBody, router, viewOf } from '../http/router';
import { keyHeader, writesOnce } from '../writes/writesOnce';
import { addNote } from './addNote';
import { closeJob } from './closeJob';
import { editJob } from './editJob';
import { listJobs, readJob, readJobSince } from './readJobs';

export const jobRoutes = router();
const once = writesOnce(readJob);

jobRoutes.openapi(
  {
    method: 'get',
    path: '/jobs',
    summary: 'List or search jobs; crew get only their own',
    ...forStaff(),
    request: { query: jobQuerySchema },
    responses: answers(pageOf(jobSummarySchema)),
  },
  async (c) => c.json(await listJobs(viewOf(c), c.req.valid('query')), 200),
);

jobRoutes.openapi(
  {
    method: 'get',
    path: '/jobs/{id}',
    summary: 'Read a whole job, or what has changed since a copy of it',
    ...forStaff(),
    request: { params: byId, query: jobBaselineSchema },
    responses: answers(jobOrDeltaSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return sendCompressedJson(c, await readJobSince(viewOf(c), id, c.req.valid('query')));
  },
);

jobRoutes.openapi(
  {
    method: 'patch',
    path: '/jobs/{id}',
    summary: "Edit a job's details, items or assignment",
    ...forStaff('editJobs'),
    request: { params: byId, headers: keyHeader, body: jsonBody(jobEditSchema) },
    responses: answers(jobSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return sendCompressedJson(c, await once(c, (work) => editJob(work, id, c.req.valid('json'))));
  },
);

jobRoutes.openapi(
  {
    method: 'post',
    path: '/jobs/{id}/notes',
    summary: "Add a dated note to a job's timeline",
    ...forStaff('editJobs'),
    request: { params: byId, headers: keyHeader, body: jsonBody(newNoteSchema) },
    responses: answers(jobSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return sendCompressedJson(c, await once(c, (work) => addNote(work, id, c.req.valid('json'))));
  },
);

for (const [action, summary] of [
  ['cancel', 'Cancel a job that is not yet picked up'],
  ['deliver', 'Mark a picked-up job delivered'],
] as const) {
  jobRoutes.openapi(
    {
      method: 'post',
      path: `/jobs/{id}/${action}`,
      summary,
      ...forStaff('editJobs'),
      request: { params: byId, headers: keyHeader, body: jsonBody(withReasonSchema) },
      responses: answers(jobSchema),
    },
    async (c) => {
      const { id } = c.req.valid('param');
      return sendCompressedJson(
        c,
        await once(c, (work) => closeJob(work, id, action, c.req.valid('json'))),
      );
    },
  );
}
