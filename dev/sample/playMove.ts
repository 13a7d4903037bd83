import { shiftDate, toMinutes, toTime } from '../../domain/calendar';
import type { Customer } from '../../domain/customers/customer';
import type { Estimate } from '../../domain/estimates/estimate';
import type { Job } from '../../domain/jobs/job';
import { foldText } from '../../domain/search';
import { wallClock } from '../../domain/zones';
import { COMPANY } from './company';
import { HOMES, routeOf } from './homes';
import { CREWS, STAGES, type Move } from './moves';
import type { Clerk, Office } from './Office';
import { workDelivery } from './workDelivery';
import { workPickup } from './workPickup';

function instantOf(date: string, time: string): number {
  const asIfUtc = Date.parse(`${date}T${time}Z`);
  const shown = wallClock(asIfUtc, COMPANY.timeZone);
  return 2 * asIfUtc - Date.parse(`${shown.date}T${shown.time}Z`);
}

export const addCustomer = (clerk: Clerk, name: string, n: number) =>
  clerk.send<Customer>('POST', '/customers', {
    name,
    phone: `(${n % 3 ? 773 : 312}) 555-01${10 + n * 2}`,
    email: `${foldText(name).replace(/[^a-z]+/g, '.')}@example.com`,
  });

/** Takes the `n`th move from the first call as far as its stage. */
export async function playMove(office: Office, move: Move, n: number): Promise<unknown> {
  const { day, interstate = false, start = '08:00' } = move;
  const reaches = (stage: Move['stage']) => STAGES.indexOf(move.stage) >= STAGES.indexOf(stage);
  const daysBefore = (days: number, time: string) =>
    instantOf(shiftDate(office.today, day - days), time);
  const rep = office.clerk(n % 3 === 2 ? 'Owen Gallagher' : 'Priya Nair');
  const dispatcher = office.clerk('Tom Becker');
  const act = <Reply>(
    clerk: Clerk,
    path: string,
    { version }: { version: number },
    reason?: string,
  ) => clerk.send<Reply>('POST', path, { version, reason });

  office.setClock(daysBefore(16, toTime(570 + n * 11)));
  const draft = await rep.send<Estimate>('POST', '/estimates', {
    customerId: (await addCustomer(rep, move.customer, n)).id,
    moveDate: shiftDate(office.today, day),
    moveType: interstate ? 'interstate' : 'local',
    ...routeOf(n, interstate),
    ...HOMES[move.home],
    flatFees: interstate ? 950 : (n % 3) * 45,
    discountPct: n % 4 === 1 ? 10 : 0,
  });
  if (!reaches('sent')) return draft;
  const sent = await act<Estimate>(rep, `/estimates/${draft.id}/send`, draft);

  office.setClock(daysBefore(14, toTime(780 + n * 7)));
  if (move.declined) return act(rep, `/estimates/${sent.id}/decline`, sent, move.declined);
  if (!reaches('booked')) return sent;
  const booked = await act<Job>(rep, `/estimates/${sent.id}/accept`, sent);

  office.setClock(daysBefore(5, '15:20'));
  if (move.cancelled)
    return act(office.clerk('Grace Holm'), `/jobs/${booked.id}/cancel`, booked, move.cancelled);
  if (!move.crew) return booked;
  const crew = CREWS[move.crew].people.map(office.clerk);
  const assigned = await dispatcher.send<Job>('PATCH', `/jobs/${booked.id}`, {
    version: booked.version,
    truckId: office.trucks[CREWS[move.crew].truck]?.id,
    crewIds: crew.map(({ id }) => id),
    windowStart: start,
    windowEnd: toTime(toMinutes(start) + 120),
  });

  const [lead] = crew;
  if (!lead || !reaches('in_progress')) return assigned;
  const worked = await workPickup(
    office,
    lead,
    assigned,
    daysBefore(0, start),
    reaches('picked_up'),
  );
  if (!reaches('delivered')) return worked;
  return workDelivery(office, lead, worked, daysBefore(0, start));
}
