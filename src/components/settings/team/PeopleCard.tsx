import type { Teammate } from '../../../../domain/accounts/user';
import { useTranslation } from '../../../context/TranslationProvider';
import { useLayout } from '../../../hooks/useLayout';
import { useUser } from '../../../hooks/useSession';
import type { IconName } from '../../primitives/Icon';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { SectionCard } from '../../ui/SectionCard';

interface PeopleCardProps {
  icon: IconName;
  title: string;
  people: readonly Teammate[];
  onOpen(person: Teammate): void;
}

export function PeopleCard({ people, onOpen, ...heading }: PeopleCardProps) {
  const { t } = useTranslation();
  const user = useUser();
  const { isPhone } = useLayout();
  if (people.length === 0) return null;

  return (
    <SectionCard {...heading} caption={t('settings.team.people', { count: people.length })}>
      <RowGroup>
        {people.map((person) => {
          const { id, name, email, role, active } = person;
          return (
            <ListRow
              key={id}
              leading={<Avatar name={name} size={isPhone ? 32 : 40} solid={id === user.id} />}
              title={id === user.id ? t('settings.team.you', { name }) : name}
              caption={email ?? t('dispatch.helpers.tag')}
              trailing={
                // The heading already says who is crew.
                (role !== 'crew' || !active) && (
                  <Pill
                    tone={active && role === 'admin' ? 'accent' : 'neutral'}
                    label={t(`common.roles.${role}`)}
                  />
                )
              }
              chevron={!isPhone}
              onPress={() => onOpen(person)}
            />
          );
        })}
      </RowGroup>
    </SectionCard>
  );
}
