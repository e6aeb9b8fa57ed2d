import { useAccounts } from '../../../hooks/useAccounts';
import { Carousel, QueryView, Skeleton } from '../../common';
import { refreshHome } from '../utils/refreshHome';
import { AccountCard } from './AccountCard';

export function AccountCarousel() {
  const query = useAccounts();
  return (
    <QueryView query={{ ...query, refetch: refreshHome }} skeleton={<Skeleton height={160} />}>
      {({ items }) => (
        <Carousel
          items={items}
          renderItem={(account, width) => (
            <AccountCard account={account} fetchedAt={query.dataUpdatedAt} width={width} />
          )}
        />
      )}
    </QueryView>
  );
}
