import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { Truck } from '../../domain/accounts/truck';
import type { SignedIn } from '../../domain/accounts/user';
import { wallClock } from '../../domain/zones';
import { startingCompany } from '../../server/companies/createCompany';
import type { Server } from '../../server/createServer';
import type { Stores } from '../../server/stores';
import { addRoster } from './addRoster';
import { CARRIER_DETAILS, COMPANY, TRUCKS } from './company';
import { CALLERS, MOVES } from './moves';
import { sender, type Clerk, type Office } from './Office';
import { addCustomer, playMove } from './playMove';
import { emailOf, SAMPLE_PASSWORD, STAFF, type StaffName } from './staff';

async function hireStaff(
  server: Server,
  stores: Stores,
  companyId: string,
): Promise<Office['clerk']> {
  const passwordHash = await hash(SAMPLE_PASSWORD);
  const clerks = {} as Record<StaffName, Clerk>;
  for (const { name, role } of STAFF) {
    const [id, email] = [randomUUID(), emailOf(name)];
    await stores.users.add({ id, companyId, email, name, role, active: true, passwordHash });
    const { token } = await sender(server)<SignedIn>('POST', '/auth/login', {
      email,
      password: SAMPLE_PASSWORD,
    });
    clerks[name] = { id, name, send: sender(server, token) };
  }
  return (name) => clerks[name];
}

export async function addSampleCompany(
  server: Server,
  stores: Stores,
  setClock: Office['setClock'],
): Promise<void> {
  const company = { ...startingCompany(COMPANY), ...CARRIER_DETAILS };
  await stores.companies.add(company);
  const clerk = await hireStaff(server, stores, company.id);

  const trucks = [];
  for (const truck of TRUCKS)
    trucks.push(await clerk('Dana Whitlock').send<Truck>('POST', '/trucks', truck));
  for (const [n, name] of CALLERS.entries())
    await addCustomer(clerk('Grace Holm'), name, MOVES.length + n);

  const today = wallClock(Date.now(), COMPANY.timeZone).date;
  const team = STAFF.map(({ name }) => clerk(name));
  const office = { company, team, trucks, today, clerk, setClock };
  for (const [n, move] of MOVES.entries()) await playMove(office, move, n);
  await addRoster(office);
}
