import { PixelRatio } from 'react-native';
import { MINUTES_PER_DAY } from '../../../../domain/calendar';
import type { Span } from '../../../../domain/schedule/conflicts';
import type { Trip } from '../../../../domain/schedule/trips';
import type { Stint, TruckDay } from '../../../../domain/schedule/truckDays';

// The grid grows with the text on it.
const scaled = (points: number) => Math.round(points * Math.max(1, PixelRatio.getFontScale()));

export const HOUR_HEIGHT = scaled(60);
export const DAY_HEIGHT = 24 * HOUR_HEIGHT;
export const HEADER_HEIGHT = scaled(64);
export const GUTTER_WIDTH = scaled(56);
const NARROWEST_LANE = scaled(134);
const CARD_GAP = 4;
/** A card is never drawn shorter than this, so that it can be read and pressed. */
const SHORTEST_MINUTES = 60;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TruckColumn extends TruckDay {
  left: number;
  width: number;
  /** Boxes are from the column's top left corner. */
  cards: { trip: Trip; box: Box }[];
}

export const yOf = (minute: number) => (minute / 60) * HOUR_HEIGHT;
export const minuteOf = (y: number) => (y / HOUR_HEIGHT) * 60;

function drawn(span: Span): Span {
  const start = Math.min(span.start, MINUTES_PER_DAY - SHORTEST_MINUTES);
  return { start, end: Math.max(span.end, start + SHORTEST_MINUTES) };
}

export function boxOf(span: Span, left: number, width: number): Box {
  const { start, end } = drawn(span);
  return {
    left: left + CARD_GAP,
    width: width - 2 * CARD_GAP,
    top: yOf(start) + CARD_GAP / 2,
    height: yOf(end - start) - CARD_GAP,
  };
}

/** Runs of cards that overlap, each run as lanes to be drawn side by side. */
function runsOf(stints: readonly Stint[]): Stint[][][] {
  const runs: Stint[][][] = [];
  let lanes: Stint[][] = [];
  for (const stint of [...stints].sort((a, b) => a.start - b.start)) {
    const isClear = (lane: Stint[]) =>
      lane.every((other) => drawn(other).end <= drawn(stint).start);
    if (lanes.every(isClear)) runs.push((lanes = []));
    const lane = lanes.find(isClear);
    if (lane) lane.push(stint);
    else lanes.push([stint]);
  }
  return runs;
}

/** Columns share the room, and narrow to compact cards before they overflow it. */
export function layOut(days: readonly TruckDay[], room: number): TruckColumn[] {
  const laned = days.map((day) => {
    const runs = runsOf(day.stints);
    return { day, runs, lanes: Math.max(1, ...runs.map((run) => run.length)) };
  });
  const allLanes = laned.reduce((sum, { lanes }) => sum + lanes, 0);
  const laneWidth = Math.max(NARROWEST_LANE, room / allLanes);

  let right = 0;
  return laned.map(({ day, runs, lanes }) => {
    const width = lanes * laneWidth;
    right += width;
    const cards = runs.flatMap((run) =>
      run.flatMap((lane, index) =>
        lane.map((stint) => ({
          trip: stint.trip,
          box: boxOf(stint, (index * width) / run.length, width / run.length),
        })),
      ),
    );
    return { ...day, left: right - width, width, cards };
  });
}
