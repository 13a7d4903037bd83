import type { BlockList } from 'node:net';
import type { Logger } from 'pino';
import type { FileStore } from './files/FileStore';
import type { Mailer } from './mail/Mailer';
import type { Printer } from './printer/Printer';
import type { Database } from './stores';
import type { TaskRunner } from './tasks/TaskRunner';

/** All that the server needs from outside. An entry point chooses them and hands them in. */
export interface Parts {
  database: Database;
  files: FileStore;
  mailer: Mailer;
  tasks: TaskRunner;
  printer: Printer;
  clock: () => Date;
  log: Logger;
  options: { publicUrl: string; openSignup: boolean; trustedProxies?: BlockList };
}
