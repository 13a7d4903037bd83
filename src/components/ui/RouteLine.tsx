import { memo } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Caption } from '../primitives/Text';

const getFirstAddressLine = (address: string) => address.split(',')[0];

/** A move on one line of a card, which has room only for the start of each address. */
export const RouteLine = memo(function RouteLine({
  origin,
  destination,
}: {
  origin: string;
  destination: string;
}) {
  const { isNarrow } = useLayout();
  return (
    <Row wrap={isNarrow} gap="xs">
      <Caption numberOfLines={1}>{getFirstAddressLine(origin)}</Caption>
      <Icon name="arrow-forward" size={13} />
      <Caption numberOfLines={1}>{getFirstAddressLine(destination)}</Caption>
    </Row>
  );
});
