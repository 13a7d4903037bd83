import { randomUUID } from 'node:crypto';
import { openSession } from '../../../server/auth/sessions';
import { clientFor } from '../../support/client';
import { newCompany } from '../../support/company';
import { newAddress } from '../../support/mail';
import { tabletFor } from '../../support/tablet';

const USES_UP = ['POST /auth/logout', 'POST /me/password', 'POST /companies'];

/** Adds the records that requests.ts refers to. `waitForPdf` resolves once a job's PDF is stored. */
export async function createScene(server, company, waitForPdf) {
  const rival = await newCompany(server);
  const { stores } = server;
  const { passwordHash } = await stores.users.findLogin(company.admin.email);

  async function signUp() {
    const account = { id: randomUUID(), email: newAddress(), name: 'New', active: true };
    await stores.users.add({ ...account, companyId: null, role: null, passwordHash });
    return account;
  }

  const signIn = async (person) => ({
    ...person,
    ...clientFor(server.url, (await openSession(stores, person, new Date())).token),
  });

  async function castOf({ admin, sales, service, dispatch, crew, otherCrew, hire }, other) {
    const gone = await hire('admin', 'Former Owner');
    await stores.users.update(gone.id, { active: false });
    return {
      ...{ admin, sales, service, dispatch, crew, idle: otherCrew, gone, rival: other.admin },
      fresh: await signIn(await signUp()),
      nobody: { email: newAddress(), ...clientFor(server.url) },
    };
  }
  const callers = await castOf(company, rival);

  const customer = await company.addCustomer({ name: 'Zelda Quixley', phone: '(773) 555-0199' });
  const truck = await company.addTruck({ name: 'Big Bertha' });
  const ownFields = { customerId: customer.id, originAddress: '9 Secret Lane' };
  const sent = await company.draftEstimate(ownFields);
  await company.sales.post(`/estimates/${sent.id}/send`, { version: 1, emailTo: customer.email });
  const invitee = newAddress();
  await company.admin.post('/users/invite', { email: invitee, role: 'crew' });

  const tablet = tabletFor(
    company.crew,
    await company.assignedJob({ truckId: truck.id }, ownFields),
  );
  await tablet
    .prepare()
    .record({ type: 'photo', mediaId: randomUUID(), itemId: null })
    .finish()
    .send();
  await tablet.uploadAll();
  await waitForPdf(tablet.job.id);
  const job = await company.admin.get(`/jobs/${tablet.job.id}`);
  await company.assignedJob({ truckId: truck.id }, ownFields);

  return {
    ...{ server, company, rival, customer, truck, job, invitee, estimateId: sent.id },
    ...{ passwordHash, signUp, signIn },
    jobForEntries: await company.assignedJob(),

    /** A route that uses up a session or a password gets people of its own. */
    callersFor: async ({ route }) =>
      USES_UP.includes(route)
        ? castOf(await newCompany(server), await newCompany(server))
        : callers,
  };
}

export async function documentedRoutes({ url }) {
  const { paths, components } = await clientFor(url).get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  );
  return { routes: Object.fromEntries(routes), schemas: components.schemas };
}
