import { randomUUID } from 'node:crypto';
import { hashSync } from '@node-rs/argon2';
import { REPORT_NAMES } from '../../../domain/reports/report';
import { PASSWORD } from '../../support/company';
import { newAddress } from '../../support/mail';
import { picture, tabletFor } from '../../support/tablet';

const code = '123456';
const codeHash = hashSync(code, { memoryCost: 8, timeCost: 1 });

async function mailedCode({ server }, grant, email = newAddress()) {
  const state = { codeHash, expiresAt: '2099-01-01T00:00:00.000Z', wrongTries: 0 };
  await server.stores.challenges.add({ id: randomUUID(), email, grant, ...state });
  return { email, code };
}

const today = ({ company }) => ({ from: company.today, to: company.today });
const search = () => ({ query: { q: 'Quixley' } });
const theJob = ({ job }) => ({ id: job.id });
const list = () => ({ file: 'Name,Phone\nAda Okafor,(312) 555-0142\n' });

const fileOf =
  (kind, query = {}) =>
  ({ job }) => ({ id: job.media.find((file) => file.kind === kind).id, query });

/** An edit of a record that is made for the purpose. */
const onNew =
  (make, fields = () => ({})) =>
  async (scene) => {
    const { id, version } = await make(scene.company);
    return { id, body: { version, ...fields(scene) } };
  };

async function worked(company, work) {
  const tablet = tabletFor(company.crew, await company.assignedJob());
  await work(tablet);
  return (await tablet.send()).job;
}

