import { groupBy } from '../groupBy';
import { foldText } from '../search';
import type { EstimateLine } from './estimate';

export const linesByRoom = <Line extends { room: string }>(lines: readonly Line[]) =>
  groupBy(lines, (line) => line.room);

/** More of what a room already holds raises that line's quantity. */
export function addLine(lines: readonly EstimateLine[], added: EstimateLine): EstimateLine[] {
  const same = lines.find(
    ({ room, name, cuFtEach }) =>
      room === added.room && name === added.name && cuFtEach === added.cuFtEach,
  );
  return same ? replaceLine(lines, { ...same, qty: same.qty + added.qty }) : [...lines, added];
}

export const replaceLine = (lines: readonly EstimateLine[], changed: EstimateLine) =>
  lines.map((line) => (line.id === changed.id ? changed : line));

/** "kitchen" is the Kitchen, not a second room. */
export const roomNamed = (typed: string, rooms: readonly string[]): string =>
  rooms.find((room) => foldText(room) === foldText(typed)) ?? typed;

/** "Bedroom 3", in a home that has a Bedroom and a Bedroom 2. */
export function anotherRoomLike(room: string, rooms: readonly string[]): string {
  const kind = room.replace(/ \d+$/, '');
  let nth = 2;
  while (rooms.includes(`${kind} ${nth}`)) nth += 1;
  return `${kind} ${nth}`;
}
