import { daysBetween } from '../../domain/calendar';
import { winRatePct } from '../../domain/estimates/pipeline';
import { sumExactly } from '../../domain/money';
import { weeksOf } from '../../domain/reports/periods';
import { percentOf, type Period, type Reports } from '../../domain/reports/report';
import { readCompany } from '../companies/readCompany';
import type { View } from '../writes/work';

const DAMAGED_JOBS_SHOWN = 10;

const totalsOf = <Key extends string>(
  rows: readonly Record<NoInfer<Key>, number>[],
  keys: readonly Key[],
) =>
  Object.fromEntries(keys.map((key) => [key, sumExactly(rows.map((row) => row[key]))])) as Record<
    Key,
    number
  >;

/** A week in which nothing happened is there too, with zeros. */
const byWeek = <Key extends string>(
  period: Period,
  days: readonly (Record<NoInfer<Key>, number> & { date: string })[],
  keys: readonly Key[],
) => ({
  ...totalsOf(days, keys),
  rows: weeksOf(period).map((week) => ({
    ...week,
    ...totalsOf(
      days.filter(({ date }) => date >= week.from && date <= week.to),
      keys,
    ),
  })),
});

export async function bookedReport(view: View, period: Period): Promise<Reports['booked']> {
  const { id, timeZone } = await readCompany(view);
  const days = await view.stores.reports.bookings(id, period, timeZone);
  return byWeek(period, days, ['jobs', 'value', 'cancelledValue']);
}

export async function repsReport(view: View, period: Period): Promise<Reports['reps']> {
  const { id, timeZone } = await readCompany(view);
  const team = await view.stores.users.list(id);
  const rows = (await view.stores.reports.answers(id, period, timeZone))
    .map((rep) => ({
      ...rep,
      name: team.find((person) => person.id === rep.id)?.name ?? '',
      winRatePct: winRatePct(rep.accepted, rep.declined),
    }))
    .sort((a, b) => b.value - a.value || a.name.localeCompare(b.name));
  const totals = totalsOf(rows, ['accepted', 'declined', 'value']);
  return { ...totals, winRatePct: winRatePct(totals.accepted, totals.declined), rows };
}

export async function hoursReport(
  { stores, user }: View,
  period: Period,
): Promise<Reports['hours']> {
  const days = await stores.reports.hours(user.companyId, period);
  const hours = byWeek(period, days, ['jobs', 'estimated', 'actual']);
  return {
    ...hours,
    overPct: percentOf(sumExactly([hours.actual, -hours.estimated]), hours.estimated),
  };
}

export async function trucksReport(
  { stores, user }: View,
  period: Period,
): Promise<Reports['trucks']> {
  const days = daysBetween(period.from, period.to) + 1;
  const used = await stores.reports.trips(user.companyId, period);
  const rows = (await stores.trucks.list(user.companyId)).flatMap(
    ({ id, name, active, capacityCuFt }) => {
      const { trips = 0, daysOut = 0, cuFt = 0 } = used.find((truck) => truck.id === id) ?? {};
      if (!active && trips === 0) return [];
      const loadPct = percentOf(cuFt, trips * capacityCuFt);
      return { id, name, trips, daysOut, usePct: percentOf(daysOut, days), loadPct };
    },
  );
  return { days, rows: rows.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true })) };
}

export async function damageReport(
  { stores, user }: View,
  period: Period,
  limit = Infinity,
): Promise<Reports['damage']> {
  const counts = await stores.reports.deliveries(user.companyId, period);
  const rows = await stores.reports.damagedJobs(
    user.companyId,
    period,
    Math.min(limit, counts.damaged),
  );
  return { ...counts, damagedPct: percentOf(counts.damaged, counts.delivered), rows };
}

export async function readReports(view: View, period: Period): Promise<Reports> {
  const [booked, reps, hours, trucks, damage] = await Promise.all([
    bookedReport(view, period),
    repsReport(view, period),
    hoursReport(view, period),
    trucksReport(view, period),
    damageReport(view, period, DAMAGED_JOBS_SHOWN),
  ]);
  return { booked, reps, hours, trucks, damage };
}
