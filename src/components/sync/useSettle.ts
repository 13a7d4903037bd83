import { useConfirm } from '../../context/DialogProvider';
import { useTranslation } from '../../context/TranslationProvider';
import { useAttempt } from '../../hooks/useAttempt';

/** Carries out a decision on refused work. Even that needs the disk, so it can fail. */
export function useSettle() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { attempt: settle } = useAttempt();

  /** `count` is how many later changes go with it. */
  async function discard(remove: () => Promise<void>, count = 0) {
    const others = count > 0 ? ` ${t('sync.discard.withOthers', { count })}` : '';
    const confirmed = await confirm({
      title: t('sync.discard.title'),
      message: t('sync.discard.message') + others,
      confirmLabel: t('sync.refusal.discard'),
      destructive: true,
    });
    if (confirmed) await settle(remove);
  }

  return { settle, discard };
}
