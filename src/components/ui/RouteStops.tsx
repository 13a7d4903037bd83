import { Column, Row } from '../primitives/Flex';
import { Caption, Text } from '../primitives/Text';
import { IconTile } from './IconTile';
import { RailStop } from './RailStop';

const STOPS = ['origin', 'destination'] as const;
type Stop = (typeof STOPS)[number];

const LOOKS = {
  origin: { icon: 'arrow-up', tone: 'success' },
  destination: { icon: 'arrow-down', tone: 'danger' },
} as const;

const CITY_STATE_ZIP = /, ([^,]+, [A-Z]{2} \d{5}(?:-\d{4})?)$/;

/** Keeps the ZIP code from wrapping onto a line of its own. */
const breakBeforeCity = (address: string) => address.replace(CITY_STATE_ZIP, ',\n$1');

export const StopMarker = ({ stop }: { stop: Stop }) => (
  <IconTile round size={24} {...LOOKS[stop]} />
);

interface RouteStopsProps extends Record<Stop, string> {
  /** A line under an address, such as how to get in. */
  notes?: Partial<Record<Stop, string>>;
  /** Two short rows with no rail, for a card in a list. */
  compact?: boolean;
}

export function RouteStops({ notes, compact, ...addresses }: RouteStopsProps) {
  return (
    <Column gap={compact ? 'sm' : undefined}>
      {STOPS.map((stop) =>
        compact ? (
          <Row key={stop} gap="sm">
            <StopMarker stop={stop} />
            <Text fill numberOfLines={2}>
              {addresses[stop]}
            </Text>
          </Row>
        ) : (
          <RailStop key={stop} {...LOOKS[stop]} last={stop === 'destination'}>
            <Text weight="medium" selectable>
              {breakBeforeCity(addresses[stop])}
            </Text>
            {notes?.[stop] ? <Caption>{notes[stop]}</Caption> : null}
          </RailStop>
        ),
      )}
    </Column>
  );
}
