import { shiftDate, toLocalNoon } from '../calendar';
import type { Period } from './report';

const daysSinceMonday = (date: string) => (toLocalNoon(date).getDay() + 6) % 7;
const monthStart = (date: string) => `${date.slice(0, 7)}-01`;
const yearStart = (date: string) => `${date.slice(0, 4)}-01-01`;

const soFar = (startOf: (date: string) => string) => (today: string) => ({
  from: startOf(today),
  to: today,
});
const previous = (startOf: (date: string) => string) => (today: string) =>
  soFar(startOf)(shiftDate(startOf(today), -1));

export const PERIODS = {
  twelveWeeks: soFar((today) => shiftDate(today, -daysSinceMonday(today) - 11 * 7)),
  thisMonth: soFar(monthStart),
  lastMonth: previous(monthStart),
  thisYear: soFar(yearStart),
  lastYear: previous(yearStart),
} satisfies Record<string, (today: string) => Period>;
export type PeriodName = keyof typeof PERIODS;

/** Monday to Sunday, with the first and the last cut to the period. */
export function weeksOf({ from, to }: Period): Period[] {
  const weeks: Period[] = [];
  for (let start = from; start <= to;) {
    const sunday = shiftDate(start, 6 - daysSinceMonday(start));
    weeks.push({ from: start, to: sunday < to ? sunday : to });
    start = shiftDate(sunday, 1);
  }
  return weeks;
}
