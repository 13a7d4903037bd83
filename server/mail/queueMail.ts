import { randomUUID } from 'node:crypto';
import type { Transaction } from '../stores';
import type { Mail } from './store';

export async function queueMail(
  stores: Transaction,
  mail: Omit<Mail, 'id' | 'status' | 'sentAt'>,
): Promise<void> {
  const id = randomUUID();
  await stores.mails.add({ ...mail, id, status: 'queued', sentAt: null });
  await stores.tasks.add('sendMail', id);
}
