import { useTranslation } from '../../../context/TranslationProvider';
import { useJobNews } from '../../../hooks/useJobNews';
import { Inset } from '../../ui/Inset';
import { SectionCard } from '../../ui/SectionCard';
import { EventRail } from '../timeline/EventRail';

/** What the office changed since this crew member last said that they had seen it. */
export function JobNewsCard({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { news, markSeen } = useJobNews(jobId);
  if (news.length === 0) return null;
  return (
    <SectionCard
      icon="notifications-outline"
      tone="info"
      title={t('jobs.mine.newsTitle')}
      action={{ label: t('jobs.mine.seen'), onPress: markSeen }}
    >
      <Inset>
        <EventRail events={news} />
      </Inset>
    </SectionCard>
  );
}
