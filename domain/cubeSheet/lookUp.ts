import { foldText } from '../search';
import type { CubeItem, CubeRoom } from './cubeSheet';

const COMMON_FURNITURE = 9;
const COMMON_BOXES = 2;

function withoutRepeats(items: readonly CubeItem[]): CubeItem[] {
  return [...new Map(items.map((item) => [`${item.cuFt} ${item.name}`, item])).values()];
}

/** Items from any room that hold every typed word, the closest first: for "box", a box before a box spring. */
export function searchCubeSheet(rooms: readonly CubeRoom[], typed: string): CubeItem[] {
  const words = foldText(typed)
    .split(/[\s,]+/)
    .filter(Boolean);
  const [first] = words;
  if (!first) return [];
  const rankOf = ({ name }: CubeItem) => {
    const [kind = ''] = foldText(name).split(',');
    if (kind === first) return 0;
    if (kind.endsWith(` ${first}`)) return 1;
    return ` ${kind}`.includes(` ${first}`) ? 2 : 3;
  };
  return withoutRepeats([...itemsForEveryRoom(rooms), ...rooms.flatMap((room) => room.items)])
    .filter(({ name }) => words.every((word) => foldText(name).includes(word)))
    .sort((a, b) => rankOf(a) - rankOf(b));
}

export const itemsForEveryRoom = (rooms: readonly CubeRoom[]): CubeItem[] =>
  rooms.filter((room) => room.everyRoom).flatMap((room) => room.items);

/** What to offer in a room of the home. "Bedroom 2" and "Guest bedroom" are both a Bedroom. */
export function itemsOfferedIn(rooms: readonly CubeRoom[], roomName: string) {
  const [closest] = rooms
    .filter((room) => !room.everyRoom && foldText(roomName).includes(foldText(room.name)))
    .sort((a, b) => b.name.length - a.name.length);
  const furniture = closest?.items ?? [];
  const boxes = itemsForEveryRoom(rooms);
  const common = [...furniture.slice(0, COMMON_FURNITURE), ...boxes];
  return {
    common: withoutRepeats(common).slice(0, COMMON_FURNITURE + COMMON_BOXES),
    all: withoutRepeats([...furniture, ...boxes]),
  };
}
