import type { Phase } from './field/entry';

export const ROLES = ['admin', 'sales', 'service', 'dispatch', 'crew'] as const;
export type Role = (typeof ROLES)[number];

const OFFICE = ['admin', 'sales', 'service', 'dispatch'] as const;

const GRANTS = {
  editCustomers: ['admin', 'sales', 'service'],
  readEstimates: ['admin', 'sales', 'service'],
  editEstimates: ['admin', 'sales'],
  readAllJobs: OFFICE,
  editJobs: OFFICE,
  assignJobs: ['admin', 'dispatch'],
  // Owners of small firms work jobs.
  joinCrew: ['admin', 'crew'],
  openAllMedia: ['admin', 'service'],
  settleReview: ['admin', 'service', 'dispatch'],
  manageCompany: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

interface Person {
  id: string;
  role: Role;
}
export interface Staffed {
  crewIds: readonly string[];
  deliveryCrewIds: readonly string[];
}

export const can = ({ role }: Pick<Person, 'role'>, permission: Permission): boolean =>
  GRANTS[permission].some((granted) => granted === role);

export const isOnEitherCrew = (userId: string, job: Staffed): boolean =>
  job.crewIds.includes(userId) || job.deliveryCrewIds.includes(userId);

export const canWorkJob = (person: Person, job: Staffed): boolean =>
  can(person, 'joinCrew') && isOnEitherCrew(person.id, job);

/** The pickup's crew delivers too, unless dispatch has given the delivery a trip of its own. */
export function canWorkPhase(
  person: Person,
  job: Staffed & { deliveryDate: string | null },
  phase: Phase,
): boolean {
  const apart = phase === 'delivery' && job.deliveryDate !== null;
  return can(person, 'joinCrew') && (apart ? job.deliveryCrewIds : job.crewIds).includes(person.id);
}

export const canReadJob = (person: Person, job: Staffed): boolean =>
  can(person, 'readAllJobs') || canWorkJob(person, job);

export const canOpenMedia = (person: Person, job: Staffed): boolean =>
  can(person, 'openAllMedia') || canWorkJob(person, job);
