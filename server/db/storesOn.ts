import { auditQueries } from '../audit/queries';
import { challengeQueries } from '../auth/queries';
import { changeQueries } from '../changes/queries';
import { companyQueries } from '../companies/queries';
import { cubeSheetQueries } from '../cubeSheet/queries';
import { customerQueries } from '../customers/queries';
import { entryQueries } from '../entries/queries';
import { estimateQueries } from '../estimates/queries';
import { exportTicketQueries } from '../exports/queries';
import { jobQueries } from '../jobs/queries';
import { mailQueries } from '../mail/queries';
import { mediaQueries } from '../media/queries';
import { reportQueries } from '../reports/queries';
import { scheduleQueries } from '../schedule/queries';
import { sessionQueries } from '../sessions/queries';
import type { Stores } from '../stores';
import { taskQueries } from '../tasks/queries';
import { timeOffQueries } from '../timeOff/queries';
import { looseEndQueries } from '../today/queries';
import { truckQueries } from '../trucks/queries';
import { userQueries } from '../users/queries';
import { receiptQueries } from '../writes/queries';
import type { Db } from './drizzle';

export const storesOn = (db: Db): Stores => ({
  audit: auditQueries(db),
  challenges: challengeQueries(db),
  changes: changeQueries(db),
  companies: companyQueries(db),
  cubeSheets: cubeSheetQueries(db),
  customers: customerQueries(db),
  entries: entryQueries(db),
  estimates: estimateQueries(db),
  exportTickets: exportTicketQueries(db),
  jobs: jobQueries(db),
  looseEnds: looseEndQueries(db),
  mails: mailQueries(db),
  media: mediaQueries(db),
  receipts: receiptQueries(db),
  reports: reportQueries(db),
  schedule: scheduleQueries(db),
  sessions: sessionQueries(db),
  tasks: taskQueries(db),
  timeOff: timeOffQueries(db),
  trucks: truckQueries(db),
  users: userQueries(db),
});
