import type { TFunction } from 'i18next';
import { topicOf, type AuditEntry } from '../../../../domain/accounts/audit';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { rateChanges } from './rateChanges';

const LOOKS = {
  team: { icon: 'people-outline', tone: 'info' },
  rates: { icon: 'pricetag-outline', tone: 'success' },
  ids: { icon: 'id-card-outline', tone: 'transit' },
} as const;

function sentenceFor({ userName: who, event }: AuditEntry, t: TFunction): string {
  switch (event.type) {
    case 'invited':
      return t('settings.log.invited', {
        who,
        email: event.email,
        role: t(`common.roles.${event.role}`),
      });
    case 'invitationWithdrawn':
      return t('settings.log.invitationWithdrawn', { who, email: event.email });
    case 'joined':
      return t('settings.log.joined', { who, role: t(`common.roles.${event.role}`) });
    case 'roleChanged':
      return t('settings.log.roleChanged', {
        who,
        name: event.name,
        from: t(`common.roles.${event.from}`),
        to: t(`common.roles.${event.to}`),
      });
    case 'deactivated':
    case 'reactivated':
    case 'signedOut':
    case 'sentFor':
      return t(`settings.log.${event.type}`, { who, name: event.name });
    case 'ratesChanged':
    case 'exported':
      return t(`settings.log.${event.type}`, { who });
    case 'idOpened':
      return t(`settings.log.idOpened.${event.side}`, { who, number: event.jobNumber });
  }
}

export function LogEntry({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { openTab } = useAppNavigation();
  const { at, event } = entry;
  const details = event.type === 'ratesChanged' ? rateChanges(event, t, format) : [];

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile round {...LOOKS[topicOf(event)]} />}
        title={sentenceFor(entry, t)}
        caption={[...details, format.timestamp(at)].join('\n')}
        onPress={
          event.type === 'idOpened' ? () => openTab('Jobs', { jobId: event.jobId }) : undefined
        }
      />
    </RowGroup>
  );
}
