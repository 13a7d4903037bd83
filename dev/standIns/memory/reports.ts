import type { Period } from '../../../domain/reports/report';
import { sumExactly } from '../../../domain/money';
import { tripsOfAll } from '../../../domain/schedule/trips';
import { wallClock } from '../../../domain/zones';
import type { ExportTicketStore } from '../../../server/exports/store';
import type { ReportStore } from '../../../server/reports/store';
import type { Tables } from './tables';

const within = ({ from, to }: Period, date: string) => date >= from && date <= to;

export function reportStore({ customers, estimates, jobs, trucks }: Tables): ReportStore {
  const answered = (companyId: string, period: Period, timeZone: string) =>
    estimates
      .where((row) => row.companyId === companyId)
      .map((row) => ({
        ...row,
        date: row.answeredAt ? wallClock(row.answeredAt, timeZone).date : '',
      }))
      .filter(({ date }) => within(period, date));
  const delivered = (companyId: string, period: Period) =>
    jobs.where(
      (job) =>
        job.companyId === companyId && job.status === 'delivered' && within(period, job.date),
    );
  const damaged = (companyId: string, period: Period) =>
    delivered(companyId, period).filter((job) => job.newDamageCount > 0);

  return {
    bookings: async (...scope) =>
      answered(...scope).flatMap(({ id, date, total }) =>
        jobs
          .where((job) => job.estimateId === id)
          .map(({ status }) => ({
            date,
            jobs: 1,
            value: total,
            cancelledValue: status === 'cancelled' ? total : 0,
          })),
      ),
    async answers(...scope) {
      const rows = answered(...scope);
      return [...new Set(rows.map((row) => row.createdBy))].map((id) => {
        const own = rows.filter((row) => row.createdBy === id);
        const won = own.filter((row) => row.status === 'accepted').map((row) => row.total);
        return {
          id,
          accepted: won.length,
          declined: own.length - won.length,
          value: sumExactly(won),
        };
      });
    },
    hours: async (...scope) =>
      delivered(...scope).flatMap(({ date, hours, actualHours }) =>
        actualHours === null ? [] : { date, jobs: 1, estimated: hours, actual: actualHours },
      ),
    async trips(companyId, period) {
      const all = tripsOfAll(jobs.where((job) => job.status !== 'cancelled'));
      return trucks
        .where((truck) => truck.companyId === companyId)
        .map(({ id }) => {
          const own = all.filter((trip) => trip.truckId === id && within(period, trip.date));
          const cuFt = sumExactly(own.map((trip) => trip.job.totalCuFt));
          return {
            id,
            trips: own.length,
            daysOut: new Set(own.map((trip) => trip.date)).size,
            cuFt,
          };
        });
    },
    deliveries: async (...scope) => ({
      delivered: delivered(...scope).length,
      damaged: damaged(...scope).length,
    }),
    damagedJobs: async (companyId, period, limit) =>
      damaged(companyId, period)
        .sort((a, b) => b.date.localeCompare(a.date) || b.number - a.number)
        .slice(0, limit)
        .map(({ id, number, date, newDamageCount, customerId }) => ({
          id,
          number,
          date,
          newDamageCount,
          customerName: customers.at(customerId).name,
        })),
  };
}

export const exportTicketStore = ({ exportTickets }: Tables): ExportTicketStore => ({
  put: async (ticket) => exportTickets.put(ticket.userId, ticket),
  async take(ticketHash) {
    const [ticket] = exportTickets.where((row) => row.ticketHash === ticketHash);
    exportTickets.remove((row) => row === ticket);
    return ticket;
  },
});
