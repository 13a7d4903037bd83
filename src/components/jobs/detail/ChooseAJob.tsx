import { useTranslation } from '../../../context/TranslationProvider';
import { EmptyState } from '../../ui/states/EmptyState';

export function ChooseAJob() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="reader-outline"
      tone="neutral"
      title={t('jobs.choose.title')}
      message={t('jobs.choose.message')}
    />
  );
}
