import { useConfirm } from '../context/DialogProvider';
import { useTranslation } from '../context/TranslationProvider';
import { useSession } from './useSession';
import { useSyncStatus } from './useSyncStatus';

/** Signs out, after saying what that means if work is unsent or there is no signal to sign in with. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { online, pendingWrites, pendingUploads } = useSyncStatus();
  const count = pendingWrites + pendingUploads;

  return async () => {
    const message = [
      count > 0 && t('sync.signOut.unsent', { count }),
      !online && t('sync.signOut.offline'),
    ]
      .filter(Boolean)
      .join(' ');
    const question = { title: t('sync.signOut.title'), confirmLabel: t('sync.signOut.confirm') };
    if (!message || (await confirm({ ...question, message }))) await signOut();
  };
}
