import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, type Space } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeProvider';
import { useTranslation } from '../../../context/TranslationProvider';
import type { ListResult } from '../../../hooks/results';
import { useScrollReset } from '../../../hooks/useScrollReset';
import { useValueAfterPaint } from '../../../hooks/useValueAfterPaint';
import { createTokenStyles } from '../../primitives/createTokenStyles';
import { Column } from '../../primitives/Flex';
import { ListCell } from '../../primitives/ListCell';
import { ErrorState } from './ErrorState';
import { CardBones, Skeleton } from './Skeleton';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType'> {
  list: ListResult<Item>;
  /** Rows are recycled, so they must keep no state. `previous` is for starting a new group. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: ReactElement;
  /** Scrolls away with the rows, and stays through every state. */
  header?: ReactElement;
  /** The shape of one row while the list loads. */
  Bones?: ComponentType;
  gap?: Space;
  /** The list starts again from the top when this changes, as it should for a new filter. */
  resetKey?: string;
}

const SKELETON_ROWS = 5;
/** FlashList's default on phones. Its web default renders twice as many rows off screen. */
export const DRAW_DISTANCE = 250;

export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  Bones = CardBones,
  gap = 'md',
  resetKey,
  getItemType,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  // A tap on a filter is painted before the rows that it selects.
  const paintedItems = useValueAfterPaint(list.items);
  const items = paintedItems.length > 0 ? paintedItems : list.items;

  const rows = useRef<FlashListRef<Item>>(null);
  useScrollReset(resetKey, () => rows.current?.scrollToOffset({ offset: 0, animated: false }));

  function pullToRefresh() {
    setRefreshing(true);
    void list.refresh().finally(() => setRefreshing(false));
  }

  function withoutRows() {
    if (list.failure) return <ErrorState failure={list.failure} onRetry={list.refresh} />;
    if (!list.loading) return empty;
    return (
      <Skeleton>
        {Array.from({ length: SKELETON_ROWS }, (_, row) => (
          <Bones key={row} />
        ))}
      </Skeleton>
    );
  }

  return (
    <FlashList
      ref={rows}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <View style={rowSpacings[gap]}>{renderItem(item, items[index - 1])}</View>
      )}
      // The empty view makes a gap only under a header that draws something.
      ListHeaderComponent={
        header && (
          <Column gap={gap}>
            {header}
            <View />
          </Column>
        )
      }
      ListEmptyComponent={<View style={styles.withoutRows}>{withoutRows()}</View>}
      ListFooterComponent={
        list.loadingMore ? (
          <ActivityIndicator
            aria-label={t('common.states.loading')}
            color={colors.brand}
            style={styles.more}
          />
        ) : null
      }
      onEndReached={list.hasMore ? list.loadMore : undefined}
      onEndReachedThreshold={2}
      refreshing={refreshing}
      onRefresh={pullToRefresh}
      // Or a row added at the top would arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const rowSpacings = createTokenStyles(space, (gap) => ({ gap, paddingBottom: gap }));

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  withoutRows: { minHeight: 380 },
  more: { padding: space.lg },
});
