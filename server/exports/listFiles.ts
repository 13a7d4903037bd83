import { OWN_ID_HEADER } from '../../domain/customerImport/report';
import type { EstimateQuery } from '../../domain/estimates/estimate';
import { countItems } from '../../domain/estimates/price';
import type { JobQuery } from '../../domain/jobs/job';
import { getAgreedRoute } from '../../domain/paperwork/route';
import type { Page, PageQuery } from '../../domain/values';
import { wallClock } from '../../domain/zones';
import { readCompany } from '../companies/readCompany';
import { listCustomers } from '../customers/readCustomers';
import { listEstimates } from '../estimates/readEstimates';
import { listJobs } from '../jobs/readJobs';
import type { View } from '../writes/work';
import { csvOf } from './csv';

export const ROWS_A_QUERY = 250;

export async function* everyPage<Query extends PageQuery, Row>(
  list: (view: View, query: Query, size: number) => Promise<Page<Row>>,
  view: View,
  query: NoInfer<Query>,
): AsyncGenerator<Row[]> {
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page: Page<Row> = await list(view, { ...query, cursor }, ROWS_A_QUERY);
    yield page.items;
    cursor = page.nextCursor;
  }
}

/** Names for ids, and instants on the company's clock in a form that a spreadsheet reads. */
async function wordsFor(view: View) {
  const { id: companyId, timeZone } = await readCompany(view);
  const named = [
    ...(await view.stores.users.list(companyId)),
    ...(await view.stores.trucks.list(companyId)),
  ];
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const name = (id: string | null) => id && names.get(id);
  return {
    name,
    crew: (ids: string[]) => ids.map(name).join(', '),
    when(instant: string | null) {
      const clock = instant ? wallClock(instant, timeZone) : null;
      return clock && `${clock.date} ${clock.time}`;
    },
  };
}

export async function* customersCsv(view: View, query: PageQuery = {}) {
  const { when } = await wordsFor(view);
  yield* csvOf(
    {
      Name: (row) => row.name,
      Phone: (row) => row.phone,
      Email: (row) => row.email,
      Notes: (row) => row.notes,
      Jobs: (row) => row.jobCount,
      Added: (row) => when(row.createdAt),
      [OWN_ID_HEADER]: (row) => row.id,
    },
    everyPage(listCustomers, view, query),
  );
}

export async function* estimatesCsv(view: View, query: EstimateQuery = {}) {
  const { name, when } = await wordsFor(view);
  yield* csvOf(
    {
      Customer: (row) => row.customerName,
      Status: (row) => row.status,
      'Move date': (row) => row.moveDate,
      'Move type': (row) => row.moveType,
      Origin: (row) => row.originAddress,
      Destination: (row) => row.destAddress,
      Items: (row) => countItems(row.lines),
      'Cubic feet': (row) => row.totalCuFt,
      Pounds: (row) => row.weightLbs,
      'Crew size': (row) => row.crewSize,
      Hours: (row) => row.hours,
      'Hourly rate ($)': (row) => row.hourlyRate,
      'Flat fees ($)': (row) => row.flatFees,
      'Discount (%)': (row) => row.discountPct,
      'Total ($)': (row) => row.total,
      Binding: (row) => (row.binding ? 'yes' : 'no'),
      Rep: (row) => name(row.createdBy),
      Written: (row) => when(row.createdAt),
      Sent: (row) => when(row.sentAt),
      Answered: (row) => when(row.answeredAt),
      Job: (row) => row.jobNumber,
      'Decline reason': (row) => row.declineReason,
    },
    everyPage(listEstimates, view, query),
  );
}

export async function* jobsCsv(view: View, query: JobQuery = {}) {
  const { name, crew, when } = await wordsFor(view);
  yield* csvOf(
    {
      Job: (row) => row.number,
      Customer: (row) => row.customerName,
      Phone: (row) => row.customerPhone,
      Status: (row) => row.status.replace('_', ' '),
      'Move date': (row) => row.date,
      'Window start': (row) => row.windowStart,
      'Window end': (row) => row.windowEnd,
      Origin: (row) => getAgreedRoute(row).origin,
      Destination: (row) => getAgreedRoute(row).dest,
      Truck: (row) => name(row.truckId),
      Crew: (row) => crew(row.crewIds),
      'Delivery date': (row) => row.deliveryDate,
      'Delivery truck': (row) => name(row.deliveryTruckId),
      'Delivery crew': (row) => crew(row.deliveryCrewIds),
      Items: (row) => row.itemCount,
      'Cubic feet': (row) => row.totalCuFt,
      'Estimated hours': (row) => row.hours,
      'Actual hours': (row) => row.actualHours,
      'Picked up': (row) => when(row.pickedUpAt),
      Delivered: (row) => when(row.deliveredAt),
      'Items missing': (row) => row.missingCount,
      'Items with new damage': (row) => row.newDamageCount,
    },
    everyPage(listJobs, view, query),
  );
}
