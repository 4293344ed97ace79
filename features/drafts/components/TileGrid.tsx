import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useIsTablet } from '@/hooks/useIsTablet';

const INITIAL_ROW_COUNT = 6;

interface TileGridProps<Item> {
  items: readonly Item[];
  renderTile(item: Item): ReactElement;
  /** Scrolls with the tiles. */
  header?: ReactElement;
  paddingBottom?: number;
}

export function TileGrid<Item>({
  items,
  renderTile,
  header,
  paddingBottom = SPACING.xs,
}: TileGridProps<Item>): ReactElement {
  const columnCount = useIsTablet() ? 5 : 3;
  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={items}
      // A row's key joins the keys of its items, so with ids a reorder would remount every row.
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{renderTile(item)}</View>
      )}
      ListHeaderComponent={header}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xs },
  cell: { padding: SPACING.xs },
});
