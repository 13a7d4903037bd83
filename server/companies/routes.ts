import {
  companyChangesSchema,
  companySchema,
  newCompanySchema,
  ratesSchema,
} from '../../domain/accounts/company';
import { forSignedIn, forStaff } from '../http/guards';
import { answers, creates, jsonBody, router, viewOf, write } from '../http/router';
import { changeCompany } from './changeCompany';
import { changeRates } from './changeRates';
import { createCompany } from './createCompany';
import { readCompany } from './readCompany';

export const companyRoutes = router();

companyRoutes.openapi(
  {
    method: 'post',
    path: '/companies',
    summary: 'Create a company, with the caller as its admin',
    ...forSignedIn,
    request: { body: jsonBody(newCompanySchema) },
    responses: creates(companySchema),
  },
  async (c) =>
    c.json(await createCompany(c.get('parts'), c.get('account'), c.req.valid('json')), 201),
);

companyRoutes.openapi(
  {
    method: 'get',
    path: '/company',
    summary: 'Read the company',
    ...forStaff(),
    responses: answers(companySchema),
  },
  async (c) => c.json(await readCompany(viewOf(c)), 200),
);

companyRoutes.openapi(
  {
    method: 'patch',
    path: '/company',
    summary: "Change the company's details",
    ...forStaff('manageCompany'),
    request: { body: jsonBody(companyChangesSchema) },
    responses: answers(companySchema),
  },
  async (c) => c.json(await write(c, (work) => changeCompany(work, c.req.valid('json'))), 200),
);

companyRoutes.openapi(
  {
    method: 'get',
    path: '/rates',
    summary: 'Read the rates that a new estimate starts from',
    ...forStaff('editEstimates'),
    responses: answers(ratesSchema),
  },
  async (c) => c.json(ratesSchema.parse(await readCompany(viewOf(c))), 200),
);

companyRoutes.openapi(
  {
    method: 'patch',
    path: '/rates',
    summary: 'Change the rates',
    ...forStaff('manageCompany'),
    request: { body: jsonBody(ratesSchema.partial()) },
    responses: answers(ratesSchema),
  },
  async (c) => c.json(await write(c, (work) => changeRates(work, c.req.valid('json'))), 200),
);
