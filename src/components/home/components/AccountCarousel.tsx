import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useAccounts } from '../../../hooks/useAccounts';
import { spacing } from '../../../theme';
import { QueryView, Skeleton } from '../../common';
import { AccountCard } from './AccountCard';

const NEXT_CARD_VISIBLE_WIDTH = 16;

export function AccountCarousel() {
  const query = useAccounts();
  const { width } = useWindowDimensions();
  const hasSeveralAccounts = (query.data?.items.length ?? 0) > 1;
  const cardWidth = width - 2 * spacing.gutter - (hasSeveralAccounts ? NEXT_CARD_VISIBLE_WIDTH : 0);
  return (
    <QueryView query={query} skeleton={<Skeleton height={160} />}>
      {({ items }) => (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + spacing.md}
          decelerationRate="fast"
          style={styles.carousel}
          contentContainerStyle={styles.cards}
        >
          {items.map((account) => (
            <AccountCard
              key={account.id}
              account={account}
              fetchedAt={query.dataUpdatedAt}
              width={cardWidth}
            />
          ))}
        </ScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
