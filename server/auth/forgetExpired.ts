import { subDays } from 'date-fns/subDays';
import type { Parts } from '../parts';
import { dropChallenges } from './challenges';
import { oldestLiveUse } from './sessions';

/** An expired invitation stays listed for a while, so that it can be sent again. */
const KEPT_AFTER_EXPIRY_DAYS = 30;
const MOST_AT_ONCE = 10_000;

export async function forgetExpired({ database: { stores }, clock }: Parts): Promise<void> {
  const now = clock();
  const longAgo = subDays(now, KEPT_AFTER_EXPIRY_DAYS).toISOString();
  await dropChallenges(stores, await stores.challenges.expiredBy(longAgo, MOST_AT_ONCE));
  await stores.sessions.removeUnusedSince(oldestLiveUse(now));
}
