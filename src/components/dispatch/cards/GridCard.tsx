import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isToCome } from '../../../../domain/schedule/trips';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { Avatar } from '../../ui/Avatar';
import { HOUR_HEIGHT, type Box } from '../day/gridLayout';
import { Draggable } from '../drag/Draggable';
import { sameCard, type TripCardProps } from './cardProps';
import { TripButton } from './TripButton';
import { TripRoute } from './TripRoute';
import { TripTags } from './TripTags';
import { toneOf, WarningBox } from './WarningBox';

const NARROW_UNDER = 190;
const SHORT_UNDER = HOUR_HEIGHT * 1.9;
const AVATAR = 28;

/** A trip on the hour grid, as tall as it is long. */
export const GridCard = memo(function GridCard({ box, ...card }: TripCardProps & { box: Box }) {
  const { trip, words, warnings } = card;
  const narrow = box.width < NARROW_UNDER;
  const [gravest] = warnings;
  const time = (
    <Row gap="xs">
      {gravest && <Icon name="warning" size={13} color={toneOf(gravest)} />}
      <Text
        variant={narrow ? 'small' : 'caption'}
        color={card.late ? 'danger' : 'text'}
        weight="medium"
        numberOfLines={1}
      >
        {words.window(trip)}
      </Text>
    </Row>
  );

  return (
    <Draggable trip={trip} style={[styles.place, box]}>
      {box.height < SHORT_UNDER ? (
        <TripButton {...card} style={[styles.card, isToCome(trip) && styles.short]}>
          <Caption color="text" weight="bold" numberOfLines={1}>
            {words.name(trip)}
          </Caption>
          {time}
        </TripButton>
      ) : (
        <TripButton {...card} style={styles.card}>
          <TripTags trip={trip} late={card.late} compact={narrow} />
          <Text
            variant={narrow ? 'caption' : 'subtitle'}
            weight={narrow ? 'bold' : undefined}
            numberOfLines={1}
            style={styles.name}
          >
            {trip.job.customerName}
          </Text>
          {time}
          <Details {...card} narrow={narrow} />
          <Footer {...card} width={box.width} />
        </TripButton>
      )}
    </Draggable>
  );
}, sameCard);

/** The most pressing first. Whatever does not fit wraps out of sight whole, rather than being cut. */
function Details({ trip, warnings, words, narrow }: TripCardProps & { narrow: boolean }) {
  return (
    <View style={styles.details}>
      <View style={styles.first} />
      {warnings.length > 0 && (
        <View style={[styles.line, styles.warning]}>
          <WarningBox warnings={warnings} words={words} />
        </View>
      )}
      {words.progress(trip).map((step) => (
        <Text
          key={step}
          variant={narrow ? 'small' : 'caption'}
          color="warning"
          weight="medium"
          numberOfLines={1}
          style={styles.line}
        >
          {step}
        </Text>
      ))}
      {(trip.split || !narrow) && (
        <View style={styles.line}>
          <TripRoute trip={trip} />
        </View>
      )}
    </View>
  );
}

function Footer({ trip, warnings, words, width }: TripCardProps & { width: number }) {
  const format = useFormat();
  const { crewIds } = trip;
  const hasHandle = isToCome(trip);
  const places = Math.floor((width - space.lg) / (AVATAR + space.xxs)) - Number(hasHandle);
  const shown = crewIds.length > places ? crewIds.slice(0, places - 1) : crewIds;
  return (
    <Row gap="xxs" style={[styles.footer, hasHandle && styles.besideHandle]}>
      {shown.map((id) => {
        const warning = warnings.find((each) => 'id' in each && each.id === id);
        return (
          <Avatar
            key={id}
            name={words.person(id)}
            size={AVATAR}
            tone={warning && toneOf(warning)}
          />
        );
      })}
      {shown !== crewIds && <Caption weight="bold">{`+${crewIds.length - shown.length}`}</Caption>}
      {places - crewIds.length >= 3 && (
        <Caption fill align="right" numberOfLines={1}>
          {format.cuFt(trip.job.totalCuFt)}
        </Caption>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  card: { flex: 1, gap: 0, padding: 7, paddingLeft: space.md },
  short: { paddingRight: space.xxl },
  name: { flexShrink: 0, paddingTop: space.xxs },
  details: { flex: 1, flexWrap: 'wrap', overflow: 'hidden' },
  first: { width: '100%', height: 1 },
  line: { width: '100%', flexShrink: 0 },
  warning: { paddingVertical: space.xxs },
  footer: { minHeight: AVATAR },
  besideHandle: { paddingRight: AVATAR },
});
