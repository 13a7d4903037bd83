import { and, eq, like, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';

export type Db = NodePgDatabase;

export const CASING = 'snake_case';

export const createOrm = (client: Pool | PoolClient): Db => drizzle({ client, casing: CASING });

export const first = async <Row>(rows: Promise<Row[]>): Promise<Row | undefined> => (await rows)[0];

export const wroteRow = async (result: Promise<{ rowCount: number | null }>): Promise<boolean> =>
  (await result).rowCount === 1;

type Value = string | SQLWrapper;

/** Every look-up by id also names the company, so that no id reaches into another. */
export const ownRow = (table: { companyId: Column; id: Column }, companyId: Value, id: Value) =>
  and(eq(table.companyId, companyId), eq(table.id, id));

/** A condition for a filter that may be absent. */
export const given = <Filter>(
  filter: Filter | undefined,
  condition: (value: Filter) => SQL | undefined,
) => (filter === undefined ? undefined : condition(filter));

const literally = (text: string) => text.replace(/[\\%_]/g, '\\$&');

export const contains = (column: Column, text: string): SQL => like(column, `%${literally(text)}%`);

export const startsWith = (column: Column, text: string): SQL =>
  like(column, `${literally(text)}%`);

/** Compares columns with a sort key as one row, which an index on them can serve. */
export const keyset = (
  columns: SQLWrapper[],
  side: '<' | '>',
  key: readonly unknown[] | undefined,
) => given(key, (values) => sql`${columns} ${sql.raw(side)} ${values}`);
