import type { Slice } from '../../../server/http/paging';

type Key = readonly (string | number)[];

export const ownedBy = <Row extends { companyId: string | null }>(
  companyId: string,
  row: Row | undefined,
) => (row?.companyId === companyId ? row : undefined);

/** True also when no value is asked for. */
export const is = <Value>(wanted: Value | undefined, value: Value): boolean =>
  wanted === undefined || wanted === value;

function compare(a: Key, b: Key): number {
  const at = a.findIndex((part, index) => part !== b[index]);
  if (at === -1) return 0;
  return (a[at] ?? 0) < (b[at] ?? 0) ? -1 : 1;
}

export const sliceOf = <Row>(
  rows: Row[],
  keyOf: (row: Row) => Key,
  direction: 1 | -1,
  { after, limit }: Slice<Key>,
): Row[] =>
  rows
    .filter((row) => !after || direction * compare(keyOf(row), after) > 0)
    .sort((a, b) => direction * compare(keyOf(a), keyOf(b)))
    .slice(0, limit);
