import type { Company } from '../../../domain/accounts/company';
import type { Truck } from '../../../domain/accounts/truck';
import type { CubeSheet } from '../../../domain/cubeSheet/cubeSheet';
import type { FiledEntry } from '../../../domain/field/entry';
import type { ListedItem } from '../../../domain/jobs/item';
import type { TimelineEvent } from '../../../domain/jobs/timeline';
import type { AuditRow } from '../../../server/audit/store';
import type { Challenge } from '../../../server/auth/store';
import type { Change } from '../../../server/changes/store';
import type { CustomerRow } from '../../../server/customers/store';
import type { EstimateRow } from '../../../server/estimates/store';
import type { ExportTicket } from '../../../server/exports/store';
import type { JobRow } from '../../../server/jobs/store';
import type { Mail } from '../../../server/mail/store';
import type { MediaRow } from '../../../server/media/store';
import type { TimeOffRow } from '../../../server/timeOff/store';
import type { Session } from '../../../server/sessions/store';
import type { UserRow } from '../../../server/users/store';
import type { Receipt } from '../../../server/writes/store';
import { Table } from './Table';

export const emptyTables = () => ({
  audit: new Table<AuditRow>(),
  challenges: new Table<Challenge>(),
  changes: new Table<Pick<Change, 'kind' | 'id' | 'counter'> & { companyId: string }>(),
  companies: new Table<Company>(),
  counters: new Table<number>(),
  crewHistory: new Table<string[]>(),
  cubeSheets: new Table<CubeSheet>(),
  customers: new Table<CustomerRow>(),
  entries: new Table<FiledEntry[]>(),
  estimates: new Table<EstimateRow>(),
  exportTickets: new Table<ExportTicket>(),
  inventories: new Table<readonly ListedItem[]>(),
  jobs: new Table<JobRow>(),
  mails: new Table<Mail>(),
  media: new Table<MediaRow>(),
  receipts: new Table<Receipt>(),
  sessions: new Table<Session>(),
  timelines: new Table<TimelineEvent[]>(),
  timeOff: new Table<TimeOffRow>(),
  trucks: new Table<Truck>(),
  users: new Table<UserRow>(),
});

export type Tables = ReturnType<typeof emptyTables>;

export const within = (tables: Tables, journal: (() => void)[]) =>
  Object.fromEntries(
    Object.entries(tables).map(([name, table]) => [name, table.within(journal)]),
  ) as Tables;
