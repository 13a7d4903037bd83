import type { FiledEntry } from '../../../../domain/field/entry';
import { groupBy } from '../../../../domain/groupBy';
import type { Job } from '../../../../domain/jobs/job';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { useNames } from '../../../hooks/useNames';
import { useConditionWords } from '../../evidence/condition/useConditionWords';
import { Column, Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { Avatar } from '../../ui/Avatar';
import { Inset } from '../../ui/Inset';

/** More than a few of these are only counted. */
const ROUTINE_TYPES: readonly FiledEntry['type'][] = ['scanned', 'unscanned', 'photo'];
const MAX_ROUTINE_DESCRIPTIONS = 3;

const itemIdOf = (entry: FiledEntry) => ('itemId' in entry ? entry.itemId : null);

/** An item that was scanned twice counts once; each picture counts. */
const countOf = (entries: readonly FiledEntry[]) =>
  new Set(entries.map((entry) => ('mediaId' in entry ? entry.mediaId : itemIdOf(entry)))).size;

/** Entries summed up person by person: one line for each kind of thing that they did. */
export function CrewWork({ job, entries }: { job: Job; entries: readonly FiledEntry[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const itemNames = new Map([...job.items, ...job.removedItems].map(({ id, name }) => [id, name]));
  const conditionWords = useConditionWords();

  /** Whom or what an entry is about, and what the crew said of it. */
  function describeEntry(entry: FiledEntry): string {
    const subject = 'name' in entry ? entry.name : itemNames.get(itemIdOf(entry) ?? '');
    const reason = 'reason' in entry && entry.reason;
    const condition = 'condition' in entry && conditionWords.lines(entry.condition).join('; ');
    return [subject, reason, condition].filter(Boolean).join(' · ');
  }

  function line([type, alike]: [FiledEntry['type'], FiledEntry[]]) {
    const descriptions = [...new Set(alike.map(describeEntry))].filter(Boolean);
    const isRoutine =
      ROUTINE_TYPES.includes(type) && descriptions.length > MAX_ROUTINE_DESCRIPTIONS;
    return (
      <Row key={type} gap="sm" align="start">
        <Icon name="checkmark" color="success" />
        <Column fill>
          <Text>{t(`jobs.review.did.${type}`, { count: countOf(alike) })}</Text>
          {!isRoutine && descriptions.map((text) => <Caption key={text}>{text}</Caption>)}
        </Column>
      </Row>
    );
  }

  return [...groupBy(entries, ({ userId }) => userId)].map(([userId, own]) => {
    const times = [...own.slice(0, 1), ...own.slice(-1)].map(({ at }) => format.timestamp(at));
    return (
      <Inset key={userId}>
        <Row wrap gap="sm">
          <Avatar name={names.person(userId)} size={28} />
          <Text weight="bold">{names.person(userId)}</Text>
          <Caption tabular>{[...new Set(times)].join(' – ')}</Caption>
        </Row>
        {[...groupBy(own, ({ phase }) => phase)].map(([phase, atOneEnd]) => (
          <Column key={phase} gap="xs">
            <Caption weight="bold">{t(`jobs.review.at.${phase}`)}</Caption>
            {[...groupBy(atOneEnd, ({ type }) => type)].map(line)}
          </Column>
        ))}
      </Inset>
    );
  });
}
