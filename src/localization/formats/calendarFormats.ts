import type { TFunction } from 'i18next';
import { daysBetween, toLocalNoon } from '../../../domain/calendar';
import { clockAtMinute, wallClock } from '../../../domain/zones';

type Instant = Date | string | number;

const NEARBY_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

const yearOf = (date: string) => date.slice(0, 4);
const hourOf = (time: string) => Number(time.slice(0, 2));
const dialHour = (time: string) => hourOf(time) % 12 || 12;
const dial = (time: string) => `${dialHour(time)}:${time.slice(3)}`;

/** Dates are YYYY-MM-DD and times HH:MM. Instants are shown on the clock of `timeZone`. */
export function calendarFormats(locale: string, t: TFunction, timeZone: string) {
  function dateIn(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(locale, options);
    return (date: string) => format.format(toLocalNoon(date));
  }
  const monthAndDay = { month: 'short', day: 'numeric' } as const;
  // Cached for a minute, since Intl is slow and every date on a screen is compared with today.
  let cachedToday = { minute: 0, date: '' };
  function today() {
    const minute = Math.floor(Date.now() / 60_000);
    if (minute !== cachedToday.minute)
      cachedToday = { minute, date: clockAtMinute(minute, timeZone).date };
    return cachedToday.date;
  }

  function withYearUnlessCurrent(options: Intl.DateTimeFormatOptions) {
    const [bare, withYear] = [dateIn(options), dateIn({ ...options, year: 'numeric' })];
    return (date: string) => (yearOf(date) === yearOf(today()) ? bare(date) : withYear(date));
  }
  const formatDateWithYear = dateIn({ ...monthAndDay, year: 'numeric' });
  const shortDate = withYearUnlessCurrent(monthAndDay);
  const date = withYearUnlessCurrent({ weekday: 'short', ...monthAndDay });

  function nearbyName(day: string) {
    const nearby = NEARBY_DAYS[daysBetween(today(), day) + 1];
    return nearby && t(`common.calendar.${nearby}`);
  }

  const [am, pm] = [t('common.calendar.am'), t('common.calendar.pm')];
  const halfOfDay = (at: string) => (hourOf(at) < 12 ? am : pm);
  // The no-break space keeps "PM" on the same line as its time.
  const time = (at: string) => `${dial(at)}\u00a0${halfOfDay(at)}`;

  return {
    /** May 13 */
    shortDate,
    /** May 13, whatever the year */
    monthAndDay: dateIn(monthAndDay),
    /** Thu, May 13 */
    date,
    /** Thu, May 13, 2027 */
    fullDate: dateIn({ weekday: 'short', ...monthAndDay, year: 'numeric' }),
    /** Thu */
    weekday: dateIn({ weekday: 'short' }),
    /** Yesterday, Today, Tomorrow, or else the date. */
    day: (day: string) => nearbyName(day) ?? date(day),
    /** Today · Thu, May 13 */
    dayAndDate: (day: string) => [nearbyName(day), date(day)].filter(Boolean).join(' · '),
    /** May 13 – May 15, or Dec 28, 2026 – Jan 3, 2027 */
    dateRange(from: string, to: string) {
      const formatDate = yearOf(from) === yearOf(to) ? shortDate : formatDateWithYear;
      return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
    },
    /** 8:00 AM */
    time,
    /** 8:06 AM, whatever the day */
    timeOf: (instant: Instant) => time(wallClock(instant, timeZone).time),
    /** 8:00 */
    dial,
    /** 8 AM */
    hour: (at: string) => `${dialHour(at)} ${halfOfDay(at)}`,
    /** 8:00 – 11:30 AM, or 8:00 AM – 12:00 PM */
    window(start: string, end: string) {
      const withinHalfDay = start <= end && halfOfDay(start) === halfOfDay(end);
      return `${withinHalfDay ? dial(start) : time(start)} – ${time(end)}`;
    },
    /** 8:06 AM if it was today, or else May 10, 8:06 AM */
    timestamp(instant: Instant) {
      const clock = wallClock(instant, timeZone);
      if (clock.date === today()) return time(clock.time);
      return `${shortDate(clock.date)}, ${time(clock.time)}`;
    },
  };
}
