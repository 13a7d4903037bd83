import { memo, useState } from 'react';
import { LIMITS } from '../../../../domain/limits';
import { crewOfTruck } from '../../../../domain/schedule/drop';
import { isConflict } from '../../../../domain/schedule/Schedule';
import { rankCrewCandidates } from '../../../../domain/schedule/suggestions';
import { foldText } from '../../../../domain/search';
import { useTranslation } from '../../../context/TranslationProvider';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { Column } from '../../primitives/Flex';
import { Button } from '../../ui/Button';
import { Checkbox, type ToggleProps } from '../../ui/fields/ChoiceRow';
import { SearchField } from '../../ui/fields/SearchField';
import { Select } from '../../ui/fields/Select';
import { GroupLabel } from '../../ui/GroupLabel';
import { Notice } from '../../ui/Notice';
import { Pill } from '../../ui/Pill';
import { RowGroup } from '../../ui/RowGroup';
import { useTripWords } from '../useTripWords';
import type { TripChoiceProps } from './TruckChoice';

const MOST_WITHOUT_SEARCH = 12;

export function CrewChoice({ schedule, trip, onChange }: TripChoiceProps) {
  const { t } = useTranslation();
  const words = useTripWords();
  const [query, setQuery] = useState('');
  const { crewIds, leadId } = trip;
  const [firstIds] = useState(crewIds);
  // Ranked once, at mount, so that no row moves while the user is choosing.
  const [ranks] = useState(() => rankCrewCandidates(schedule, trip));

  const people = schedule.roster.team
    .filter((person) => schedule.movers.includes(person) || crewIds.includes(person.id))
    .sort((a, b) => (ranks.get(a.id) ?? 0) - (ranks.get(b.id) ?? 0));
  const shown = people.filter(({ name }) => foldText(name).includes(foldText(query)));
  const leads = people.filter(({ id, signsIn }) => signsIn && crewIds.includes(id));
  const usual = crewOfTruck(schedule, trip);

  const toggleMember = useStableCallback((id: string, joins: boolean) => {
    const ids = joins ? [...crewIds, id] : crewIds.filter((other) => other !== id);
    onChange({ crewIds: ids, leadId: schedule.leadAmong(ids, leadId) });
  });

  return (
    <Column gap="sm">
      <GroupLabel
        title={t('dispatch.assign.crew')}
        caption={t('dispatch.assign.crewCount', { have: crewIds.length, need: trip.job.crewSize })}
      />
      {usual?.crewIds.some((id) => !firstIds.includes(id)) && (
        <Button
          variant="quiet"
          icon="people-outline"
          label={t('dispatch.assign.useCrewOf', { truck: words.truck(trip.truckId) })}
          onPress={() => onChange(usual)}
        />
      )}
      {people.length > MOST_WITHOUT_SEARCH && (
        <SearchField
          label={t('dispatch.assign.findPerson')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {shown.length === 0 ? (
        <Notice tone="neutral" message={t('common.fields.noMatches')} />
      ) : (
        <RowGroup role="group" aria-label={t('dispatch.assign.crew')}>
          {shown.map(({ id, name, signsIn }) => {
            const warning = schedule.warningAbout(id, { ...trip, truckId: null, crewIds: [id] });
            const free = t(`dispatch.assign.${signsIn ? 'free' : 'helperFree'}`);
            const chosen = crewIds.includes(id);
            return (
              <MemberCheckbox
                key={id}
                personId={id}
                label={name}
                caption={warning ? words.warning(warning).detail : free}
                captionColor={warning && (isConflict(warning) ? 'danger' : 'warning')}
                tag={id === leadId ? t('dispatch.assign.leadTag') : undefined}
                value={chosen}
                disabled={!chosen && crewIds.length >= LIMITS.crew}
                onToggle={toggleMember}
              />
            );
          })}
        </RowGroup>
      )}
      {leads.length > 1 && (
        <Select
          label={t('dispatch.assign.lead')}
          options={leads.map(({ id, name }) => ({ value: id, label: name }))}
          value={leadId}
          onChange={(id) => onChange({ leadId: id })}
        />
      )}
    </Column>
  );
}

interface MemberCheckboxProps extends Omit<ToggleProps, 'onChange' | 'trailing'> {
  personId: string;
  tag: string | undefined;
  onToggle: (personId: string, joins: boolean) => void;
}

const MemberCheckbox = memo(function MemberCheckbox({
  personId,
  tag,
  onToggle,
  ...props
}: MemberCheckboxProps) {
  return (
    <Checkbox
      {...props}
      trailing={tag ? <Pill tone="info" label={tag} /> : null}
      onChange={(joins) => onToggle(personId, joins)}
    />
  );
});
