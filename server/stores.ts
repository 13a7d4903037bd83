import type { AuditStore } from './audit/store';
import type { ChallengeStore } from './auth/store';
import type { ChangeStore } from './changes/store';
import type { CompanyStore } from './companies/store';
import type { CubeSheetStore } from './cubeSheet/store';
import type { CustomerStore } from './customers/store';
import type { EntryStore } from './entries/store';
import type { EstimateStore } from './estimates/store';
import type { ExportTicketStore } from './exports/store';
import type { JobStore } from './jobs/store';
import type { MailStore } from './mail/store';
import type { MediaStore } from './media/store';
import type { ReportStore } from './reports/store';
import type { ScheduleStore } from './schedule/store';
import type { SessionStore } from './sessions/store';
import type { TaskStore } from './tasks/store';
import type { Limiters } from './throttle/limiters';
import type { TimeOffStore } from './timeOff/store';
import type { LooseEndStore } from './today/store';
import type { TruckStore } from './trucks/store';
import type { UserStore } from './users/store';
import type { ReceiptStore } from './writes/store';

export interface Stores {
  audit: AuditStore;
  challenges: ChallengeStore;
  changes: ChangeStore;
  companies: CompanyStore;
  cubeSheets: CubeSheetStore;
  customers: CustomerStore;
  entries: EntryStore;
  estimates: EstimateStore;
  exportTickets: ExportTicketStore;
  jobs: JobStore;
  looseEnds: LooseEndStore;
  mails: MailStore;
  media: MediaStore;
  receipts: ReceiptStore;
  reports: ReportStore;
  schedule: ScheduleStore;
  sessions: SessionStore;
  tasks: TaskStore;
  timeOff: TimeOffStore;
  trucks: TruckStore;
  users: UserStore;
}

/** Statements run in the order of the calls, so independent ones can be sent without waiting. */
export interface Transaction extends Stores {
  /** Waits until no other transaction holds `name`, then holds it to the end of this one. */
  lock(name: string): Promise<void>;
}

export interface Database {
  stores: Stores;
  transaction<Result>(work: (stores: Transaction) => Promise<Result>): Promise<Result>;
  /** Tells of commits by any process. Null means that some may have been missed. */
  onChange(listener: (companyId: string | null) => void): void;
  /** Counts tries across all processes. */
  limiter: Limiters;
  ping(): Promise<void>;
  close(): Promise<void>;
}
