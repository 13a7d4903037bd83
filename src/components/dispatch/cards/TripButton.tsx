import { useEffect, useRef, type PropsWithChildren } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { statusLooks } from '../../../constants/statusLooks';
import { useTheme } from '../../../context/ThemeProvider';
import { Card } from '../../ui/Card';
import { useDrag } from '../drag/useDrag';
import { registerCard } from './cardFocus';
import type { TripCardProps } from './cardProps';
import { toneOf } from './WarningBox';

type TripButtonProps = PropsWithChildren<TripCardProps & { style: StyleProp<ViewStyle> }>;

/** The frame of every card on the board. Its label says all, however little the card has room for. */
export function TripButton({
  trip,
  warnings,
  late,
  words,
  onOpen,
  style,
  children,
}: TripButtonProps) {
  const { colors } = useTheme();
  const drag = useDrag();
  const card = useRef<View>(null);
  useEffect(() => (card.current ? registerCard(trip.key, card.current) : undefined), [trip.key]);
  const [gravest] = warnings;
  return (
    <Card
      ref={card}
      aria-label={words.summary(trip, warnings, late)}
      stripe={trip.truckId ? statusLooks[trip.status].tone : undefined}
      onPress={() => drag.isBusy || onOpen(trip)}
      style={[style, gravest && { borderColor: colors[toneOf(gravest)] }]}
    >
      {children}
    </Card>
  );
}
