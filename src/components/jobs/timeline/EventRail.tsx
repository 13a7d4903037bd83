import type { TimelineEvent } from '../../../../domain/jobs/timeline';
import type { Tone } from '../../../constants/palette';
import { statusLooks } from '../../../constants/statusLooks';
import { useFormat } from '../../../context/FormatProvider';
import { useNames } from '../../../hooks/useNames';
import { Column } from '../../primitives/Flex';
import type { IconName } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { RailStop } from '../../ui/RailStop';
import { useEventWords } from './useEventWords';

const LOOKS: Record<TimelineEvent['type'], { icon: IconName; tone: Tone }> = {
  booked: statusLooks.booked,
  assigned: statusLooks.assigned,
  arrived: { icon: 'location-outline', tone: 'warning' },
  picked_up: statusLooks.picked_up,
  delivery_arrived: { icon: 'location-outline', tone: 'transit' },
  delivery_finished: statusLooks.delivered,
  delivered: statusLooks.delivered,
  cancelled: statusLooks.cancelled,
  edited: { icon: 'create-outline', tone: 'neutral' },
  items_edited: { icon: 'list-outline', tone: 'neutral' },
  noted: { icon: 'chatbox-ellipses-outline', tone: 'neutral' },
  reviewed: { icon: 'flag-outline', tone: 'warning' },
};

/** Who did it, and when. */
export function Byline({ event }: { event: Pick<TimelineEvent, 'userId' | 'at'> }) {
  const names = useNames();
  const format = useFormat();
  return <Caption>{`${names.person(event.userId)} · ${format.timestamp(event.at)}`}</Caption>;
}

export function EventRail({ events }: { events: readonly TimelineEvent[] }) {
  const wordsFor = useEventWords();
  return (
    <Column role="list">
      {events.map((event, index) => {
        const { title, details } = wordsFor(event);
        return (
          <Column key={index} role="listitem">
            <RailStop {...LOOKS[event.type]} last={index === events.length - 1}>
              <Text weight="medium">{title}</Text>
              {details.map((detail) => (
                <Caption key={detail} color="text" selectable>
                  {detail}
                </Caption>
              ))}
              <Byline event={event} />
            </RailStop>
          </Column>
        );
      })}
    </Column>
  );
}
