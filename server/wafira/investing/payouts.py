from collections.abc import Sequence
from uuid import UUID

from wafira.api.schemas import LocalizedText
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import Direction, TransactionType
from wafira.ledger.posting import Posting, TransactionDraft, record_transactions
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import create_receipt_link, notify_customer


def record_payout(
    customer_id: UUID,
    account_id: UUID,
    details: TransactionDetails,
    postings: Sequence[Posting],
    *,
    counterparty: str,
    title: LocalizedText,
    related_transactions: Sequence[TransactionDraft] = (),
) -> UUID:
    """Under the customer lock, credit what `postings` release and notify the customer."""
    draft = TransactionDraft(
        customer_id=customer_id,
        account_id=account_id,
        type=TransactionType.INVEST,
        direction=Direction.CREDIT,
        amount=-sum(posting.amount for posting in postings),
        counterparty=counterparty,
        details=details,
        postings=postings,
    )
    for related_transaction in related_transactions:
        related_transaction.related_transaction_id = draft.id
    record_transactions(draft, *related_transactions)
    total = format_rupiah(draft.total)
    notify_customer(
        customer_id,
        NotificationCategory.TRANSACTION,
        title=title,
        body=LocalizedText(
            en=f"{total} is now in your account.", id=f"{total} sudah masuk ke rekening Anda."
        ),
        link=create_receipt_link(draft.id),
    )
    return draft.id
