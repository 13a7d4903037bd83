import { z } from 'zod';
import type { LooseEnds } from '../../domain/today/looseEnds';
import { call, type Api } from './api';

const mark = z.object({ jobs: z.array(z.unknown()), estimates: z.array(z.unknown()) });

export const getLooseEnds = (api: Api) => call<LooseEnds>(api, { url: '/loose-ends' }, mark);
