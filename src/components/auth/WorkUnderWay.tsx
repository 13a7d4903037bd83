import { useTranslation } from '../../context/TranslationProvider';
import { useJobsUnderWay } from '../../hooks/useJobsUnderWay';
import { useSession } from '../../hooks/useSession';
import { Text } from '../primitives/Text';
import { Button } from '../ui/Button';
import { SectionCard } from '../ui/SectionCard';

/** Nobody can sign in without signal, so an ended session must not strand a crew in a basement. */
export function WorkUnderWay() {
  const { t } = useTranslation();
  const { continueFieldWork } = useSession();
  const jobs = useJobsUnderWay();
  if (jobs.length === 0) return null;

  return (
    <SectionCard icon="time-outline" tone="warning" title={t('auth.underWay.title')}>
      <Text color="supporting">{t('auth.underWay.message')}</Text>
      {jobs.map(({ id, number }) => (
        <Button
          key={id}
          size="glove"
          variant="outline"
          icon="play-outline"
          label={t('auth.underWay.resume', { number })}
          onPress={() => continueFieldWork(id)}
        />
      ))}
    </SectionCard>
  );
}
