import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { isUnassigned } from '../../../../domain/schedule/trips';
import { space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { Column, Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { Draggable } from '../drag/Draggable';
import { sameCard, type TripCardProps } from './cardProps';
import { TripButton } from './TripButton';
import { TripRoute } from './TripRoute';
import { TripTags } from './TripTags';
import { WarningBox } from './WarningBox';
import { WindowInset } from './WindowInset';

/** A trip in the unassigned list, or in a phone's list of the day. */
export const ListCard = memo(function ListCard({
  draggable,
  ...card
}: TripCardProps & { draggable?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trip, words } = card;
  const progress = words.progress(trip);
  const needs = { hours: format.hours(trip.hours), crew: trip.job.crewSize };

  const button = (
    <TripButton {...card} style={styles.card}>
      <TripTags trip={trip} late={card.late} />
      <Column>
        <Text variant="subtitle" numberOfLines={2}>
          {trip.job.customerName}
        </Text>
        <TripRoute trip={trip} />
      </Column>
      <WindowInset trip={trip} words={words} />
      {progress.length > 0 && (
        <Caption color="warning" weight="medium">
          {progress.join(' · ')}
        </Caption>
      )}
      <WarningBox warnings={card.warnings} words={words} />
      <Row gap="xxs" style={draggable && styles.besideHandle}>
        <Caption fill numberOfLines={2}>
          {words.crew(trip) || t('dispatch.card.needs', needs)}
        </Caption>
        {isUnassigned(trip) && (
          <Text color="accent" weight="bold">
            {t('dispatch.card.assign')}
          </Text>
        )}
        <Icon
          name="chevron-forward"
          size={16}
          color={isUnassigned(trip) ? 'accent' : 'supporting'}
        />
      </Row>
    </TripButton>
  );
  return draggable ? (
    <Draggable trip={trip} handleAt={{ bottom: 0, left: 0 }}>
      {button}
    </Draggable>
  ) : (
    button
  );
}, sameCard);

const styles = StyleSheet.create({
  // The list clips its cards, so the focus ring is drawn inside.
  card: { gap: space.sm, padding: space.md, paddingBottom: 10, outlineOffset: -2 },
  besideHandle: { paddingLeft: 26 },
});
