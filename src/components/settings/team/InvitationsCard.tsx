import { useTranslation } from '../../../context/TranslationProvider';
import { useInvitations } from '../../../hooks/useAdmin';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';
import { InvitationRow } from './InvitationRow';

export function InvitationsCard() {
  const { t } = useTranslation();
  const invitations = useInvitations();
  if (invitations.length === 0) return null;

  return (
    <SectionCard
      icon="mail-outline"
      title={t('settings.invitations.title')}
      caption={t('settings.team.people', { count: invitations.length })}
    >
      <RowGroup>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.email} invitation={invitation} />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
