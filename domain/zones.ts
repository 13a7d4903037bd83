// The only module that knows about time zones. It keeps to what Hermes has of Intl.

// Node and Chrome report these deprecated identifiers, which Hermes rejects on iOS.
const RENAMED_ZONES = new Map([
  ['Africa/Asmera', 'Africa/Asmara'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Catamarca', 'America/Argentina/Catamarca'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Cordoba', 'America/Argentina/Cordoba'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Jujuy', 'America/Argentina/Jujuy'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
  ['America/Mendoza', 'America/Argentina/Mendoza'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Atlantic/Faeroe', 'Atlantic/Faroe'],
]);

const resolveZoneName = (name: string): string => RENAMED_ZONES.get(name) ?? name;

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string): Intl.DateTimeFormat {
  let clock = clocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone: resolveZoneName(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    clocks.set(timeZone, clock);
  }
  return clock;
}

export interface WallClock {
  date: string;
  time: string;
}

/** What the calendar and the clock on the wall show in `timeZone` at an instant. */
export function wallClock(instant: Date | string | number, timeZone: string): WallClock {
  const parts = clockIn(timeZone).formatToParts(new Date(instant));
  const part = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  // On iOS, Hermes can return one digit for `hour: '2-digit'`.
  const time = `${part.hour}:${part.minute}`.padStart('HH:MM'.length, '0');
  return { date: `${part.year}-${part.month}-${part.day}`, time };
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: resolveZoneName(name) }));
  } catch {
    return false;
  }
}

const MINUTE_MS = 60_000;

export const clockAtMinute = (minute: number, timeZone: string): WallClock =>
  wallClock(minute * MINUTE_MS, timeZone);

const asIfUtc = ({ date, time }: WallClock) => Date.parse(`${date}T${time}:00Z`) / MINUTE_MS;
const shownAt = (minute: number, timeZone: string) => asIfUtc(clockAtMinute(minute, timeZone));

const offsets = new Map<string, number[]>();

/** Minutes ahead of UTC a day before and a day after a date. Intl is too slow to ask each time. */
function offsetsAround(date: string, timeZone: string): number[] {
  const key = `${timeZone} ${date}`;
  let found = offsets.get(key);
  if (!found) {
    const noon = asIfUtc({ date, time: '12:00' });
    found = [noon - 36 * 60, noon + 36 * 60].map((minute) => shownAt(minute, timeZone) - minute);
    offsets.set(key, found);
  }
  return found;
}

/** The first minute since 1970 at which the clock in `timeZone` has reached this date and time. */
export function minuteAt(clock: WallClock, timeZone: string): number {
  const wanted = asIfUtc(clock);
  const [before = 0, after = 0] = offsetsAround(clock.date, timeZone);
  let minute = wanted - Math.max(before, after);
  // Every zone changes its clocks on a quarter hour, and by whole quarters.
  while (before !== after && shownAt(minute, timeZone) < wanted) {
    minute = Math.min(minute + 15 - (minute % 15), wanted - Math.min(before, after));
  }
  return minute;
}
