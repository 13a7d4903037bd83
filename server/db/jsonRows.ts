import { sql, type Column, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';

/** Formats a timestamp column as `Date.toISOString` does. */
export const formatInstant = (column: Column): SQL =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The SQL equivalent of the `fromDriver` decoders in columns.ts. */
function formatColumn(column: Column): SQL {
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
 * Selects `columns` as one JSON object. For a list of wide rows, one `JSON.parse` per row is
 * several times faster than decoding each column in the driver and again in Drizzle.
 */
export function selectAsJson<Columns extends Record<string, Column>>(columns: Columns) {
  const fields = Object.entries(columns).map(
    ([name, column]) => sql`${formatColumn(column)} as ${sql.identifier(name)}`,
  );
  return sql<InferColumnsDataTypes<Columns>>`(
    select to_json(fields) from (select ${sql.join(fields, sql`, `)}) as fields)`;
}
