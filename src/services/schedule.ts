import { z } from 'zod';
import type { Teammate } from '../../domain/accounts/user';
import type { JobSummary } from '../../domain/jobs/job';
import type { ScheduleQuery } from '../../domain/schedule/query';
import { timeOffSchema, type NewTimeOff, type TimeOff } from '../../domain/schedule/timeOff';
import { call, command, getPage, type Api } from './api';

export const getSchedule = (api: Api, range: ScheduleQuery) =>
  getPage<JobSummary>(api, '/schedule', range);

/** Takes a truck's id or a person's. */
export const listComingJobs = async (api: Api, of: string) =>
  (await getPage<JobSummary>(api, '/schedule/coming', { of })).items;

export const listTimeOff = async (api: Api, from: string) =>
  (await getPage<TimeOff>(api, '/time-off', { from })).items;

export const addTimeOff = (api: Api, data: NewTimeOff) =>
  call<TimeOff>(api, { method: 'POST', url: '/time-off', data }, timeOffSchema);

export const removeTimeOff = (api: Api, id: string) => command(api, 'DELETE', `/time-off/${id}`);

export const addHelper = (api: Api, data: { name: string }) =>
  call<Teammate>(
    api,
    { method: 'POST', url: '/users/helpers', data },
    z.object({ signsIn: z.literal(false) }),
  );
