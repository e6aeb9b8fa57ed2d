import { Fragment, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../theme';

const NEXT_CARD_VISIBLE_WIDTH = 16;

interface CarouselProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, width: number) => ReactNode;
}

/** Full-width cards that scroll sideways past a screen's gutters. */
export function Carousel<Item extends { id: string }>({ items, renderItem }: CarouselProps<Item>) {
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * spacing.gutter - (items.length > 1 ? NEXT_CARD_VISIBLE_WIDTH : 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item, cardWidth)}</Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
