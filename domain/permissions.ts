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
interface Staffed {
  crewIds: readonly string[];
}

export const can = ({ role }: Pick<Person, 'role'>, permission: Permission): boolean =>
  GRANTS[permission].some((granted) => granted === role);

export const canWorkJob = (person: Person, job: Staffed): boolean =>
  can(person, 'joinCrew') && job.crewIds.includes(person.id);

export const canReadJob = (person: Person, job: Staffed): boolean =>
  can(person, 'readAllJobs') || canWorkJob(person, job);

export const canOpenMedia = (person: Person, job: Staffed): boolean =>
  can(person, 'openAllMedia') || canWorkJob(person, job);
