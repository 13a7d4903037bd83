import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { TaskName } from '../../server/tasks/store';
import type { TaskHandlers, TaskRunner } from '../../server/tasks/TaskRunner';

const RETRY_MS = 1_000;

export function inProcessTasks(log: Logger) {
  const inTurn = pLimit(1);
  let handlers: TaskHandlers | undefined;

  function add(name: TaskName, recordId: string, failures = 0): void {
    inTurn(() => handlers?.queued[name](recordId)).catch((err: unknown) => {
      if (failures === 0) log.warn({ err, task: name }, 'A task failed and will be tried again');
      setTimeout(add, RETRY_MS, name, recordId, failures + 1);
    });
  }

  // Hourly tasks only clear away what is weeks old, and nothing here lives that long.
  const runner: TaskRunner = {
    async start(given) {
      handlers = given;
    },
    async stop() {
      handlers = undefined;
      await inTurn(() => undefined);
    },
  };
  return { ...runner, add };
}
