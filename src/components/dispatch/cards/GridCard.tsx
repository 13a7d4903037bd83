import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isToCome } from '../../../../domain/schedule/trips';
import { space } from '../../../constants/tokens';
import { Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { HOUR_HEIGHT, type Box } from '../day/gridLayout';
import { Draggable } from '../drag/Draggable';
import { sameCard, type TripCardProps } from './cardProps';
import { CardCrew, CardDetails } from './GridCardParts';
import { TripButton } from './TripButton';
import { TripTags } from './TripTags';
import { toneOf } from './WarningBox';

const NARROW_UNDER = 190;
const SHORT_UNDER = HOUR_HEIGHT * 1.9;
const ROOM_FOR_DETAILS = HOUR_HEIGHT * 2.25;
const ROOM_FOR_WARNING = HOUR_HEIGHT * 2.9;
/** A longer card keeps its crew and its handle this near its top, where they stay in view. */
const FILLED_TO = HOUR_HEIGHT * 4;
const PADDING = 7;

/** A trip on the hour grid, as tall as it is long. */
export const GridCard = memo(function GridCard({ box, ...card }: TripCardProps & { box: Box }) {
  const { trip, words, warnings } = card;
  const narrow = box.width < NARROW_UNDER;
  const unfilled = Math.max(0, box.height - FILLED_TO);
  const isPhaseInTags = trip.phase === 'delivery' || (trip.split && box.height < ROOM_FOR_DETAILS);
  const [gravest] = warnings;
  const time = (
    <Row gap="xs">
      {gravest && box.height < ROOM_FOR_WARNING && (
        <Icon name="warning" size={13} color={toneOf(gravest)} />
      )}
      <Text
        variant={narrow ? 'small' : 'caption'}
        color={card.late ? 'danger' : 'text'}
        weight="medium"
        numberOfLines={box.height < ROOM_FOR_WARNING ? 1 : 2}
      >
        {words.window(trip)}
      </Text>
    </Row>
  );

  return (
    <Draggable trip={trip} handleAt={{ right: 0, bottom: unfilled }} style={[styles.place, box]}>
      {box.height < SHORT_UNDER ? (
        <TripButton {...card} style={[styles.card, isToCome(trip) && styles.short]}>
          <Caption color="text" weight="bold" numberOfLines={1}>
            {words.name(trip)}
          </Caption>
          {time}
        </TripButton>
      ) : (
        <TripButton {...card} style={[styles.card, { paddingBottom: PADDING + unfilled }]}>
          <TripTags trip={trip} late={card.late} compact={narrow} showPhase={isPhaseInTags} />
          <Text
            variant={narrow ? 'caption' : 'subtitle'}
            weight={narrow ? 'bold' : undefined}
            numberOfLines={1}
            style={styles.name}
          >
            {trip.job.customerName}
          </Text>
          {time}
          <CardDetails {...card} narrow={narrow} showPhase={trip.split && !isPhaseInTags} />
          <CardCrew {...card} width={box.width} />
        </TripButton>
      )}
    </Draggable>
  );
}, sameCard);

const styles = StyleSheet.create({
  // A browser skips the cards above and below the hours in view. That clips a card, so its focus ring is
  // drawn inside.
  place: { position: 'absolute', contentVisibility: 'auto' },
  card: { flex: 1, gap: 0, padding: PADDING, paddingLeft: space.md, outlineOffset: -2 },
  short: { paddingRight: space.xxl },
  name: { flexShrink: 0, paddingTop: space.xxs },
});
