import { memo, useState } from 'react';
import { View } from 'react-native';
import type { CubeItem, CubeRoom } from '../../../../domain/cubeSheet/cubeSheet';
import { itemsOfferedIn } from '../../../../domain/cubeSheet/lookUp';
import type { EstimateLine } from '../../../../domain/estimates/estimate';
import { countItems } from '../../../../domain/estimates/price';
import { radius, space } from '../../../constants/tokens';
import { useFormat } from '../../../context/FormatProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import { themedStyles } from '../../../hooks/themedStyles';
import { Column, Row } from '../../primitives/Flex';
import { Icon } from '../../primitives/Icon';
import { Caption, Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { Button } from '../../ui/Button';
import { GroupLabel } from '../../ui/GroupLabel';

const BEST_MATCHES = 7;

interface ItemTilesProps {
  sheet: readonly CubeRoom[];
  room: string;
  /** What a search found, in place of the room's own items. */
  matches: readonly CubeItem[] | undefined;
  /** What the room holds so far. */
  lines: readonly EstimateLine[];
  onAdd: (item: CubeItem) => void;
  onAddOwn: () => void;
}

export const ItemTiles = memo(function ItemTiles({
  sheet,
  room,
  matches,
  lines,
  onAdd,
  onAddOwn,
}: ItemTilesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const { common, all } = matches
    ? { common: matches.slice(0, BEST_MATCHES), all: matches }
    : itemsOfferedIn(sheet, room);
  const countOf = ({ name, cuFt }: CubeItem) =>
    countItems(lines.filter((line) => line.name === name && line.cuFtEach === cuFt));

  return (
    <Column gap="sm">
      <GroupLabel
        style={styles.heading}
        title={
          matches
            ? t('estimates.inventory.matches', { count: all.length })
            : t('estimates.inventory.common')
        }
        caption={all.length > 0 ? t('estimates.inventory.tapToAdd') : undefined}
      />
      <Row wrap gap="sm" align="stretch">
        {(showsAll ? all : common).map((item, index) => {
          const count = countOf(item);
          const volume = format.cuFt(item.cuFt);
          return (
            <Touchable
              // By place, so that each letter of a search redraws the tiles instead of making new ones.
              key={index}
              aria-label={t('estimates.inventory.add', { name: item.name, volume })}
              onPress={() => onAdd(item)}
              style={[styles.cell, styles.tile]}
            >
              <Column fill>
                <Text weight="medium" numberOfLines={3} style={styles.name}>
                  {item.name}
                </Text>
                <Caption>{volume}</Caption>
              </Column>
              <View style={[styles.disc, count > 0 && styles.counted]}>
                {count > 0 ? (
                  <Caption color="page" weight="bold" tabular>
                    {count}
                  </Caption>
                ) : (
                  <Icon name="add" size={18} color="accent" />
                )}
              </View>
            </Touchable>
          );
        })}
        <Button
          variant="link"
          icon="add"
          label={t('estimates.inventory.custom')}
          onPress={onAddOwn}
          style={[styles.cell, styles.custom]}
        />
      </Row>
      {all.length > common.length && (
        <Button
          variant="plain"
          trailingIcon={showsAll ? 'chevron-up' : 'chevron-down'}
          label={
            showsAll
              ? t('estimates.inventory.showFewer')
              : t('estimates.inventory.showAll', { number: all.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Column>
  );
});

const useStyles = themedStyles(({ colors, fills }) => ({
  heading: { paddingTop: space.sm + 1 },
  cell: {
    flexGrow: 1,
    flexBasis: 136,
    minHeight: 50,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    paddingLeft: space.sm + space.xxs,
    paddingRight: space.sm,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  name: { fontSize: 15, lineHeight: 19 },
  custom: { borderStyle: 'dashed', borderColor: colors.accent },
  disc: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: fills.accent,
  },
  counted: { backgroundColor: colors.supporting },
}));
