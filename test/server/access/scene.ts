import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { openSession } from '../../../server/auth/sessions';
import { taskHandlers } from '../../../server/tasks/handlers';
import { clientFor } from '../../support/client';
import { newCompany } from '../../support/company';
import { newAddress } from '../../support/mail';
import { tabletFor } from '../../support/tablet';
import { serverOn } from '../onBothStores';

const USES_UP = ['POST /auth/logout', 'POST /me/password', 'POST /companies'];

/** Work in the background would change the database while a test watches it. */
const idleTasks = { start: async () => undefined, stop: async () => undefined };

async function setScene(server) {
  const company = await newCompany(server);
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
  await taskHandlers(server.parts).queued.printDocuments(`${company.id}/${tablet.job.id}`);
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

/** Two companies on PostgreSQL, one of them at work. Filled in before the first test runs. */
export function sceneOnPostgres() {
  const server = serverOn('postgres', { tasks: idleTasks });
  const scene = {};
  let database;

  beforeAll(async () => {
    database = new Client(server.databaseUrl);
    await database.connect();
    const { rows } = await database.query(
      "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
    );
    // Any write gives a row a new xmin or takes one away.
    const digests = rows.map(
      ({ tablename }) =>
        `(select count(*) || ' ' || sum(xmin::text::bigint) from "${tablename}") as "${tablename}"`,
    );
    const stored = async () =>
      (await database.query({ name: 'stored', text: `select ${digests}` })).rows[0];
    Object.assign(scene, await setScene(server), { stored });
  });
  afterAll(() => database.end());
  return scene;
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
