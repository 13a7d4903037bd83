import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Parts } from '../../../server/parts';
import type { Database, Stores } from '../../../server/stores';
import { limitersBy } from '../../../server/throttle/limiters';
import { inProcessTasks } from '../inProcessTasks';
import { challengeStore, sessionStore, userStore } from './accounts';
import { auditStore } from './audit';
import { companyStore, truckStore } from './companies';
import { cubeSheetStore } from './cubeSheets';
import { customerStore } from './customers';
import { estimateStore } from './estimates';
import { entryStore, mediaStore } from './field';
import { jobStore } from './jobs';
import { looseEndStore } from './looseEnds';
import { mailStore } from './mail';
import { exportTicketStore, reportStore } from './reports';
import { scheduleStore, timeOffStore } from './schedule';
import { changeStore, receiptStore } from './sync';
import { emptyTables, within, type Tables } from './tables';

type Step = () => void;

/** Stands in for PostgreSQL and its task queue. A transaction is one lock and a rollback. */
export function openMemory(log: Logger): Pick<Parts, 'database' | 'tasks'> {
  const all = emptyTables();
  const tasks = inProcessTasks(log);
  const listeners: ((companyId: string) => void)[] = [];
  const inTurn = pLimit(1);

  const storesOn = (tables: Tables, onCommit: (step: Step) => void): Stores => ({
    audit: auditStore(tables),
    challenges: challengeStore(tables),
    changes: changeStore(tables, (id) => onCommit(() => listeners.forEach((tell) => tell(id)))),
    companies: companyStore(tables),
    cubeSheets: cubeSheetStore(tables),
    customers: customerStore(tables),
    entries: entryStore(tables),
    estimates: estimateStore(tables),
    exportTickets: exportTicketStore(tables),
    jobs: jobStore(tables),
    looseEnds: looseEndStore(tables),
    mails: mailStore(tables),
    media: mediaStore(tables),
    receipts: receiptStore(tables),
    reports: reportStore(tables),
    schedule: scheduleStore(tables),
    sessions: sessionStore(tables),
    tasks: { add: async (name, recordId) => onCommit(() => tasks.add(name, recordId)) },
    timeOff: timeOffStore(tables),
    trucks: truckStore(tables),
    users: userStore(tables),
  });

  const database: Database = {
    stores: storesOn(all, (step) => step()),
    transaction: (work) =>
      inTurn(async () => {
        const undo: Step[] = [];
        const afterCommit: Step[] = [];
        const stores = storesOn(within(all, undo), (step) => afterCommit.push(step));
        const result = await work({ ...stores, lock: async () => undefined }).catch(
          (error: unknown) => {
            undo.reverse().forEach((step) => step());
            throw error;
          },
        );
        afterCommit.forEach((step) => step());
        return result;
      }),
    onChange: (listener) => void listeners.push(listener),
    limiter: limitersBy((limit) => new RateLimiterMemory(limit)),
    ping: async () => undefined,
    close: async () => undefined,
  };
  return { database, tasks };
}
