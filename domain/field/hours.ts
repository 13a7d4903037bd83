import { z } from 'zod';
import { typedNumber } from '../typedNumber';
import { decimal } from '../values';
import type { PhaseRecord } from './phaseRecord';

const MIN_HOURS = 0.5;
// More than an estimate's 24, since a long move is worked over several days.
const MAX_HOURS = 200;
export const workedHoursSchema = decimal(MIN_HOURS, MAX_HOURS);

const HOURS_AND_MINUTES = /^\s*(\d+)\s*[:h]\s*([0-5]\d)\s*(?:m|min)?\s*$/i;

/** Accepts decimal hours ("3.5"), or hours and minutes ("3:30", "3 h 30 min"). */
export const typedHoursSchema = z
  .string()
  .transform((typed) => {
    const [, hours, minutes] = HOURS_AND_MINUTES.exec(typed) ?? [];
    return hours === undefined ? typed : (Number(hours) + Number(minutes) / 60).toFixed(2);
  })
  .pipe(typedNumber(workedHoursSchema));

const MS_PER_MINUTE = 60_000;
/** A longer gap between loading and unloading is a night or storage, not a drive. */
const LONGEST_DRIVE_MINUTES = 8 * 60;

/** In minutes, each part less its breaks. */
export interface TimeWorked {
  loading: number;
  driving: number;
  unloading: number;
  breaks: number;
  total: number;
  /** The total to the nearest quarter of an hour, for the crew lead to confirm or correct. */
  suggestedHours: number;
}

interface Move {
  pickup: PhaseRecord;
  delivery: PhaseRecord;
  /** Set when the delivery is a trip of its own, with other work in between. */
  deliveryDate: string | null;
}

type Span = [from: number, to: number];

// Two tablets' clocks can disagree, so a span may run backwards. It then counts for nothing.
const lengthOf = ([from, to]: Span) => Math.max(0, to - from) / MS_PER_MINUTE;
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The time from arrival at the pickup to Finish at the delivery, or to `now` until then. */
export function timeWorked({ pickup, delivery, deliveryDate }: Move, now: string): TimeWorked {
  const span = (from: string | null, to: string | null): Span => [
    Date.parse(from ?? now),
    Date.parse(to ?? now),
  ];
  const pauses = [...pickup.breaks, ...delivery.breaks].map((pause) =>
    span(pause.startedAt, pause.endedAt),
  );
  function split([from, to]: Span) {
    const whole = Math.floor(lengthOf([from, to]));
    const inside = pauses.map(([start, end]) =>
      lengthOf([Math.max(start, from), Math.min(end, to)]),
    );
    const paused = Math.min(whole, Math.round(sum(inside)));
    return { worked: whole - paused, paused };
  }

  const gap = span(pickup.finishedAt, delivery.arrivedAt);
  const isDrive = deliveryDate === null && lengthOf(gap) <= LONGEST_DRIVE_MINUTES;
  const loading = split(span(pickup.arrivedAt, pickup.finishedAt));
  const driving = split(isDrive ? gap : [0, 0]);
  const unloading = split(span(delivery.arrivedAt, delivery.finishedAt));
  const total = loading.worked + driving.worked + unloading.worked;
  return {
    loading: loading.worked,
    driving: driving.worked,
    unloading: unloading.worked,
    breaks: loading.paused + driving.paused + unloading.paused,
    total,
    suggestedHours: Math.min(MAX_HOURS, Math.max(MIN_HOURS, Math.round(total / 15) / 4)),
  };
}
