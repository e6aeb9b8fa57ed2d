"""The recipient's side of a transfer, from this bank or another."""

from typing import NamedTuple

from wafira.api.schemas import LocalizedText
from wafira.ledger.models import Direction, TransactionType
from wafira.ledger.posting import Posting, TransactionDraft
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import create_receipt_link, notify_customer
from wafira.transfers.banks import get_bank_name
from wafira.transfers.recipients import AccountHolder
from wafira.transfers.schemas import IncomingTransferDetails

INTERBANK_SETTLEMENT = "settlement:interbank"


class Sender(NamedTuple):
    name: str
    bank_code: str
    account_number: str


def create_credit(
    holder: AccountHolder, sender: Sender, amount: int, note: str | None, bank_account: str
) -> TransactionDraft:
    return TransactionDraft(
        customer_id=holder.customer_id,
        account_id=holder.account_id,
        type=TransactionType.TRANSFER,
        direction=Direction.CREDIT,
        amount=amount,
        counterparty=sender.name,
        details=IncomingTransferDetails(
            bank_code=sender.bank_code,
            bank_name=get_bank_name(sender.bank_code),
            account_number=sender.account_number[-4:],
            note=note,
        ),
        postings=[Posting(bank_account, -amount)],
    )


def notify_recipient(credit: TransactionDraft) -> None:
    amount = format_rupiah(credit.amount)
    notify_customer(
        credit.customer_id,
        NotificationCategory.TRANSACTION,
        title=LocalizedText(en="Money received", id="Dana masuk"),
        body=LocalizedText(
            en=f"You received {amount} from {credit.counterparty}.",
            id=f"Anda menerima {amount} dari {credit.counterparty}.",
        ),
        link=create_receipt_link(credit.id),
    )
