import { memo } from 'react';
import { Row, type FlexProps } from '../primitives/Flex';
import { Caption } from '../primitives/Text';

interface GroupLabelProps extends Pick<FlexProps, 'style'> {
  title: string;
  /** A count or a hint at the right. */
  caption?: string;
}

/** The small heading over a run of cards, rows or chips. */
export const GroupLabel = memo(function GroupLabel({ title, caption, style }: GroupLabelProps) {
  return (
    <Row gap="md" justify="between" style={style}>
      <Caption color="text" weight="bold" heading={3}>
        {title}
      </Caption>
      {caption ? <Caption tabular>{caption}</Caption> : null}
    </Row>
  );
});
