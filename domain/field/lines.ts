import { foldText } from '../search';
import type { WorkItem } from './work';

/** Items of one name in one room, which the crew counts together. */
export interface Line {
  key: string;
  name: string;
  room: string;
  items: WorkItem[];
  scanned: WorkItem[];
  absent: WorkItem[];
  left: WorkItem[];
  /** Empty while none is scanned. */
  lastScannedAt: string;
}

const STATES = ['left', 'absent', 'scanned'] as const;
export type ScanState = (typeof STATES)[number];

export function stateOfItem({ scanned, absentReason }: WorkItem): ScanState {
  if (scanned) return 'scanned';
  return absentReason === null ? 'left' : 'absent';
}

/** That of its least settled item. */
export const stateOfLine = (line: Line): ScanState =>
  STATES.find((state) => line[state].length > 0) ?? 'scanned';

function createLine({ name, room }: WorkItem): Line {
  const key = `${room}\n${name}`;
  return { key, name, room, items: [], scanned: [], absent: [], left: [], lastScannedAt: '' };
}

/** In the inventory's order. */
export function linesOf(items: readonly WorkItem[]): Line[] {
  const lines = new Map<string, Line>();
  let line: Line | undefined;
  for (const item of items) {
    // A line's items are usually adjacent, which saves most of the lookups.
    if (line?.name !== item.name || line.room !== item.room) {
      const emptyLine = createLine(item);
      line = lines.get(emptyLine.key) ?? emptyLine;
      lines.set(line.key, line);
    }
    line.items.push(item);
    line[stateOfItem(item)].push(item);
    if (item.scannedAt && item.scannedAt > line.lastScannedAt) line.lastScannedAt = item.scannedAt;
  }
  return [...lines.values()];
}

/** The lines whose name or room holds every typed word, or that have an item of that number. */
export function searchLines(lines: readonly Line[], typed: string): readonly Line[] {
  const words = foldText(typed)
    .split(/[\s#]+/)
    .filter(Boolean);
  if (words.length === 0) return lines;
  return lines.filter(({ name, room, items }) => {
    const text = foldText(`${name} ${room}`);
    return words.every(
      (word) => text.includes(word) || items.some(({ number }) => number === Number(word)),
    );
  });
}

const latestFirst = (a: Line, b: Line) =>
  Number(a.lastScannedAt < b.lastScannedAt) - Number(a.lastScannedAt > b.lastScannedAt);

/** What is left, what stays behind, then what is done, each with its count of items. */
export const sectionsOf = (all: readonly Line[]) =>
  STATES.flatMap((key) => {
    const lines = all.filter((line) => stateOfLine(line) === key);
    if (key === 'scanned') lines.sort(latestFirst);
    const count = all.reduce((sum, line) => sum + line[key].length, 0);
    return lines.length > 0 ? { key, count, lines } : [];
  });
