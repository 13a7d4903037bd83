import { forgetExpired } from '../auth/forgetExpired';
import { printDocuments } from '../documents/printDocuments';
import { removeAbandonedUploads } from '../http/upload';
import { sendMail } from '../mail/sendMail';
import { deleteOldIds } from '../media/deleteOldIds';
import type { Parts } from '../parts';
import type { TaskHandlers } from './TaskRunner';

export const taskHandlers = (parts: Parts): TaskHandlers => ({
  queued: {
    printDocuments: (jobPath) => printDocuments(parts, jobPath),
    sendMail: (mailId) => sendMail(parts, mailId),
  },
  hourly: {
    deleteOldIds: () => deleteOldIds(parts),
    forgetExpired: () => forgetExpired(parts),
    tidyFiles: async () =>
      void (await Promise.all([removeAbandonedUploads(), parts.files.tidy?.()])),
  },
});
