import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { wallClock } from '../../domain/zones';
import { openSession } from '../../server/auth/sessions';
import { startingCompany } from '../../server/companies/createCompany';
import { clientFor } from './client';

export const PASSWORD = 'pianos go on the truck first';
const passwordHash = hashSync(PASSWORD);

/** A signed-in user with a verified address and no company yet. */
export async function createNewcomer({ url, stores }) {
  const id = randomUUID();
  const email = `newcomer.${id.slice(0, 8)}@example.com`;
  const user = { id, companyId: null, email, name: 'Noor Haddad', role: null, active: true };
  await stores.users.add({ ...user, passwordHash });
  const { token } = await openSession(stores, user, new Date());
  return { ...user, ...clientFor(url, token) };
}

/**
 * A company of its own for one test, with a signed-in client for each role. Its people are written
 * straight to the store, since joining by mail has its own tests; all else goes through the API.
 */
export async function newCompany({ url, stores }, timeZone = 'America/Chicago') {
  const company = startingCompany({ name: 'Prairie Van Lines', timeZone });
  await stores.companies.add(company);
  const today = wallClock(new Date(), timeZone).date;

  async function hire(role, name) {
    const id = randomUUID();
    const user = {
      id,
      companyId: company.id,
      email: `${role}.${id.slice(0, 8)}@example.com`,
      name,
      role,
      active: true,
    };
    await stores.users.add({ ...user, passwordHash });
    const { token } = await openSession(stores, user, new Date());
    return { ...user, ...clientFor(url, token) };
  }

  const admin = await hire('admin', 'Dana Whitlock');
  const sales = await hire('sales', 'Priya Nair');
  const service = await hire('service', 'Grace Holm');
  const dispatch = await hire('dispatch', 'Tom Becker');
  const crew = await hire('crew', 'Marcus Bell');
  const otherCrew = await hire('crew', 'Luis Ortega');
  let trucks = 0;

  const addTruck = (fields = {}) =>
    admin.post('/trucks', { name: `Truck ${++trucks}`, capacityCuFt: 1200, ...fields });

  const addCustomer = (fields = {}) =>
    sales.post('/customers', {
      name: 'Elena Vasquez',
      phone: '(773) 555-0126',
      email: `customer.${randomUUID().slice(0, 8)}@example.com`,
      ...fields,
    });

  const draftEstimate = async (fields = {}) =>
    sales.post('/estimates', {
      customerId: fields.customerId ?? (await addCustomer()).id,
      originAddress: '2538 N Sawyer Ave, Apt 2, Chicago, IL 60647',
      destAddress: '1127 Hinman Ave, Evanston, IL 60202',
      moveDate: today,
      lines: [
        { name: 'Bed', room: 'Bedroom', qty: 2, cuFtEach: 60 },
        { name: 'Sofa', room: 'Living room', qty: 1, cuFtEach: 50 },
      ],
      hourlyRate: 150,
      hours: 4,
      crewSize: 2,
      flatFees: 50,
      discountPct: 10,
      ...fields,
    });

  async function sentEstimate(fields = {}) {
    const { id, version } = await draftEstimate(fields);
    return sales.post(`/estimates/${id}/send`, { version });
  }

  async function bookedJob(estimateFields = {}) {
    const { id, version } = await sentEstimate(estimateFields);
    return sales.post(`/estimates/${id}/accept`, { version });
  }

  async function assignedJob(assignment = {}, estimateFields = {}) {
    const { id, version } = await bookedJob(estimateFields);
    return dispatch.patch(`/jobs/${id}`, {
      version,
      truckId: assignment.truckId ?? (await addTruck()).id,
      crewIds: [crew.id],
      windowStart: '08:00',
      windowEnd: '12:00',
      ...assignment,
    });
  }

  return {
    ...{ id: company.id, today, admin, sales, service, dispatch, crew, otherCrew, hire },
    ...{ addTruck, addCustomer, draftEstimate, sentEstimate, bookedJob, assignedJob },
  };
}
