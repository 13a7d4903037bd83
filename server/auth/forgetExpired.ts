import type { Parts } from '../parts';
import { SESSION_LIFE_MS } from './sessions';

export async function forgetExpired({ database: { stores }, clock }: Parts): Promise<void> {
  const now = clock();
  await stores.challenges.removeExpiredBy(now.toISOString());
  await stores.sessions.removeUnusedSince(new Date(now.getTime() - SESSION_LIFE_MS).toISOString());
}
