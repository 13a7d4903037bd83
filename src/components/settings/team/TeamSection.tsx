import { useState } from 'react';
import type { Teammate } from '../../../../domain/accounts/user';
import { useTranslation } from '../../../context/TranslationProvider';
import { useInvitations } from '../../../hooks/useAdmin';
import { useTeam } from '../../../hooks/useCompany';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { AddHelper } from '../../dispatch/people/AddHelper';
import { EmptyState } from '../../ui/states/EmptyState';
import { LoadedSection, SectionPage } from '../SectionPage';
import { InvitationsCard } from './InvitationsCard';
import { InviteSheet } from './InviteSheet';
import { PeopleCard } from './PeopleCard';
import { TeammateSheet } from './TeammateSheet';

const GROUPS = [
  ['office', 'desktop-outline'],
  ['crew', 'people-outline'],
  ['deactivated', 'moon-outline'],
] as const;

function groupOf({ active, role }: Teammate) {
  if (!active) return 'deactivated';
  return role === 'crew' ? 'crew' : 'office';
}

export function TeamSection() {
  const { t } = useTranslation();
  const inviting = useDisclosure();
  const [open, setOpen] = useState<Teammate | null>(null);
  const hasInvitations = useInvitations().length > 0;
  const title = t('settings.team.title');

  return (
    <LoadedSection title={title} record={useTeam()}>
      {(team) => (
        <SectionPage
          title={title}
          action={{
            icon: 'person-add-outline',
            label: t('settings.team.invite'),
            onPress: inviting.open,
          }}
        >
          <InvitationsCard />
          {GROUPS.map(([group, icon]) => (
            <PeopleCard
              key={group}
              icon={icon}
              title={t(`settings.team.${group}`)}
              people={team.filter((person) => groupOf(person) === group)}
              onOpen={setOpen}
            />
          ))}
          <AddHelper />
          {team.length === 1 && !hasInvitations && (
            <EmptyState
              icon="people-outline"
              title={t('settings.team.alone.title')}
              message={t('settings.team.alone.message')}
            />
          )}
          {inviting.isOpen && <InviteSheet onClose={inviting.close} />}
          {open && <TeammateSheet person={open} onClose={() => setOpen(null)} />}
        </SectionPage>
      )}
    </LoadedSection>
  );
}
