import { startServer } from '../../support/startServer';
import { simulate } from '../simulation/simulate';
import { WITHOUT_TASKS } from '../support/world';
import { killableServer, serveUntilKilled } from './killableServer';

async function playBatch({ store, ...batch }) {
  const server = await (store === 'postgres'
    ? killableServer()
    : startServer(store, WITHOUT_TASKS));
  const outcome = await simulate(server, batch).finally(server.stop);
  return { ...outcome, kills: server.kills ?? 0 };
}

const TASKS = { playBatch, serveUntilKilled };

process.on('message', async ({ task, ...details }) => process.send(await TASKS[task](details)));
process.on('disconnect', () => process.exit());
