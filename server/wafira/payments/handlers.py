"""What a payment type supplies to the pipeline."""

from abc import ABC, abstractmethod
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from flask import Flask, current_app

from wafira.feature import RegisteredPaymentHandler
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import AccountType, Direction, TransactionType
from wafira.ledger.posting import Posting, TransactionDraft
from wafira.partners.outcome import PartnerOutcome

Details = TypeVar("Details", bound=TransactionDetails)


@dataclass(frozen=True)
class Payment(Generic[Details]):
    transaction_id: UUID
    reference: str
    customer_id: UUID
    account_id: UUID
    counterparty: str
    amount: int
    fee: int
    details: Details


@dataclass(frozen=True)
class PaymentEffect:
    """`postings` sum to the payment's amount for a debit, and to its negative for a credit."""

    postings: Sequence[Posting]
    # The other side of a move to an account of this bank.
    related_transactions: Sequence[TransactionDraft] = ()
    # True when the money stays with the customer, so that no limit counts it.
    is_own_account_move: bool = False


class PaymentHandler(ABC, Generic[Details]):
    """A payment that completes inside one database transaction."""

    details_model: type[Details]
    transaction_type: ClassVar[TransactionType]
    direction: ClassVar[Direction] = Direction.DEBIT
    account_types: ClassVar[frozenset[AccountType]] = frozenset({AccountType.SAVINGS})

    @abstractmethod
    def apply_payment(self, payment: Payment[Details]) -> PaymentEffect:
        """Under the customer lock, re-check the order and write the domain's own rows.

        Raise an ApiError to refuse; nothing is then stored. `payment.details` is stored after
        this call, so the handler may add what only now exists, such as a new row's id.
        """


class PartnerPaymentHandler(PaymentHandler[Details]):
    """A payment that stays pending, its funds in a settlement account, until a partner answers."""

    @abstractmethod
    def send_payment(self, payment: Payment[Details]) -> PartnerOutcome:
        """Call the partner, outside any transaction. A resend carries the same reference."""

    @abstractmethod
    def query_payment(self, payment: Payment[Details]) -> PartnerOutcome:
        """Ask the partner, outside any transaction, what became of the reference."""

    def complete_payment(self, payment: Payment[Details]) -> None:
        """Under the customer lock, once: the partner accepted the payment."""

    def undo_payment(self, payment: Payment[Details]) -> None:
        """Under the customer lock, once: the funds returned, so undo `apply_payment`'s rows."""


def register_payment_handlers(app: Flask, handlers: Iterable[RegisteredPaymentHandler]) -> None:
    app.extensions["payment_handlers"] = {
        handler.details_model.model_fields["kind"].default: handler for handler in handlers
    }


def get_payment_handler(kind: str) -> PaymentHandler[Any]:
    handler: PaymentHandler[Any] = current_app.extensions["payment_handlers"][kind]
    return handler
