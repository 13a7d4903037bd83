import { useSyncStatus } from '../../hooks/useSyncStatus';

const LOOKS = {
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  upToDate: { icon: 'cloud-done-outline', tone: 'success' },
} as const;

const headline = (state: keyof typeof LOOKS, count: number) => ({ state, count, ...LOOKS[state] });

/** The most pressing thing to say about syncing. */
export function useSyncHeadline() {
  const { online, pendingWrites, pendingUploads, refused } = useSyncStatus();
  const count = pendingWrites + pendingUploads;
  if (refused > 0) return headline('refused', refused);
  if (count > 0) return headline('waiting', count);
  return headline(online ? 'upToDate' : 'offline', count);
}
