import { Client } from 'pg';
import { beforeAll, expect, test } from 'vitest';
import { refused } from '../support/client';
import { newCompany } from '../support/company';
import { csvRows } from '../support/spreadsheets';
import { tabletFor } from '../support/tablet';
import { serverOn } from './onBothStores';

let now = new Date();
const clock = () => now;
const [postgres, memory] = [serverOn('postgres', { clock }), serverOn('memory', { clock })];
const ZONE = 'America/Los_Angeles';
const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };
const PERIODS = [
  OCTOBER,
  { from: '2026-11-01', to: '2026-11-30' },
  { from: '2026-10-28', to: '2026-11-01' },
  { from: '2026-10-31', to: '2026-11-03' },
];

// In Los Angeles, October ends at 07:00 UTC. The clocks go back that Sunday, so its week ends at 08:00.
const MOVES = [
  { answered: '2026-10-27T18:00:00Z', moveDate: '2026-10-30', actual: 4.25 },
  {
    answered: '2026-10-28T06:59:59Z',
    moveDate: '2026-10-31',
    actual: 7.5,
    scratches: 2,
    deliveryDate: '2026-11-02',
  },
  { answered: '2026-10-30T18:00:00Z', moveDate: '2026-10-31', cancelled: true },
  { answered: '2026-11-01T06:59:59Z', moveDate: '2026-10-31', actual: 3 },
  { answered: '2026-11-01T06:59:59Z', declined: true },
  { answered: '2026-11-01T07:00:00Z', moveDate: '2026-11-01', actual: 6.75, scratches: 1 },
  { answered: '2026-11-01T07:00:00Z', declined: true },
  { answered: '2026-11-02T07:59:59Z', moveDate: '2026-11-02' },
  { answered: '2026-11-02T08:00:00Z', moveDate: '2026-11-02', actual: 9 },
];

async function monthEnd(server) {
  now = new Date('2026-10-20T12:00:00Z');
  const company = await newCompany(server, ZONE);
  const { admin, sales, crew } = company;
  const trucks = [await company.addTruck(), await company.addTruck({ capacityCuFt: 800 })];
  const { id, ...terms } = await company.draftEstimate();

  for (const [
    n,
    { answered, moveDate, declined, cancelled, actual, scratches = 0, deliveryDate },
  ] of MOVES.entries()) {
    now = new Date(answered);
    const rep = n % 3 ? sales : admin;
    const estimate = await rep.post('/estimates', {
      ...terms,
      moveDate: moveDate ?? '2026-11-05',
      hours: 3.1 + n / 2,
      hourlyRate: 149.99,
    });
    const { version } = await rep.post(`/estimates/${estimate.id}/send`, { version: 1 });
    const booked = await rep.post(`/estimates/${estimate.id}/${declined ? 'decline' : 'accept'}`, {
      version,
    });
    if (declined) continue;
    const job = await admin.patch(`/jobs/${booked.id}`, {
      ...{ version: booked.version, truckId: trucks[n % 2].id, crewIds: [crew.id] },
      ...(deliveryDate && {
        deliveryDate,
        deliveryTruckId: trucks[0].id,
        deliveryCrewIds: [crew.id],
      }),
    });
    if (cancelled) await admin.post(`/jobs/${job.id}/cancel`, { version: job.version });
    if (!actual) continue;
    const tablet = tabletFor(crew, job).prepare().finish().atDelivery().arrive().scan();
    job.items.slice(0, scratches).forEach(tablet.scratch);
    await tablet.confirmHours(actual).sign().finish().send();
  }
  // Another company's work on the same days must count for nothing.
  await (await newCompany(server, ZONE)).assignedJob({}, { moveDate: '2026-10-31' });
  return company;
}

let company, standIn;
beforeAll(async () => {
  company = await monthEnd(postgres);
  standIn = await monthEnd(memory);
});
const reportsOf = ({ admin }, period) => admin.get(`/reports?${new URLSearchParams(period)}`);

// From the estimates and the crews' own entries, not from the columns that reports read.
const FACTS = `with
  answers as (
    select e.*, j.status = 'cancelled' as lost, timezone('${ZONE}', answered_at)::date as day
    from estimates e left join jobs j on j.estimate_id = e.id
    where e.company_id = $1 and timezone('${ZONE}', answered_at)::date between $2 and $3),
  delivered as (
    select j.number, j.date as day, e.hours,
      (select (entry->>'actual')::numeric from entries where job_id = j.id and entry->>'type' = 'hours_confirmed') as actual,
      (select count(*) from entries where job_id = j.id and entry->>'type' = 'condition' and entry->>'phase' = 'delivery') as harmed
    from jobs j join estimates e on e.id = j.estimate_id
    where j.company_id = $1 and j.status = 'delivered' and j.date between $2 and $3)`;
