import type { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import type { Page } from '../../domain/values';
import { invalidInput } from '../errors';

/** Up to `limit` rows that sort after the row with the key `after`. */
export interface Slice<Key> {
  after: Key | undefined;
  limit: number;
}

/** Keyset paging for one sort order. The cursor is the sort key of the page's last row. */
export function pagedBy<Keyed, Key>(keySchema: z.ZodType<Key>, keyOf: (row: Keyed) => Key) {
  const decode = (cursor: string): Key => {
    try {
      return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
      throw invalidInput({ cursor: 'Use the nextCursor of the page before.' });
    }
  };
  const encode = (row: Keyed) => Buffer.from(JSON.stringify(keyOf(row))).toString('base64url');

  return async <Row extends Keyed>(
    cursor: string | undefined,
    read: (slice: Slice<Key>) => Promise<Row[]>,
    size: number = LIMITS.pageSize,
  ): Promise<Page<Row>> => {
    const rows = await read({
      after: cursor ? decode(cursor) : undefined,
      limit: size + 1,
    });
    const items = rows.slice(0, size);
    const last = rows.length > items.length ? items.at(-1) : undefined;
    return { items, nextCursor: last ? encode(last) : null };
  };
}
