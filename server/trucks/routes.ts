import { newTruckSchema, truckChangesSchema, truckSchema } from '../../domain/accounts/truck';
import { pageOf } from '../../domain/values';
import { forStaff } from '../http/guards';
import { answers, byId, creates, jsonBody, router, viewOf } from '../http/router';
import { keyHeader, writesOnce } from '../writes/writesOnce';
import { addTruck } from './addTruck';
import { changeTruck } from './changeTruck';
import { listTrucks, readTruck } from './readTrucks';

export const truckRoutes = router();
const once = writesOnce(readTruck);

truckRoutes.openapi(
  {
    method: 'get',
    path: '/trucks',
    summary: 'List the whole fleet, retired trucks included',
    ...forStaff(),
    responses: answers(pageOf(truckSchema)),
  },
  async (c) => c.json({ items: await listTrucks(viewOf(c)), nextCursor: null }, 200),
);

truckRoutes.openapi(
  {
    method: 'post',
    path: '/trucks',
    summary: 'Add a truck',
    ...forStaff('manageCompany'),
    request: { headers: keyHeader, body: jsonBody(newTruckSchema) },
    responses: creates(truckSchema),
  },
  async (c) => c.json(await once(c, (work) => addTruck(work, c.req.valid('json'))), 201),
);

truckRoutes.openapi(
  {
    method: 'get',
    path: '/trucks/{id}',
    summary: 'Read a truck',
    ...forStaff(),
    request: { params: byId },
    responses: answers(truckSchema),
  },
  async (c) => c.json(await readTruck(viewOf(c), c.req.valid('param').id), 200),
);

truckRoutes.openapi(
  {
    method: 'patch',
    path: '/trucks/{id}',
    summary: 'Change or retire a truck',
    ...forStaff('manageCompany'),
    request: { params: byId, headers: keyHeader, body: jsonBody(truckChangesSchema) },
    responses: answers(truckSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await once(c, (work) => changeTruck(work, id, c.req.valid('json'))), 200);
  },
);
