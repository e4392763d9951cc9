import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSlice, SectionTitle } from './card';

export interface ListSection<Item> {
  title: string;
  action?: ReactNode;
  items: readonly Item[];
}

type Cell<Item> = { key: string } & (
  { section: ListSection<Item> } | { item: Item; first: boolean; last: boolean }
);

interface Props<Item> {
  sections: ListSection<Item>[];
  renderItem(item: Item): ReactNode;
  /** The id of the item that the list opens on. */
  startAt?: string;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A long list, drawn as a card under each title. Only the rows in sight exist. */
export function CardList<Item extends { id: string }>({
  sections,
  renderItem,
  startAt,
  header,
  footer,
}: Props<Item>): ReactNode {
  const cells = useMemo(
    () =>
      sections.flatMap((section, position): Cell<Item>[] => [
        { key: `section ${position}`, section },
        ...section.items.map((item, n) => ({
          key: item.id,
          item,
          first: n === 0,
          last: n === section.items.length - 1,
        })),
      ]),
    [sections],
  );
  // Two rows early, so that it is plain that the list goes on above.
  const start = cells.findIndex(({ key }) => key === startAt) - 2;
  return (
    <FlashList
      data={cells}
      keyExtractor={({ key }) => key}
      getItemType={(cell) => ('item' in cell ? 'item' : 'title')}
      initialScrollIndex={start > 1 ? start : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: 24 }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: cell, index }) =>
        'item' in cell ? (
          <CardSlice first={cell.first} last={cell.last}>
            {renderItem(cell.item)}
          </CardSlice>
        ) : (
          <View
            style={{ paddingTop: index === 0 ? 4 : 20, paddingBottom: cell.section.action ? 0 : 8 }}
          >
            <SectionTitle title={cell.section.title} action={cell.section.action} />
          </View>
        )
      }
    />
  );
}
