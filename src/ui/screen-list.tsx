import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef } from 'react';
import { listContentStyle } from './screen-body';
import { sizes } from './tokens';

// As a `ListHeaderComponent`, the header would make FlashList draw its height again in rows beyond the screen.
const HEADER = Symbol('header');

interface ScreenListProps<Item> {
  /** Scrolls with the rows, above them. */
  header: ReactElement;
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  onEndReached?(): void;
}

/** Fills a `ScreenBody` that has `hasOwnScroll`. */
export function ScreenList<Item>({ header, items, getKey, renderItem, onEndReached }: ScreenListProps<Item>) {
  const cells = useMemo(() => [HEADER, ...items] as const, [items]);
  const listRef = useRef<FlashListRef<Item | typeof HEADER>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={(cell) => (cell === HEADER ? 'header' : getKey(cell))}
      getItemType={(cell) => (cell === HEADER ? 'header' : 'row')}
      renderItem={({ item: cell, index }) => (cell === HEADER ? header : renderItem(cell, index - 1))}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={listContentStyle}
      // Every row beyond the screen delays the screen's opening and closing.
      drawDistance={3 * sizes.target}
      // Anchoring on a row would push the header out of view whenever it grows.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
