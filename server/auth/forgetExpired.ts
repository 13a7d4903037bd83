import { subDays } from 'date-fns/subDays';
import type { Parts } from '../parts';
import { oldestLiveUse } from './sessions';

/** An expired invitation stays listed for a while, so that it can be sent again. */
const KEPT_AFTER_EXPIRY_DAYS = 30;

export async function forgetExpired({ database: { stores }, clock }: Parts): Promise<void> {
  const now = clock();
  await stores.challenges.removeExpiredBy(subDays(now, KEPT_AFTER_EXPIRY_DAYS).toISOString());
  await stores.sessions.removeUnusedSince(oldestLiveUse(now));
}
