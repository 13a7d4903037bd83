import type { Truck } from '../accounts/truck';
import type { Teammate } from '../accounts/user';
import type { JobSummary } from '../jobs/job';
import { sumExactly } from '../money';
import { can } from '../permissions';
import { busySpan, Diary, overlap, type Booking, type Conflict } from './conflicts';
import { covers, type TimeOff } from './timeOff';
import { isOver, tripOf, tripsOfAll, type Trip } from './trips';

export interface Roster {
  trucks: readonly Truck[];
  team: readonly Teammate[];
  timeOff: readonly TimeOff[];
  timeZone: string;
}

/** None of these stops a dispatcher, who may know better. */
export type Warning =
  | Conflict
  | { kind: 'timeOff'; id: string }
  | { kind: 'overloaded'; id: string; load: number; capacity: number }
  | { kind: 'shortCrew'; have: number; need: number }
  | { kind: 'noSignIn' };

export const isConflict = (warning: Warning): warning is Conflict => 'jobId' in warning;

/** Some days' trips, with the trucks and people there are to make them. */
export class Schedule {
  readonly trips: Trip[];
  readonly diary: Diary<JobSummary>;
  /** The trucks in service, and the people who can be put on a crew. */
  readonly fleet: Truck[];
  readonly movers: Teammate[];

  constructor(
    private readonly jobs: readonly JobSummary[],
    readonly roster: Roster,
  ) {
    this.trips = tripsOfAll(jobs.filter((job) => job.status !== 'cancelled'));
    this.diary = new Diary(this.trips, roster.timeZone);
    this.fleet = roster.trucks.filter((truck) => truck.active);
    this.movers = roster.team.filter((person) => person.active && can(person, 'joinCrew'));
  }

  /** As it would be with one job changed. */
  with(job: JobSummary): Schedule {
    return new Schedule([...this.jobs.filter(({ id }) => id !== job.id), job], this.roster);
  }

  tripsOn(date: string): Trip[] {
    return this.trips.filter((trip) => trip.date === date);
  }

  isOff(userId: string, date: string): boolean {
    return this.roster.timeOff.some((days) => days.userId === userId && covers(days, date));
  }

  /** The lead runs the tablet, so it is someone who signs in wherever the crew has one. */
  leadAmong(crewIds: readonly string[], preferred: string | null): string | null {
    const able = crewIds.filter((id) => this.signsIn(id));
    return able.find((id) => id === preferred) ?? able[0] ?? crewIds[0] ?? null;
  }

  signsIn(userId: string): boolean {
    return this.movers.some((person) => person.id === userId && person.signsIn);
  }

  /** The most that the trip's truck carries at one time while this job is aboard. */
  loadWith(trip: Trip): number {
    const span = busySpan(trip, this.roster.timeZone);
    if (!span || trip.truckId === null || trip.status === 'delivered') return trip.job.totalCuFt;
    const own = this.aboard({ ...span, trip });
    const others = this.diary
      .bookingsOf(trip.truckId)
      .filter(({ trip: { job } }) => job.id !== trip.job.id && job.status !== 'delivered')
      .map((other) => this.aboard(other))
      .filter((other) => overlap(own, other));
    const loadAt = (minute: number) => {
      const present = others.filter(({ start, end }) => start <= minute && minute < end);
      const jobs = new Set([own, ...present].map((each) => each.trip.job));
      return sumExactly([...jobs].map((job) => job.totalCuFt));
    };
    return Math.max(...[own, ...others].map(({ start }) => loadAt(Math.max(start, own.start))));
  }

  /** The trip may be a changed copy, to learn what a move would bring. Conflicts come first. */
  warningsOf(trip: Trip): Warning[] {
    if (isOver(trip)) return [];
    const { crewIds, date, job } = trip;
    const warnings: Warning[] = this.diary.conflictsOf(trip);
    for (const id of crewIds) if (this.isOff(id, date)) warnings.push({ kind: 'timeOff', id });

    const truck = this.roster.trucks.find(({ id }) => id === trip.truckId);
    const load = this.loadWith(trip);
    if (truck && load > truck.capacityCuFt) {
      warnings.push({ kind: 'overloaded', id: truck.id, load, capacity: truck.capacityCuFt });
    }
    if ((truck || crewIds.length > 0) && crewIds.length < job.crewSize) {
      warnings.push({ kind: 'shortCrew', have: crewIds.length, need: job.crewSize });
    }
    if (crewIds.length > 0 && !crewIds.some((id) => this.signsIn(id))) {
      warnings.push({ kind: 'noSignIn' });
    }
    return warnings;
  }

  /** The first thing that speaks against a truck or a person on this trip. */
  warningAbout(id: string, trip: Trip): Warning | undefined {
    return this.warningsOf(trip).find((warning) => 'id' in warning && warning.id === id);
  }

  /** Goods that the same truck delivers later that day stay on it in between. */
  private aboard(booking: Booking<JobSummary>): Booking<JobSummary> {
    const { job, date, truckId } = booking.trip;
    if (job.deliveryDate !== date || job.deliveryTruckId !== truckId) return booking;
    const delivery = busySpan(tripOf(job, 'delivery'), this.roster.timeZone);
    const waits = delivery && booking.trip.phase === 'pickup';
    return waits ? { ...booking, end: Math.max(booking.end, delivery.start) } : booking;
  }
}
