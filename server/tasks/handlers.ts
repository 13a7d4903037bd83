import { forgetExpired } from '../auth/forgetExpired';
import { sendMail } from '../mail/sendMail';
import type { Parts } from '../parts';
import type { TaskHandlers } from './TaskRunner';

export const taskHandlers = (parts: Parts): TaskHandlers => ({
  queued: {
    sendMail: (mailId) => sendMail(parts, mailId),
  },
  hourly: {
    forgetExpired: () => forgetExpired(parts),
  },
});
