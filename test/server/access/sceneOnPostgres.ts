import { Client } from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { taskHandlers } from '../../../server/tasks/handlers';
import { newCompany } from '../../support/company';
import { serverOn } from '../onBothStores';
import { createScene } from './scene';

/** Work in the background would change the database while a test watches it. */
const idleTasks = { start: async () => undefined, stop: async () => undefined };

/** Two companies on PostgreSQL, one of them at work. Filled in before the first test runs. */
export function sceneOnPostgres() {
  const server = serverOn('postgres', { tasks: idleTasks });
  const scene = {};
  let database;

  beforeAll(async () => {
    database = new Client(server.databaseUrl);
    await database.connect();
    const { rows } = await database.query(
      "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
    );
    // Any write gives a row a new xmin or takes one away.
    const digests = rows.map(
      ({ tablename }) =>
        `(select count(*) || ' ' || sum(xmin::text::bigint) from "${tablename}") as "${tablename}"`,
    );
    const stored = async () =>
      (await database.query({ name: 'stored', text: `select ${digests}` })).rows[0];
    const company = await newCompany(server);
    const printPdf = (jobId) =>
      taskHandlers(server.parts).queued.printDocuments(`${company.id}/${jobId}`);
    Object.assign(scene, await createScene(server, company, printPdf), { stored });
  });
  afterAll(() => database.end());
  return scene;
}
