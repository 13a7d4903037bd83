import { useLayout } from '../../hooks/useLayout';
import { Column, Row } from '../primitives/Flex';
import { Bone, CardBones, Skeleton } from '../ui/states/Skeleton';
import { SIDE_WIDTH } from './day/DayBoard';
import { HEADER_HEIGHT, HOUR_HEIGHT } from './day/gridLayout';

export function BoardSkeleton() {
  const { isPhone } = useLayout();
  return (
    <Skeleton>
      <Row gap="md" padding="lg" align="start">
        <Column gap="md" style={{ width: isPhone ? '100%' : SIDE_WIDTH }}>
          <CardBones />
          <CardBones />
          <CardBones />
        </Column>
        {!isPhone &&
          [4, 6, 3].map((hours) => (
            <Column key={hours} fill gap="md">
              <Bone height={HEADER_HEIGHT} />
              <Bone height={hours * HOUR_HEIGHT} />
            </Column>
          ))}
      </Row>
    </Skeleton>
  );
}
