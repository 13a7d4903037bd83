import type { Teammate } from '../../accounts/user';
import { overlap, type Span } from '../conflicts';
import type { Demand, Slot } from './demands';

export interface Placement {
  slot: Slot;
  truckId: string;
  crewIds: string[];
}

export type Shortage = 'noTruck' | 'noCrew';

/** What every attempt starts from. */
export interface Day {
  /** Everyone at work, helpers first, so that those who can lead are kept for leading. */
  people: readonly Teammate[];
  leadIds: ReadonlySet<string>;
  busy: ReadonlyMap<string, readonly Span[]>;
  /** The truck that each person is on. */
  trucksOf: ReadonlyMap<string, string>;
}

/** How an attempt chooses where it has a choice. */
export interface Manner {
  /** Fills people's gaps instead of keeping each crew with its truck. */
  packed: boolean;
  /** Tries the end of the day first. */
  late: boolean;
}

const FREE_ALL_DAY = 24 * 60;

/** One pass over a day's demands, in which nothing placed is moved again. */
export class Attempt {
  readonly placed = new Map<Demand, Placement>();
  readonly missed = new Map<Demand, Shortage>();
  private readonly busy: Map<string, readonly Span[]>;
  private readonly trucksOf: Map<string, string>;

  constructor(private readonly day: Day) {
    this.busy = new Map(day.busy);
    this.trucksOf = new Map(day.trucksOf);
  }

  place(demand: Demand, { packed, late }: Manner): void {
    const { trip, trucks } = demand;
    // With a window, what the trip already has is busy with this very trip.
    const held = trip.windowStart ? [trip.truckId, ...trip.crewIds] : [];
    let shortage: Shortage = 'noTruck';

    for (const slot of late ? [...demand.slots].reverse() : demand.slots) {
      const isFree = (id: string) => held.includes(id) || this.isFree(id, slot);
      const truck = trucks.find(({ id }) => isFree(id));
      if (!truck) continue;
      shortage = 'noCrew';
      const crewIds = trip.crewIds.every(isFree) && this.crewFor(demand, slot, truck.id, packed);
      if (crewIds) return this.book(demand, { slot, truckId: truck.id, crewIds });
    }
    this.missed.set(demand, shortage);
  }

  private crewFor({ trip }: Demand, slot: Slot, truckId: string, packed: boolean): string[] | null {
    const { people, leadIds } = this.day;
    const needsLead = !trip.crewIds.some((id) => leadIds.has(id));
    const wanted = Math.max(trip.job.crewSize - trip.crewIds.length, Number(needsLead));
    const free = people.filter(({ id }) => this.isFree(id, slot) && !trip.crewIds.includes(id));
    if (free.length < wanted) return null;

    const ranked = free
      .map((person) => ({
        id: person.id,
        cost: packed ? this.idleAround(person.id, slot) : this.upheaval(person, truckId),
      }))
      .sort((a, b) => a.cost - b.cost)
      .map(({ id }) => id);
    const lead = needsLead ? ranked.filter((id) => leadIds.has(id)).slice(0, 1) : [];
    if (needsLead && lead.length === 0) return null;
    return [...trip.crewIds, ...[...new Set([...lead, ...ranked])].slice(0, wanted)];
  }

  /** Nothing for this truck's own crew, more for another truck's, and most for an admin. */
  private upheaval({ id, role }: Teammate, truckId: string): number {
    const current = this.trucksOf.get(id);
    if (current) return current === truckId ? 0 : 2;
    return role === 'admin' ? 3 : 1;
  }

  private idleAround(id: string, { start, end }: Span): number {
    const gaps = this.spansOf(id).map((span) => Math.max(span.start - end, start - span.end));
    return Math.min(FREE_ALL_DAY, ...gaps);
  }

  private spansOf(id: string): readonly Span[] {
    return this.busy.get(id) ?? [];
  }

  private isFree(id: string, slot: Span): boolean {
    return !this.busy.get(id)?.some((span) => overlap(span, slot));
  }

  private book(demand: Demand, placement: Placement): void {
    const { slot, truckId, crewIds } = placement;
    const span = { start: slot.start, end: slot.end };
    for (const id of [truckId, ...crewIds]) this.busy.set(id, [...this.spansOf(id), span]);
    for (const id of crewIds) this.trucksOf.set(id, truckId);
    this.placed.set(demand, placement);
  }
}
