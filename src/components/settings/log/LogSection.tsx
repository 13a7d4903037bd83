import { useState } from 'react';
import { AUDIT_TOPICS, type AuditTopic } from '../../../../domain/accounts/audit';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAuditLog } from '../../../hooks/useAuditLog';
import { useRefreshOnReturn } from '../../../hooks/useRefreshOnReturn';
import { Screen } from '../../primitives/Screen';
import { FilterPills } from '../../ui/FilterPills';
import { EmptyState } from '../../ui/states/EmptyState';
import { PagedList } from '../../ui/states/PagedList';
import { SectionHeader } from '../SectionPage';
import { LogEntry } from './LogEntry';

const FILTERS = ['all', ...AUDIT_TOPICS] as const;

export function LogSection() {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<AuditTopic | 'all'>('all');
  const log = useAuditLog(topic === 'all' ? undefined : topic);
  useRefreshOnReturn(log);

  return (
    <Screen
      scroll={false}
      width="reading"
      header={
        <>
          <SectionHeader title={t('settings.log.title')} />
          <FilterPills
            label={t('settings.log.show')}
            options={FILTERS.map((value) => ({ value, label: t(`settings.log.topics.${value}`) }))}
            value={topic}
            onChange={setTopic}
          />
        </>
      }
    >
      <PagedList
        list={log}
        resetKey={topic}
        gap="sm"
        renderItem={(entry) => <LogEntry entry={entry} />}
        empty={
          <EmptyState
            icon="reader-outline"
            title={t('settings.log.empty.title')}
            message={t('settings.log.empty.message')}
          />
        }
      />
    </Screen>
  );
}