const WEEK = `greatest(date_trunc('week', day)::date, $2)::text as "from"`;
const INDEPENDENT_SQL = {
  booked: `select ${WEEK}, count(*)::int as jobs, sum(total_cents)::float8 / 100 as value,
    sum(case when lost then total_cents else 0 end)::float8 / 100 as "cancelledValue"
    from answers where status = 'accepted' group by 1 order by 1`,
  reps: `select u.name, sum((status = 'accepted')::int)::int as accepted, sum((status = 'declined')::int)::int as declined,
    round(100 * avg((status = 'accepted')::int))::int as "winRatePct",
    sum(total_cents * (status = 'accepted')::int)::float8 / 100 as value
    from answers join users u on u.id = created_by group by 1 order by value desc`,
  hours: `select ${WEEK}, count(*)::int as jobs, sum(hours)::float8 as estimated, sum(actual)::float8 as actual
    from delivered group by 1 order by 1`,
  trucks: `select t.name, count(*)::int as trips, count(distinct day)::int as "daysOut",
    round(100.0 * count(distinct day) / ($3 - $2 + 1), 1)::float8 as "usePct",
    round(100 * avg(total_cu_ft / capacity_cu_ft), 1)::float8 as "loadPct"
    from jobs j, lateral (values (truck_id, date), (delivery_truck_id, delivery_date)) as leg (truck, day), trucks t
    where t.id = truck and j.company_id = $1 and status <> 'cancelled' and day between $2 and $3 group by 1 order by 1`,
  damage: `select number, harmed::int as "newDamageCount" from delivered where harmed > 0 order by day desc`,
};

test.each(PERIODS)(
  'from $from to $to, each report equals an independent SQL calculation',
  async (period) => {
    const client = new Client(postgres.databaseUrl);
    await client.connect();
    const answers = [await reportsOf(company, period), await reportsOf(standIn, period)];
    for (const [name, query] of Object.entries(INDEPENDENT_SQL)) {
      const { rows } = await client.query(`${FACTS} ${query}`, [
        company.id,
        period.from,
        period.to,
      ]);
      expect(rows, name).not.toEqual([]);
      for (const reports of answers) {
        expect(
          reports[name].rows.filter((row) => row.jobs !== 0 && row.trips !== 0),
          name,
        ).toMatchObject(rows);
      }
    }
    await client.end();
  },
);

test('totals add the weeks up, quiet weeks are listed, and the CSV holds the same figures', async () => {
  const reports = await reportsOf(company, OCTOBER);
  expect(reports).toMatchObject({
    booked: { jobs: 4, value: 2258.86, cancelledValue: 598.46 },
    reps: { accepted: 4, declined: 1, winRatePct: 80, value: 2258.86 },
    hours: { jobs: 3, estimated: 11.3, actual: 14.75, overPct: 30.5 },
    trucks: { days: 31 },
    damage: { delivered: 3, damaged: 1, damagedPct: 33.3 },
  });
  expect(reports.booked.rows.map(({ jobs }) => jobs)).toEqual([0, 0, 0, 0, 4]);

  const lastRowOf = async (name) =>
    Object.values(
      csvRows(
        await company.admin.get(`/reports/${name}/export?${new URLSearchParams(OCTOBER)}`),
      ).at(-1),
    ).join();
  expect(await Promise.all(Object.keys(reports).map(lastRowOf))).toEqual([
    '2026-10-26,2026-10-31,4,2258.86,598.46',
    'Priya Nair,2,1,67,1129.43',
    '2026-10-26,2026-10-31,3,11.3,14.75',
    'Truck 2,1,3.2,2,21.3',
    '1002,2026-10-31,Elena Vasquez,2',
  ]);
});

test.each(['from=2026-11-02&to=2026-11-01', 'from=2001-01-01&to=2026-01-01', 'from=soon', ''])(
  'the period %j is refused',
  async (query) => {
    expect(await company.admin.send('GET', `/reports?${query}`)).toMatchObject(
      refused(400, 'invalid_input'),
    );
  },
);
