import type { PropsWithChildren } from 'react';
import { space } from '../../../constants/tokens';
import { Columns } from '../../primitives/Columns';
import { Column, Row } from '../../primitives/Flex';
import { Button } from '../Button';

interface RemovableFieldsProps extends PropsWithChildren {
  shares?: readonly number[];
  removeLabel: string;
  onRemove: () => void;
}

const UNDER_THE_LABELS = { marginTop: space.xl };

/** One row of a list that is typed in: its fields side by side, then a bin. */
export const RemovableFields = ({
  shares,
  removeLabel,
  onRemove,
  children,
}: RemovableFieldsProps) => (
  <Row gap="xs" align="start">
    <Column fill>
      <Columns stacked={false} gap="sm" shares={shares}>
        {children}
      </Columns>
    </Column>
    <Button
      variant="plain"
      iconOnly
      icon="trash-outline"
      label={removeLabel}
      onPress={onRemove}
      style={UNDER_THE_LABELS}
    />
  </Row>
);
