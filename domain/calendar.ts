import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// Dates are YYYY-MM-DD and times HH:MM, both on the company's wall clock. They stay strings so
// that the zone of the device or the server can never shift them.

export const MINUTES_PER_DAY = 24 * 60;

/** For pickers and formatters, which want a Date. Noon exists on every day in every zone. */
export const toLocalNoon = (date: string): Date => parseISO(`${date}T12:00`);
export const fromLocalDate = (local: Date): string => lightFormat(local, 'yyyy-MM-dd');

export const shiftDate = (date: string, days: number): string =>
  fromLocalDate(addDays(toLocalNoon(date), days));

export const daysBetween = (from: string, to: string): number =>
  differenceInCalendarDays(toLocalNoon(to), toLocalNoon(from));

/** Monday to Sunday, which keeps a weekend's moves together. */
export function weekOf(date: string): string[] {
  const monday = fromLocalDate(startOfISOWeek(toLocalNoon(date)));
  return Array.from({ length: 7 }, (_, days) => shiftDate(monday, days));
}

export const toMinutes = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Wraps past midnight. */
export const toTime = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
