import { StyleSheet, View } from 'react-native';
import { summarizeRoute } from '../../../../domain/jobs/routeSummary';
import { getAgreedRoute } from '../../../../domain/paperwork/route';
import { isToCome } from '../../../../domain/schedule/trips';
import type { ColorRole } from '../../../constants/palette';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { Row } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Avatar } from '../../ui/Avatar';
import type { TripCardProps } from './cardProps';
import { TripRoute } from './TripRoute';
import { lookOf } from './TripTags';
import { toneOf, WarningBox } from './WarningBox';

const AVATAR = 28;
const AVATAR_PITCH = AVATAR + space.xxs;
const OVERFLOW_COUNT_WIDTH = 20;

/** The most pressing first. Whatever does not fit wraps out of sight whole, rather than being cut. */
export function CardDetails({
  trip,
  warnings,
  late,
  words,
  narrow,
  showPhase,
}: TripCardProps & { narrow: boolean; showPhase: boolean }) {
  const format = useFormat();
  const { origin, destination } = summarizeRoute(getAgreedRoute(trip.job));
  const line = (text: string, color: ColorRole) => (
    <Text
      key={text}
      variant={narrow ? 'small' : 'caption'}
      color={color}
      weight={color === 'supporting' ? 'regular' : 'medium'}
      numberOfLines={1}
      style={styles.line}
    >
      {text}
    </Text>
  );
  return (
    <View style={styles.details}>
      <View style={styles.first} />
      {warnings.length > 0 && (
        <View style={[styles.line, styles.warning]}>
          <WarningBox warnings={warnings} words={words} narrow={narrow} />
        </View>
      )}
      {narrow && showPhase && line(words.phase(trip), 'transit')}
      {narrow && line(words.status(trip, late), lookOf(trip, late).tone)}
      {words.progress(trip).map((step) => line(step, 'warning'))}
      {narrow ? (
        [format.cuFt(trip.job.totalCuFt), origin, `→ ${destination}`].map((fact) =>
          line(fact, 'supporting'),
        )
      ) : (
        <View style={styles.line}>
          <TripRoute trip={trip} />
        </View>
      )}
    </View>
  );
}

/** As many of the crew as there is room for, and then the load. */
export function CardCrew({ trip, warnings, words, width }: TripCardProps & { width: number }) {
  const format = useFormat();
  const { crewIds } = trip;
  const hasHandle = isToCome(trip);
  const availableWidth = width - space.lg - (hasHandle ? AVATAR_PITCH : 0);
  const slotCount = Math.floor(availableWidth / AVATAR_PITCH);
  const shown =
    crewIds.length > slotCount
      ? crewIds.slice(0, Math.floor((availableWidth - OVERFLOW_COUNT_WIDTH) / AVATAR_PITCH))
      : crewIds;
  return (
    <Row gap="xxs" style={[styles.crew, hasHandle && styles.besideHandle]}>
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
      {slotCount > 3 && slotCount - crewIds.length >= 2 && (
        <Caption fill align="right" numberOfLines={1}>
          {format.cuFt(trip.job.totalCuFt)}
        </Caption>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, flexWrap: 'wrap', overflow: 'hidden' },
  first: { width: '100%', height: 1 },
  line: { width: '100%', flexShrink: 0 },
  warning: { paddingVertical: space.xxs },
  crew: { minHeight: AVATAR },
  besideHandle: { paddingRight: AVATAR },
});
