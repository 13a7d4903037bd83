import { compareText } from '../compareText';
import type { Phase } from '../field/entry';
import type { JobSummary } from '../jobs/job';
import { jobAllows, statusByAssignment, type JobStatus } from '../jobs/states';
import type { WallClock } from '../zones';

/** When a truck goes out, and with whom. */
export interface Assignment {
  date: string;
  windowStart: string | null;
  windowEnd: string | null;
  truckId: string | null;
  crewIds: string[];
  leadId: string | null;
}

/** With no date, the delivery is part of the pickup's trip and the rest is empty too. */
export interface DeliveryFields {
  deliveryDate: string | null;
  deliveryWindowStart: string | null;
  deliveryWindowEnd: string | null;
  deliveryTruckId: string | null;
  deliveryCrewIds: string[];
  deliveryLeadId: string | null;
}

/** As much of a job as the schedule needs. */
export type Scheduled = Assignment &
  DeliveryFields &
  Pick<JobSummary, 'id' | 'number' | 'status' | 'hours' | 'deliveryArrivedAt'>;

/** One outing of a truck and crew: a card on the board and in My Jobs. */
export interface Trip<Job extends Scheduled = JobSummary> extends Assignment {
  key: string;
  job: Job;
  phase: Phase;
  /** The job's pickup and delivery are separate trips. Otherwise this one trip does both. */
  split: boolean;
  /** A delivery still to be made is booked or assigned, however far the pickup has come. */
  status: JobStatus;
  hours: number;
}

/** Null hands the delivery back to the pickup's trip. */
export const asDeliveryFields = (delivery: Assignment | null): DeliveryFields => ({
  deliveryDate: delivery?.date ?? null,
  deliveryWindowStart: delivery?.windowStart ?? null,
  deliveryWindowEnd: delivery?.windowEnd ?? null,
  deliveryTruckId: delivery?.truckId ?? null,
  deliveryCrewIds: delivery?.crewIds ?? [],
  deliveryLeadId: delivery?.leadId ?? null,
});

export function asAssignment(source: Assignment): Assignment {
  const { date, windowStart, windowEnd, truckId, crewIds, leadId } = source;
  return { date, windowStart, windowEnd, truckId, crewIds, leadId };
}

/** The day, truck and crew of one phase. */
export function assignmentOf(job: Assignment & DeliveryFields, phase: Phase): Assignment {
  if (phase === 'pickup' || job.deliveryDate === null) return asAssignment(job);
  return {
    date: job.deliveryDate,
    windowStart: job.deliveryWindowStart,
    windowEnd: job.deliveryWindowEnd,
    truckId: job.deliveryTruckId,
    crewIds: job.deliveryCrewIds,
    leadId: job.deliveryLeadId,
  };
}

/** The job's fields that give one of its trips this assignment. */
export const fieldsFor = (phase: Phase, assignment: Assignment): Assignment | DeliveryFields =>
  phase === 'pickup' ? asAssignment(assignment) : asDeliveryFields(assignment);

/** Every field that places a job in the schedule. */
export const scheduleFieldsOf = (job: Scheduled): Assignment & DeliveryFields => ({
  ...asAssignment(job),
  ...asDeliveryFields(job.deliveryDate === null ? null : assignmentOf(job, 'delivery')),
});

function deliveryStatus(job: Scheduled, delivery: Assignment): JobStatus {
  if (!jobAllows(job.status, 'planDelivery')) return job.status;
  return statusByAssignment({
    ...delivery,
    status: job.deliveryArrivedAt ? 'in_progress' : 'booked',
  });
}

export function tripOf<Job extends Scheduled>(job: Job, phase: Phase): Trip<Job> {
  const assignment = assignmentOf(job, phase);
  const split = job.deliveryDate !== null;
  return {
    key: `${job.id}/${phase}`,
    job,
    phase,
    split,
    status: phase === 'delivery' ? deliveryStatus(job, assignment) : job.status,
    // The estimate covers loading and unloading alike.
    hours: split ? job.hours / 2 : job.hours,
    ...assignment,
  };
}

export const tripsOf = <Job extends Scheduled>(job: Job): Trip<Job>[] =>
  job.deliveryDate === null
    ? [tripOf(job, 'pickup')]
    : [tripOf(job, 'pickup'), tripOf(job, 'delivery')];

/** In the order that they set out. Within a day, those with no window come last. */
export const tripsOfAll = <Job extends Scheduled>(jobs: readonly Job[]): Trip<Job>[] =>
  jobs
    .flatMap(tripsOf)
    .sort(
      (a, b) =>
        compareText(a.date, b.date) ||
        compareText(a.windowStart ?? '24:00', b.windowStart ?? '24:00') ||
        a.job.number - b.job.number,
    );

export const tripsFor = <Job extends Scheduled>(userId: string, jobs: readonly Job[]) =>
  tripsOfAll(jobs).filter((trip) => trip.crewIds.includes(userId));

/** Whether the pickup or the delivery falls in the range. Either end may be open. */
export const hasTripBetween = (job: Scheduled, from?: string, to?: string): boolean =>
  [job.date, job.deliveryDate].some(
    (date) => date && date >= (from ?? date) && date <= (to ?? date),
  );

/** It lacks a truck or a crew. */
export const isUnassigned = (trip: Trip<Scheduled>): boolean => trip.status === 'booked';

/** The crew has not begun it, so its day can still change. */
export const isToCome = (trip: Trip<Scheduled>): boolean => jobAllows(trip.status, 'reschedule');

/** Nothing about it can change any more. */
export const isOver = (trip: Trip<Scheduled>): boolean => !jobAllows(trip.status, 'assign');

/** The window has closed, or with no window the day has ended, and nobody has arrived. */
export const isLate = (trip: Trip<Scheduled>, now: WallClock): boolean =>
  isToCome(trip) && `${now.date} ${now.time}` > `${trip.date} ${trip.windowEnd ?? '24:00'}`;
