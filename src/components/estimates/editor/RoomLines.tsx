import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { EstimateLine } from '../../../../domain/estimates/estimate';
import { countItems, volumeOf } from '../../../../domain/estimates/price';
import { LIMITS } from '../../../../domain/limits';
import { heights, space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { LineActions } from '../../../hooks/useEstimateLines';
import { Column, Row } from '../../primitives/Flex';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { Button } from '../../ui/Button';
import { QuantityStepper } from '../../ui/fields/QuantityStepper';
import { GroupLabel } from '../../ui/GroupLabel';
import { RowGroup } from '../../ui/RowGroup';
import { LineVolume } from '../LineVolume';

/** A room rarely holds more, and one that holds hundreds must still open at once. */
const LINES_AT_A_TIME = 30;

interface LineHandlers {
  actions: LineActions;
  onEdit: (line: EstimateLine) => void;
}

interface RoomLinesProps extends LineHandlers {
  room: string;
  lines: readonly EstimateLine[];
}

export const RoomLines = memo(function RoomLines({ room, lines, ...handlers }: RoomLinesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  const items = t('estimates.inventory.items', { count: countItems(lines) });

  return (
    <RowGroup>
      <GroupLabel
        style={styles.heading}
        title={room || t('estimates.inventory.noRoom')}
        caption={`${items} · ${format.cuFt(volumeOf(lines))}`}
      />
      {lines.length === 0 && (
        <Column padding="xl">
          <Text color="supporting" align="center">
            {t('estimates.inventory.emptyRoom')}
          </Text>
        </Column>
      )}
      {lines.length > shown && (
        <Button
          variant="link"
          label={t('estimates.inventory.earlier', { count: lines.length - shown })}
          onPress={() => setShown(shown * 3)}
        />
      )}
      {lines.slice(-shown).map((line) => (
        <LineRow key={line.id} {...line} {...handlers} />
      ))}
    </RowGroup>
  );
});

// The form hands out copies of its lines, so a row is compared field by field.
const LineRow = memo(function LineRow({ actions, onEdit, ...line }: EstimateLine & LineHandlers) {
  const { t } = useTranslation();
  const { name, qty } = line;
  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={t('estimates.inventory.edit', { name })}
        onPress={() => onEdit(line)}
        style={styles.words}
      >
        <Text weight="medium">{name}</Text>
        <LineVolume {...line} />
      </Touchable>
      <QuantityStepper
        name={name}
        value={qty}
        max={LIMITS.lineQuantity}
        onChange={(changed) => actions.replace({ ...line, qty: changed })}
        onRemove={() => actions.remove([line], t('estimates.inventory.removed', { name }))}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
  row: { paddingRight: space.sm },
  words: {
    flex: 1,
    justifyContent: 'center',
    minHeight: heights.glove,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
});
