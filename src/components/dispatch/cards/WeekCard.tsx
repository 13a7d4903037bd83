import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Column } from '../../primitives/Flex';
import { Caption, Text } from '../../primitives/Text';
import { Draggable } from '../drag/Draggable';
import { sameCard, type TripCardProps } from './cardProps';
import { TripButton } from './TripButton';
import { TripTags } from './TripTags';
import { toneOf } from './WarningBox';

export const WeekCard = memo(function WeekCard(card: TripCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trip, words } = card;
  const [gravest] = card.warnings;
  return (
    <Draggable trip={trip} handleAt={{ bottom: 0, right: -space.xs }}>
      <TripButton {...card} style={styles.card}>
        <TripTags compact trip={trip} late={card.late} />
        <Caption color="text" weight="bold" numberOfLines={2}>
          {trip.job.customerName}
        </Caption>
        {trip.split && (
          <Text variant="small" color="transit" weight="bold">
            {t(`dispatch.phases.${trip.phase}`)}
          </Text>
        )}
        {gravest && (
          <Text variant="small" color={toneOf(gravest)} weight="medium" numberOfLines={2}>
            {words.warning(gravest).title}
          </Text>
        )}
        <Column style={styles.besideHandle}>
          {trip.windowStart && (
            <Text variant="small" weight="medium" numberOfLines={1}>
              {format.time(trip.windowStart)}
            </Text>
          )}
          <Text variant="small" color="supporting" numberOfLines={1}>
            {words.truck(trip.truckId)}
          </Text>
        </Column>
      </TripButton>
    </Draggable>
  );
}, sameCard);

const styles = StyleSheet.create({
  card: { gap: space.xxs, padding: 6, paddingLeft: 10 },
  besideHandle: { minHeight: space.xxl, justifyContent: 'center', paddingRight: space.xl },
});
