export const JOB_STATUSES = [
  'booked',
  'assigned',
  'in_progress',
  'picked_up',
  'delivered',
  'cancelled',
] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

const BEFORE_ARRIVAL = ['booked', 'assigned'] as const;
const BEFORE_PICKED_UP = [...BEFORE_ARRIVAL, 'in_progress'] as const;

const ALLOWED_IN = {
  reschedule: BEFORE_ARRIVAL,
  editScope: BEFORE_PICKED_UP,
  assign: BEFORE_PICKED_UP,
  planDelivery: [...BEFORE_PICKED_UP, 'picked_up'],
  cancel: BEFORE_PICKED_UP,
  runPickup: ['assigned', 'in_progress'],
  deliver: ['picked_up'],
  editNotes: JOB_STATUSES,
} as const satisfies Record<string, readonly JobStatus[]>;

export type JobAction = keyof typeof ALLOWED_IN;

export const jobAllows = (status: JobStatus, action: JobAction): boolean =>
  ALLOWED_IN[action].some((allowed) => allowed === status);

interface Assignment {
  status: JobStatus;
  truckId: string | null;
  crewIds: readonly string[];
}

/** Before arrival, a job is assigned exactly when it has a truck and a crew member. */
export function statusByAssignment({ status, truckId, crewIds }: Assignment): JobStatus {
  if (!BEFORE_ARRIVAL.some((early) => early === status)) return status;
  return truckId !== null && crewIds.length > 0 ? 'assigned' : 'booked';
}

/** Field work never moves a status backwards, and never out of cancelled. */
export const laterStatus = (a: JobStatus, b: JobStatus): JobStatus =>
  JOB_STATUSES.indexOf(a) >= JOB_STATUSES.indexOf(b) ? a : b;
