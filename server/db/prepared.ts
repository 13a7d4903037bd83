import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResult, QueryResultRow } from 'pg';
import { CASING, type Db } from './drizzle';

export type Placeholders<Params> = { [Name in keyof Params]: Placeholder };

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/** Prepares a statement that Drizzle's query builder cannot express. */
export function prepareSql<Row extends QueryResultRow>(db: Db, name: string, statement: SQL) {
  const query = new PgDialect({ casing: CASING }).sqlToQuery(statement);
  type Results = { execute: QueryResult<Row>; all: never; values: never };
  return db._.session.prepareQuery<Results>(query, undefined, name, false);
}

let statementCount = 0;

/**
 * For a query with optional filters: prepares one statement per combination of defined `params`.
 * `buildQuery` receives a placeholder for each defined parameter.
 */
export function prepareByFilters<Params extends Record<string, unknown>, Result>(
  buildQuery: (
    placeholders: Placeholders<Params>,
    limit: number,
  ) => { prepare(name: string): Statement<Result> },
) {
  const statements = new Map<string, Statement<Result>>();

  return (params: Params, limit: number): Promise<Result> => {
    const names = Object.keys(params).filter((name) => params[name] !== undefined);
    const key = [...names, limit].join();
    let statement = statements.get(key);
    if (!statement) {
      const placeholders = Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));
      const query = buildQuery(placeholders as Placeholders<Params>, limit);
      statement = query.prepare(`filtered_${++statementCount}`);
      statements.set(key, statement);
    }
    return statement.execute(params);
  };
}

/** Returns a placeholder for each of `columns`, named after it, for a prepared insert or update. */
export function createColumnPlaceholders<Name extends string>(columns: Record<Name, Column>) {
  const entries = Object.entries<Column>(columns).map(([name, column]) => {
    // Drizzle would pass a placeholder's null to the column's encoder, which does not accept null.
    const encoder = {
      mapToDriverValue: (value: unknown) =>
        value === null ? null : column.mapToDriverValue(value),
    };
    return [name, sql`${sql.param(sql.placeholder(name), encoder)}`];
  });
  return Object.fromEntries(entries) as Record<Name, SQL>;
}
