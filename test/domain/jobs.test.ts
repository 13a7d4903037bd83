import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyEdit } from '../../domain/jobs/applyEdit';
import { customRangeSchema, presetRange } from '../../domain/jobs/dateRanges';
import { isEditable } from '../../domain/jobs/edit';
import { detailsFormSchema, detailsFormValues } from '../../domain/jobs/forms';
import { itemIdFrom, readLabel } from '../../domain/jobs/labels';
import { JOB_STATUSES, jobAllows, laterStatus } from '../../domain/jobs/states';
import { can, canOpenMedia, canReadJob, canWorkJob, ROLES } from '../../domain/permissions';
import { problem } from '../../domain/problems';
import { plainJob } from '../support/plainJob';

const statusesWhere = (holds) => JOB_STATUSES.filter(holds).join(' ');
const rolesWhere = (holds) => ROLES.filter((role) => holds({ id: 'me', role })).join(' ');

describe('states', () => {
  test('what each status still allows', () => {
    const allowing = (action) => statusesWhere((status) => jobAllows(status, action));
    const editing = (field) => statusesWhere((status) => isEditable(status, field));
    expect(allowing('cancel')).toBe('booked assigned in_progress');
    expect(allowing('runPickup')).toBe('assigned in_progress');
    expect(allowing('deliver')).toBe('picked_up');
    expect(editing('date')).toBe('booked assigned');
    expect(editing('origin')).toBe('booked assigned in_progress');
    expect(editing('putItems')).toBe('booked assigned in_progress');
    expect(editing('destAccess')).toBe(JOB_STATUSES.join(' '));
  });

  test('field work never moves a status backwards, or out of cancelled', () => {
    expect(laterStatus('assigned', 'in_progress')).toBe('in_progress');
    expect(laterStatus('delivered', 'picked_up')).toBe('delivered');
    expect(statusesWhere((status) => laterStatus('cancelled', status) !== 'cancelled')).toBe('');
  });
});

describe('edits', () => {
  const fields = fc.record(
    {
      origin: fc.constantFrom('1 Elm St', '2 Oak St'),
      date: fc.constantFrom('2031-05-13', '2031-06-01'),
      notes: fc.constantFrom('', 'Gate code 4411'),
      truckId: fc.constantFrom(null, 't1', 't2'),
      crewIds: fc.array(fc.constantFrom('p1', 'p2', 'p3'), { maxLength: 3 }),
      leadId: fc.constantFrom(null, 'p1', 'p2'),
    },
    { requiredKeys: [] },
  );

  test('after any edits the status fits the assignment, and the timeline replays to the job', () => {
    fc.assert(
      fc.property(fc.array(fields), (edits) => {
        let job = plainJob();
        const replayed = { ...job };
        for (const edit of edits) {
          const result = applyEdit(job, edit);
          for (const { field, from, to } of result.happenings.flatMap(({ changes }) => changes)) {
            expect(from).toEqual(replayed[field]);
            replayed[field] = to;
          }
          expect(result.job.scopeVersion > job.scopeVersion).toBe(result.job.origin !== job.origin);
          job = result.job;
          expect(job.status).toBe(job.truckId && job.crewIds.length > 0 ? 'assigned' : 'booked');
          expect(job.crewIds.length > 0 ? job.crewIds : [null]).toContain(job.leadId);
        }
        const { status, scopeVersion } = job;
        expect(job).toEqual({ ...replayed, status, scopeVersion, version: 1 + edits.length });
      }),
    );
  });

  test('through any changes to the inventory, a label keeps its item and its number', () => {
    const step = fc.tuple(fc.constantFrom('add', 'rename', 'remove'), fc.nat());
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        let job = plainJob();
        const printed = new Map();
        for (const [action, pick] of steps) {
          for (const { id, label, number } of job.items) printed.set(id, { label, number });
          const chosen = action !== 'add' && job.items[pick % job.items.length];
          const id = chosen ? chosen.id : itemIdFrom(randomUUID());
          const putItems = [{ id, name: `Thing ${pick}`, room: '', cuFt: 3 }];
          job = applyEdit(job, action === 'remove' ? { removeItemIds: [id] } : { putItems }).job;

          const all = [...job.items, ...job.removedItems];
          expect(job.items.some((item) => item.id === id)).toBe(action !== 'remove');
          expect(new Set(all.map(({ number }) => number)).size).toBe(all.length);
          for (const item of all) {
            expect(item).toMatchObject(printed.get(item.id) ?? {});
            expect(readLabel(item.label)).toEqual({ jobNumber: job.number, itemId: item.id });
          }
        }
      }),
    );
  });

  test('the form takes a whole window or none', () => {
    const job = plainJob();
    const check = (windowStart, windowEnd) =>
      detailsFormSchema(job).safeParse({ ...detailsFormValues(job), windowStart, windowEnd });
    expect(check('', '').data).toMatchObject({ windowStart: null, windowEnd: null });
    expect(check('08:00', '').error.issues).toMatchObject([
      { path: ['windowEnd'], message: problem('windowIncomplete') },
    ]);
    expect(check('10:00', '09:00').error.issues).toMatchObject([
      { path: ['windowEnd'], message: problem('windowOrder') },
    ]);
  });
});

test('who may do what', () => {
  const granted = (permission) => rolesWhere((person) => can(person, permission));
  expect(granted('editJobs')).toBe('admin sales service dispatch');
  expect(granted('assignJobs')).toBe('admin dispatch');
  expect(granted('settleReview')).toBe('admin service dispatch');

  const [own, other] = [['me'], ['you']].map((crewIds) => plainJob({ crewIds }));
  expect(rolesWhere((person) => canReadJob(person, other))).toBe('admin sales service dispatch');
  expect(rolesWhere((person) => canReadJob(person, own))).toBe(ROLES.join(' '));
  expect(rolesWhere((person) => canWorkJob(person, other))).toBe('');
  expect(rolesWhere((person) => canWorkJob(person, own))).toBe('admin crew');
  expect(rolesWhere((person) => canOpenMedia(person, other))).toBe('admin service');
  expect(rolesWhere((person) => canOpenMedia(person, own))).toBe('admin service crew');
});

test('date ranges cross the end of a year, and two dates count in either order', () => {
  expect(presetRange('next7', '2030-12-28')).toEqual({ from: '2030-12-28', to: '2031-01-03' });
  expect(presetRange('past', '2031-01-01')).toEqual({ to: '2030-12-31' });
  expect(customRangeSchema.parse({ from: '2031-05-15', to: '2031-05-13' })).toEqual({
    from: '2031-05-13',
    to: '2031-05-15',
  });
});
