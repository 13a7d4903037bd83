import type { TaskName } from './store';

/** A task that throws is tried again later, so each must be safe to repeat. */
export interface TaskHandlers {
  queued: Record<TaskName, (recordId: string) => Promise<void>>;
  hourly: Record<string, () => Promise<void>>;
}

export interface TaskRunner {
  start(handlers: TaskHandlers): Promise<void>;
  stop(): Promise<void>;
}
