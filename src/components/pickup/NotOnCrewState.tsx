import { useTranslation } from '../../context/TranslationProvider';
import { EmptyState } from '../ui/states/EmptyState';

/** Replaces a job that the server refuses a crew member, as it does after a reassignment. */
export function NotOnCrewState({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      tone="neutral"
      title={t('pickup.locked.notOnCrew.title')}
      message={t('pickup.locked.notOnCrew.message')}
      action={{ label: t('common.actions.back'), onPress: onBack }}
    />
  );
}
