import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/** Formats a timestamp column as `Date.toISOString` does. */
export const formatInstant = (column: Column): SQL =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The SQL equivalent of the `fromDriver` decoders in columns.ts. */
function formatColumn(column: Column): SQL {
  if (column.name.endsWith('_cents')) return sql`${column} / 100.0`;
  switch (column.getSQLType()) {
    case 'timestamp with time zone':
      return formatInstant(column);
    case 'time':
      return sql`left(${column}::text, length('HH:MM'))`;
    default:
      return sql`${column}`;
  }
}

/**
 * Selects `fields` as one JSON object. For wide rows, one `JSON.parse` per row is several times
 * faster than decoding each column in the driver and again in Drizzle.
 */
export function selectAsJson<Fields extends Record<string, Column | SQL>>(fields: Fields) {
  const aliasedFields = Object.entries(fields).map(
    ([name, field]) =>
      sql`${is(field, Column) ? formatColumn(field) : field} as ${sql.identifier(name)}`,
  );
  return sql<SelectResultFields<Fields>>`(
    select to_json(fields) from (select ${sql.join(aliasedFields, sql`, `)}) as fields)`;
}
