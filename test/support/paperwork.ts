import { randomUUID } from 'node:crypto';
import { totalsOf } from '../../domain/estimates/price';
import { foldJob } from '../../domain/field/foldJob';
import { itemsFromLines } from '../../domain/jobs/item';
import { asDeliveryFields } from '../../domain/schedule/trips';
import { startingCompany } from '../../server/companies/createCompany';
import { tabletFor } from './tablet';

const LEAD = { id: randomUUID(), name: 'Marcus Bell' };
const TRUCK = { id: randomUUID(), name: 'Truck 7' };

/** What a job's paperwork is filled in from, besides the job. */
export const OFFICE = {
  team: [LEAD],
  trucks: [TRUCK],
  company: {
    ...startingCompany({ name: 'Prairie Van Lines', timeZone: 'America/Chicago' }),
    legalName: "<b>O'Neil & Sons</b>",
    address: '4120 W Belmont Ave',
    usdotNumber: '7654321',
    paymentForms: 'Cash or certified check',
    terms: 'Two hours at least.',
    valuationStatement: 'The valuation wording of the carrier.',
  },
};

/** A tablet on an assigned job, with no server behind it. */
export function tabletOnJob({
  lines = [{ name: 'Sofa', room: 'Den', qty: 3, cuFtEach: 50 }],
  quote = {},
  ...fields
} = {}) {
  const terms = {
    hourlyRate: 150,
    hours: 4,
    crewSize: 2,
    flatFees: 50,
    discountPct: 10,
    lbsPerCuFt: 7,
    binding: false,
    ...quote,
  };
  const job = {
    ...{ id: randomUUID(), companyId: OFFICE.company.id, number: 1042, status: 'assigned' },
    ...{
      customerName: 'Elena Vasquez',
      customerPhone: '773 555 0126',
      customerEmail: 'elena@example.com',
    },
    ...{ origin: '2538 N Sawyer Ave', dest: '18 Lake St, Madison', moveType: 'local' },
    ...{ date: '2027-05-13', windowStart: null, windowEnd: null, ...asDeliveryFields(null) },
    ...{ truckId: TRUCK.id, crewIds: [LEAD.id], leadId: LEAD.id },
    ...{ version: 1, scopeVersion: 1, reviewedVersion: 0, closedAt: null },
    quote: { ...terms, ...totalsOf({ ...terms, lines }) },
    ...fields,
  };
  const listed = itemsFromLines(job.number, lines, randomUUID);
  return tabletFor(LEAD, { ...job, ...foldJob(job, { listed, entries: [], stored: [] }) });
}

export const fillIn = (tablet, field, value) => tablet.record({ type: 'form_field', field, value });
