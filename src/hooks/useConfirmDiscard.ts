import { useConfirm } from '../context/DialogProvider';
import { useTranslation } from '../context/TranslationProvider';

/** Asks before typed text is thrown away. Resolves to true if it may go. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
}
