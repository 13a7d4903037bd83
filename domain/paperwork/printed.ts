import { toLocalNoon } from '../calendar';
import type { MoveType } from '../estimates/estimate';
import { wallClock } from '../zones';

const plain = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const DAY = { month: 'short', day: 'numeric', year: 'numeric' } as const;
const days = new Intl.DateTimeFormat('en-US', DAY);
const weekdays = new Intl.DateTimeFormat('en-US', { weekday: 'short', ...DAY });

const MOVE_TYPES = { local: 'Local', intrastate: 'Intrastate', interstate: 'Interstate' };

const date = (day: string) => days.format(toLocalNoon(day));

function time(at: string): string {
  const hour = Number(at.slice(0, 2));
  return `${hour % 12 || 12}:${at.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** How values read on paper, which is in English whatever the screen's language. */
export const printed = {
  number: (value: number) => plain.format(value),
  money: (amount: number) => dollars.format(amount),
  cuFt: (value: number) => `${plain.format(value)} cu ft`,
  lbs: (value: number) => `${plain.format(value)} lbs`,
  hours: (value: number) => `${plain.format(value)} ${value === 1 ? 'hour' : 'hours'}`,
  moveType: (type: MoveType) => MOVE_TYPES[type],
  /** May 13, 2027 */
  date,
  /** Thu, May 13, 2027 */
  fullDate: (day: string) => weekdays.format(toLocalNoon(day)),
  /** 8:00 AM */
  time,
  /** 8:00 AM – 12:00 PM */
  window: (start: string, end: string) => `${time(start)} – ${time(end)}`,
  /** May 13, 2027, 8:06 AM */
  timestamp(instant: Date | string, timeZone: string): string {
    const clock = wallClock(instant, timeZone);
    return `${date(clock.date)}, ${time(clock.time)}`;
  },
};
