import type { Period, ReportName } from '../../domain/reports/report';
import { csvOf, type CsvColumns } from '../exports/csv';
import type { View } from '../writes/work';
import { bookedReport, damageReport, hoursReport, repsReport, trucksReport } from './readReports';

const fileOf =
  <Row>(read: (view: View, period: Period) => Promise<{ rows: Row[] }>, columns: CsvColumns<Row>) =>
  async (view: View, period: Period) =>
    csvOf(columns, [(await read(view, period)).rows]);

const week: CsvColumns<Period> = { From: (row) => row.from, To: (row) => row.to };

export const reportFiles = {
  booked: fileOf(bookedReport, {
    ...week,
    Jobs: (row) => row.jobs,
    'Booked value ($)': (row) => row.value,
    'Cancelled since ($)': (row) => row.cancelledValue,
  }),
  reps: fileOf(repsReport, {
    Rep: (row) => row.name,
    Accepted: (row) => row.accepted,
    Declined: (row) => row.declined,
    'Win rate (%)': (row) => row.winRatePct,
    'Booked value ($)': (row) => row.value,
  }),
  hours: fileOf(hoursReport, {
    ...week,
    Jobs: (row) => row.jobs,
    'Estimated hours': (row) => row.estimated,
    'Actual hours': (row) => row.actual,
  }),
  trucks: fileOf(trucksReport, {
    Truck: (row) => row.name,
    'Days out': (row) => row.daysOut,
    'Days out (%)': (row) => row.usePct,
    Trips: (row) => row.trips,
    'Average load (%)': (row) => row.loadPct,
  }),
  damage: fileOf(damageReport, {
    Job: (row) => row.number,
    'Move date': (row) => row.date,
    Customer: (row) => row.customerName,
    'Items with new damage': (row) => row.newDamageCount,
  }),
} satisfies Record<ReportName, unknown>;
