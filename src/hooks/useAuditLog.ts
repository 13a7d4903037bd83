import { useState } from 'react';
import type { AuditEntry, AuditTopic } from '../../domain/accounts/audit';
import type { Page } from '../../domain/values';
import { listAudit } from '../services/audit';
import { valueRead } from '../sync/reads/values';
import type { ListResult } from './results';
import { useAttempt } from './useAttempt';
import { useOnlineCall } from './useOnlineCall';
import { useCachedRead } from './useRead';

/** The newest page is cached and kept fresh. Older ones never change, and are fetched once. */
export function useAuditLog(topic: AuditTopic | undefined): ListResult<AuditEntry> {
  const key = `audit ${topic ?? 'all'}`;
  const { data: newest, ...read } = useCachedRead(
    valueRead(key, ['user', 'company', 'mail'], (api) => listAudit(api, { topic })),
  );
  const [scrolled, setScrolled] = useState<Page<AuditEntry> & { key: string }>();
  const getOlder = useOnlineCall(listAudit);
  const { busy, attempt } = useAttempt();

  const older = scrolled?.key === key ? scrolled : undefined;
  const entries = [...(newest?.items ?? []), ...(older?.items ?? [])];
  const items = [...new Map(entries.map((entry) => [entry.id, entry])).values()];
  const cursor = (older ?? newest)?.nextCursor;

  function loadMore() {
    if (busy || !cursor) return;
    void attempt(async () => {
      const page = await getOlder({ topic, cursor });
      setScrolled({ ...page, key, items: [...items, ...page.items] });
    });
  }

  return { ...read, items, hasMore: Boolean(cursor), loadingMore: busy, loadMore };
}
