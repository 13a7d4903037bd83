import {
  customerEditSchema,
  customerSchema,
  newCustomerSchema,
} from '../../domain/customers/customer';
import { pageOf, pageQuerySchema } from '../../domain/values';
import { forStaff } from '../http/guards';
import { answers, byId, creates, jsonBody, router, viewOf } from '../http/router';
import { keyHeader, writesOnce } from '../writes/writesOnce';
import { createCustomer } from './createCustomer';
import { editCustomer } from './editCustomer';
import { listCustomers, readCustomer } from './readCustomers';

export const customerRoutes = router();
const once = writesOnce(readCustomer);

customerRoutes.openapi(
  {
    method: 'get',
    path: '/customers',
    summary: 'List or search customers, by name',
    ...forStaff('editCustomers'),
    request: { query: pageQuerySchema },
    responses: answers(pageOf(customerSchema)),
  },
  async (c) => c.json(await listCustomers(viewOf(c), c.req.valid('query')), 200),
);

customerRoutes.openapi(
  {
    method: 'post',
    path: '/customers',
    summary: 'Create a customer',
    ...forStaff('editCustomers'),
    request: { headers: keyHeader, body: jsonBody(newCustomerSchema) },
    responses: creates(customerSchema),
  },
  async (c) => c.json(await once(c, (work) => createCustomer(work, c.req.valid('json'))), 201),
);

customerRoutes.openapi(
  {
    method: 'get',
    path: '/customers/{id}',
    summary: 'Read a customer',
    ...forStaff('editCustomers'),
    request: { params: byId },
    responses: answers(customerSchema),
  },
  async (c) => c.json(await readCustomer(viewOf(c), c.req.valid('param').id), 200),
);

customerRoutes.openapi(
  {
    method: 'patch',
    path: '/customers/{id}',
    summary: 'Edit a customer',
    ...forStaff('editCustomers'),
    request: { params: byId, headers: keyHeader, body: jsonBody(customerEditSchema) },
    responses: answers(customerSchema),
  },
  async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await once(c, (work) => editCustomer(work, id, c.req.valid('json'))), 200);
  },
);