/** A well-formed request for each row: its path's parameters, and `query`, `body` or `file`. */
const SAMPLES = {
  'POST /auth/register': () => ({ body: { name: 'Ada', email: newAddress(), password: PASSWORD } }),
  'POST /auth/verify': async (scene) => ({
    body: await mailedCode(scene, {
      purpose: 'signup',
      name: 'Ada',
      passwordHash: scene.passwordHash,
    }),
  }),
  'POST /auth/login': (_, { email }) => ({ body: { email, password: PASSWORD } }),
  async 'POST /auth/accept-invite'(scene) {
    const grant = { purpose: 'invite', companyId: scene.rival.id, role: 'crew' };
    return { body: { ...(await mailedCode(scene, grant)), name: 'Ada', password: PASSWORD } };
  },
  'POST /auth/forgot': (_, { email }) => ({ body: { email } }),
  async 'POST /auth/reset'(scene) {
    const proof = await mailedCode(scene, { purpose: 'reset' }, (await scene.signUp()).email);
    return { body: { ...proof, password: PASSWORD } };
  },
  'PATCH /me': () => ({ body: { language: 'es' } }),
  'POST /me/password': () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  'POST /companies': () => ({ body: { name: 'Acme', timeZone: 'America/Denver' } }),

  'PATCH /company': () => ({ body: { phone: '(312) 555-0100' } }),
  'PATCH /rates': () => ({ body: { crewRates: [{ crewSize: 3, hourlyRate: 200 }] } }),
  async 'PATCH /cube-sheet'({ company }, caller) {
    const reader =
      caller.role === 'admin' && caller.companyId !== company.id ? caller : company.admin;
    const { version } = await reader.get('/cube-sheet');
    const items = [{ id: randomUUID(), name: 'Desk', cuFt: 20 }];
    return {
      body: { version, rooms: [{ id: randomUUID(), name: 'Den', everyRoom: false, items }] },
    };
  },
  'PATCH /users/{id}': ({ company }) => ({ id: company.otherCrew.id, body: { name: 'Luis O.' } }),
  'POST /users/helpers': () => ({ body: { name: 'Jo Kim' } }),
  'POST /users/invite': () => ({ body: { email: newAddress(), role: 'crew' } }),
  async 'DELETE /invitations/{id}'({ company: { admin } }) {
    const email = newAddress();
    await admin.post('/users/invite', { email, role: 'crew' });
    return { id: (await admin.get('/invitations')).items.find((each) => each.email === email).id };
  },
  'GET /users/{id}/sessions': ({ company }) => ({ id: company.crew.id }),
  async 'DELETE /users/{id}/sessions/{sessionId}'({ company: { crew }, signIn }) {
    const { items } = await (await signIn(crew)).get(`/users/${crew.id}/sessions`);
    return { id: crew.id, sessionId: items.find(({ current }) => current).id };
  },
  'POST /trucks': () => ({ body: { name: 'Van', capacityCuFt: 400 } }),
  'GET /trucks/{id}': ({ truck }) => ({ id: truck.id }),
  'PATCH /trucks/{id}': ({ truck }) => ({ id: truck.id, body: { capacityCuFt: 900 } }),

  'GET /customers': search,
  'POST /customers': () => ({ body: { name: 'Ada Okafor', phone: '(312) 555-0142' } }),
  'GET /customers/{id}': ({ customer }) => ({ id: customer.id }),
  'PATCH /customers/{id}': onNew(
    (company) => company.addCustomer(),
    () => ({ notes: 'Has a piano' }),
  ),
  'POST /customers/import': list,
  'POST /customers/import/preview': list,

  'GET /estimates': search,
  'POST /estimates': ({ customer, company }) => ({
    body: {
      ...{ customerId: customer.id, originAddress: '1 Elm St', destAddress: '2 Oak St' },
      ...{ moveDate: company.today, hours: 4, crewSize: 2 },
      lines: [{ name: 'Bed', qty: 2, cuFtEach: 60 }],
      fees: [{ name: 'Stairs', amount: 50 }],
    },
  }),
  'GET /estimates/{id}': ({ estimateId }) => ({ id: estimateId }),
  'PATCH /estimates/{id}': onNew(
    (company) => company.draftEstimate(),
    () => ({ lines: [{ id: randomUUID(), name: 'Desk', qty: 1, cuFtEach: 20 }] }),
  ),
  'POST /estimates/{id}/send': onNew((company) => company.draftEstimate()),
  'POST /estimates/{id}/decline': onNew((company) => company.sentEstimate()),
  'POST /estimates/{id}/accept': onNew((company) => company.sentEstimate()),

  'GET /jobs': search,
  'GET /jobs/{id}': theJob,
  'PATCH /jobs/{id}': onNew(
    (company) => company.bookedJob(),
    () => ({ putItems: [{ id: 'ABCDEFGH', name: 'Lamp', room: '', cuFt: 3 }] }),
  ),
  'PATCH /jobs/{id}:assignment': onNew(
    (company) => company.bookedJob(),
    ({ truck, company }) => ({ truckId: truck.id, crewIds: [company.crew.id] }),
  ),
  'PATCH /jobs/{id}:stale': ({ job }) => ({ id: job.id, body: { version: 1, notes: 'Late' } }),
  'POST /jobs/{id}/notes': ({ job }) => ({ id: job.id, body: { text: 'Called ahead' } }),
  'POST /jobs/{id}/cancel': onNew((company) => company.bookedJob()),
  'POST /jobs/{id}/deliver': onNew((company) =>
    worked(company, (tablet) => tablet.prepare().finish()),
  ),
  'POST /jobs/{id}/review': onNew(
    (company) =>
      worked(company, (tablet) => {
        const { id, version } = tablet.job;
        tablet.arrive();
        return company.admin.post(`/jobs/${id}/cancel`, { version });
      }),
    () => ({ decision: 'accept' }),
  ),
  'POST /jobs/{id}/entries'({ company, jobForEntries: job }) {
    const tablet = tabletFor(company.crew, job).arrive().add('Lamp').scratch(job.items[0]);
    const { unsent } = tablet.showId().scan().sign().finish();
    return {
      id: job.id,
      body: { entries: [...new Map(unsent.map((entry) => [entry.type, entry])).values()] },
    };
  },
  'POST /jobs/{id}/media': async ({ job }) => ({
    id: job.id,
    file: await picture(),
    body: { kind: 'photo', mediaId: randomUUID() },
  }),
  'GET /media/{id}': fileOf('photo'),
  'GET /media/{id}:thumbnail': fileOf('photo', { size: 'thumb' }),
  'GET /media/{id}:identity': fileOf('id_front'),
  'GET /media/{id}:identityThumbnail': fileOf('id_front', { size: 'thumb' }),
  'POST /jobs/{id}/copies': ({ job }) => ({
    id: job.id,
    body: { to: newAddress(), phase: 'pickup' },
  }),
  'GET /jobs/{id}/evidence': theJob,

  'GET /schedule': (scene) => ({ query: today(scene) }),
  'GET /schedule/coming': ({ truck }) => ({ query: { of: truck.id } }),
  'GET /time-off': (scene) => ({ query: today(scene) }),
  'POST /time-off': (scene) => ({ body: { userId: scene.company.otherCrew.id, ...today(scene) } }),
  async 'DELETE /time-off/{id}'(scene) {
    const { admin, hire } = scene.company;
    const { id: userId } = await hire('crew', 'Rosa Medina');
    return { id: (await admin.post('/time-off', { userId, ...today(scene) })).id };
  },
  'GET /mails': ({ estimateId }) => ({ query: { aboutId: estimateId } }),
  'GET /changes': () => ({ query: { since: 0 } }),

  'GET /reports': (scene) => ({ query: today(scene) }),
  'GET /reports/{name}/export': (scene) => ({ name: REPORT_NAMES[0], query: today(scene) }),
  // A session's token is no ticket.
  'GET /company/export/download': (_, { token = 'none' }) => ({ query: { ticket: token } }),
};

export async function sampleFor({ name, route }, scene, caller) {
  const { query = {}, body, file, ...params } = (await SAMPLES[name]?.(scene, caller)) ?? {};
  return { route, params, query, body, file, headers: {} };
}

function asForm(file, fields = {}) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'upload.csv');
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

export function sendAs(caller, { route, params, query, body, file, headers }) {
  const [method, template] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_, name) => params[name]);
  const content = file === undefined ? body : asForm(file, body);
  return caller.send(method, `${path}?${new URLSearchParams(query)}`, content, headers);
}
