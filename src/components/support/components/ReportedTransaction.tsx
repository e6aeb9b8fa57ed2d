import { Card, QueryView, SkeletonRows } from '../../common';
import { TransactionItem, useTransaction } from '../../payment';

export function ReportedTransaction({ transactionId }: { transactionId: string }) {
  const query = useTransaction(transactionId);
  return (
    <Card isList>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(transaction) => <TransactionItem transaction={transaction} />}
      </QueryView>
    </Card>
  );
}
