import type { WallClock } from '../../zones';
import { Diary } from '../conflicts';
import type { Schedule } from '../Schedule';
import { isUnassigned, type Assignment, type Trip } from '../trips';
import { busyMinutes, startMinute, windowFrom } from '../workingDay';
import { Attempt, type Day, type Shortage } from './Attempt';
import { demandsOn, type Demand } from './demands';

export type LeftOutReason = Shortage | 'tooBig' | 'noTime' | 'clash';

export interface Plan {
  proposals: { trip: Trip; assignment: Assignment }[];
  leftOut: { trip: Trip; reason: LeftOutReason }[];
}

/** The most trips that are tried in all, over however many attempts. A small day needs fewer. */
const EFFORT = 1_500;

/** Proposes a truck, a crew and a window for as many of a day's unassigned trips as it can. */
export function planDay(schedule: Schedule, date: string, now: WallClock): Plan {
  const demands = demandsOn(schedule, date, now);
  const hopeless = (demand: Demand): LeftOutReason | undefined => {
    if (demand.slots.length === 0) return 'noTime';
    if (demand.trucks.length === 0) return 'tooBig';
    return schedule.diary.conflictsOf(demand.trip).length > 0 ? 'clash' : undefined;
  };
  const best = searchCrewFirst(
    dayOf(schedule, date),
    demands.filter((demand) => !hopeless(demand)),
  );

  const plan: Plan = { proposals: [], leftOut: [] };
  for (const demand of demands) {
    const { trip } = demand;
    const placement = best.placed.get(demand);
    const reason = best.missed.get(demand) ?? hopeless(demand);
    if (reason) plan.leftOut.push({ trip, reason });
    if (!placement) continue;
    const { slot, truckId, crewIds } = placement;
    const { windowStart, windowEnd } = slot;
    const leadId = schedule.leadAmong(crewIds, trip.leadId);
    plan.proposals.push({
      trip,
      assignment: { date, windowStart, windowEnd, truckId, crewIds, leadId },
    });
  }
  return plan;
}

/** An admin with no job that day joins the plan only if that places more trips. */
function searchCrewFirst(day: Day, demands: readonly Demand[]): Attempt {
  const people = day.people.filter(({ id, role }) => role !== 'admin' || day.trucksOf.has(id));
  const withoutAdmins = bestAttempt({ ...day, people }, demands);
  const isShortOfCrew = [...withoutAdmins.missed.values()].includes('noCrew');
  if (!isShortOfCrew || people.length === day.people.length) return withoutAdmins;
  const withAdmins = bestAttempt(day, demands);
  return withAdmins.placed.size > withoutAdmins.placed.size ? withAdmins : withoutAdmins;
}

const labour = ({ trip }: Demand) => busyMinutes(trip) * trip.job.crewSize;

/**
 * The first attempt is the one a dispatcher would make: promised windows, then the big jobs, each
 * as early as it fits. Later ones reshuffle the best order so far, and win only by placing more.
 */
function bestAttempt(day: Day, demands: readonly Demand[]): Attempt {
  const random = repeatableRandom();
  const attempt = (order: readonly Demand[], varied: boolean) => {
    const made = new Attempt(day);
    const packed = varied && random() < 0.5;
    for (const demand of order) made.place(demand, { packed, late: varied && random() < 0.25 });
    return made;
  };
  const flexible = (demand: Demand) => Number(demand.slots.length > 1);

  let best = attempt(
    [...demands].sort((a, b) => flexible(a) - flexible(b) || labour(b) - labour(a)),
    false,
  );
  // When not everything fits, the small jobs are the way to fit most.
  let order = [...demands].sort((a, b) => labour(a) - labour(b));
  let current = attempt(order, false);
  const effort = Math.min(EFFORT, 2 * demands.length ** 3);
  for (let spent = 0; best.missed.size > 0 && spent < effort; spent += demands.length) {
    const tried = nudged(order, [...current.missed.keys()], random);
    const made = attempt(tried, true);
    if (made.placed.size >= current.placed.size) [order, current] = [tried, made];
    if (current.placed.size > best.placed.size) best = current;
  }
  return best;
}

/** Brings one trip that was missed to the front, and sends any one to the back. */
function nudged(
  order: readonly Demand[],
  missed: readonly Demand[],
  random: () => number,
): Demand[] {
  const [first, last] = [missed, order].map((some) => some[Math.floor(random() * some.length)]);
  const place = (demand: Demand) => Number(demand === last) - Number(demand === first);
  return [...order].sort((a, b) => place(a) - place(b));
}

/** The same day always gets the same plan. */
function repeatableRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

function dayOf(schedule: Schedule, date: string): Day {
  const { fleet, movers, trips, roster } = schedule;
  // An assigned trip with no window still takes its truck and crew, where the board draws it.
  const diary = new Diary(
    trips.map((trip) =>
      isUnassigned(trip) ? trip : { ...trip, ...windowFrom(startMinute(trip), trip) },
    ),
    roster.timeZone,
  );
  const spansOf = (id: string) =>
    diary.getOpenBookings(id).map(({ start, end }) => ({ start, end }));
  return {
    people: movers
      .filter(({ id }) => !schedule.isOff(id, date))
      // An admin may work a job, but is asked last.
      .sort(
        (a, b) =>
          Number(a.signsIn) - Number(b.signsIn) ||
          Number(a.role === 'admin') - Number(b.role === 'admin'),
      ),
    leadIds: new Set(movers.filter(({ signsIn }) => signsIn).map(({ id }) => id)),
    busy: new Map([...fleet, ...roster.team].map(({ id }) => [id, spansOf(id)])),
    trucksOf: new Map(
      schedule
        .tripsOn(date)
        .flatMap(({ truckId, crewIds }) => (truckId ? crewIds.map((id) => [id, truckId]) : [])),
    ),
  };
}
