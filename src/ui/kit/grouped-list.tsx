import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { BLOCK_GAP, SPACE } from '../theme';
import { ListCell } from './list-cell';
import { KEYBOARD_SAFE_SCROLLING } from './screen-chrome';
import { RowGroup, SectionFooter, SectionHeader } from './section';
import { useTrailingValue } from './trailing-value';

export interface ListSection<Item> {
  title?: string;
  footer?: string;
  items: readonly Item[];
}

export interface ListProps<Item> {
  /** A section without items is left out. */
  sections: readonly ListSection<Item>[];
  keyOf(item: NoInfer<Item>): string;
  renderItem(item: Item): ReactElement;
  /** Above the rows, scrolling with them. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when no section has an item. */
  empty?: ReactNode;
}

interface Cell<Item> {
  item: Item;
  section: ListSection<Item>;
  sectionIndex: number;
  first: boolean;
  last: boolean;
}

const cellsOf = <Item,>(sections: readonly ListSection<Item>[]): Cell<Item>[] =>
  sections.flatMap((section, sectionIndex) =>
    section.items.map((item, at) => ({
      item,
      section,
      sectionIndex,
      first: at === 0,
      last: at === section.items.length - 1,
    })),
  );

// Rankings reorder as traffic arrives, and the list must not chase a row that moves.
const KEEP_OFFSET = { disabled: true };

export type GroupedListRef<Item> = FlashListRef<Cell<Item>>;

/** As on iOS. In a browser FlashList would draw twice as far ahead. */
const DRAW_DISTANCE = 250;

type GroupedListProps<Item> = ListProps<Item> &
  Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
    paddingTop?: number;
    ref?: Ref<GroupedListRef<Item>>;
  };

/** Inset grouped rows, of which only those in view are mounted. */
export function GroupedList<Item>({
  sections,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  paddingTop,
  ...scrollProps
}: GroupedListProps<Item>) {
  const cells = useMemo(() => cellsOf(sections), [sections]);
  // The first rows are drawn just after the rest of the screen, since both at once make a pause.
  const showsRows = useTrailingValue(cells.length > 0, false);
  return (
    <FlashList
      {...KEYBOARD_SAFE_SCROLLING}
      {...scrollProps}
      tabIndex={0}
      data={showsRows ? cells : null}
      drawDistance={DRAW_DISTANCE}
      CellRendererComponent={ListCell}
      keyExtractor={({ sectionIndex, item }) => `${sectionIndex}/${keyOf(item)}`}
      maintainVisibleContentPosition={KEEP_OFFSET}
      ListHeaderComponent={
        <View style={[styles.blocks, { paddingTop }]}>
          {header}
          <View>{cells.length === 0 && empty}</View>
        </View>
      }
      ListFooterComponent={<View style={[styles.blocks, styles.footer]}>{footer}</View>}
      renderItem={({ item: { item, section, first, last }, index }) => (
        <View style={[styles.cell, first && index > 0 && styles.nextSection]}>
          {first && <SectionHeader title={section.title} />}
          <RowGroup first={first} last={last}>
            {renderItem(item)}
          </RowGroup>
          {last && <SectionFooter text={section.footer} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  blocks: { gap: BLOCK_GAP, paddingHorizontal: SPACE.lg },
  footer: { paddingTop: BLOCK_GAP, paddingBottom: SPACE.xl },
  cell: { paddingHorizontal: SPACE.lg },
  nextSection: { paddingTop: BLOCK_GAP },
});
