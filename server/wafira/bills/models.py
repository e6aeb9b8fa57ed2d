from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, JsonObject, PrimaryKey
from wafira.ledger.models import Transaction, TransactionId


class BillerCategory(StrEnum):
    EDUCATION = "education"
    ELECTRICITY_TOKEN = "electricity_token"
    EWALLET = "ewallet"
    ELECTRICITY_BILL = "electricity_bill"
    AIRTIME = "airtime"
    DATA = "data"
    WATER = "water"
    BPJS = "bpjs"
    INTERNET = "internet"


class OrderKind(StrEnum):
    """What an inquiry's items are."""

    # Debts: pay one or several, each at most once at a time.
    BILLS = "bills"
    # A price list: buy exactly one.
    PRODUCTS = "products"
    # One item, whose amount the customer chooses.
    WALLET = "wallet"


PREPAID_ORDER_KINDS = {
    BillerCategory.ELECTRICITY_TOKEN: OrderKind.PRODUCTS,
    BillerCategory.AIRTIME: OrderKind.PRODUCTS,
    BillerCategory.DATA: OrderKind.PRODUCTS,
    BillerCategory.EWALLET: OrderKind.WALLET,
}


def get_order_kind(category: BillerCategory) -> OrderKind:
    return PREPAID_ORDER_KINDS.get(category, OrderKind.BILLS)


class NumberFormat(StrEnum):
    DIGITS = "digits"
    PHONE = "phone"


JsonList = Annotated[list[JsonObject], mapped_column(JSONB)]


# What the console searches, in the form that PostgreSQL stores and Alembic compares.
BILLER_SEARCH_TEXT = "((((name || ' ') || coalesce(city, '')) || ' ') || code)"


class Biller(Base):
    __tablename__ = "billers"
    __table_args__ = (
        sa.Index(None, "category", "name"),
        sa.Index(
            "ix_billers_search",
            sa.literal_column(BILLER_SEARCH_TEXT).label("search_text"),
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_using="gin",
        ),
    )

    id: Mapped[PrimaryKey]
    category: Mapped[BillerCategory]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    city: Mapped[str | None]
    number_label: Mapped[JsonObject]
    number_format: Mapped[NumberFormat]
    min_digit_count: Mapped[int]
    max_digit_count: Mapped[int]
    fee: Mapped[int]
    is_oldest_first: Mapped[bool]
    is_enabled: Mapped[bool]

    @property
    def order_kind(self) -> OrderKind:
        return get_order_kind(self.category)


BillerId = Annotated[UUID, mapped_column(sa.ForeignKey(Biller.id))]


class BillerSearchTerm(Base):
    """One word of an enabled biller. The primary key's index answers a search in result order."""

    __tablename__ = "biller_search_terms"

    category: Mapped[BillerCategory] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(sa.Text(collation="C"), primary_key=True)
    # All of the biller's words, each after a space.
    all_terms: Mapped[str] = mapped_column(sa.Text(collation="C"), primary_key=True)
    biller_id: Mapped[BillerId] = mapped_column(primary_key=True, index=True)


class BillInquiry(Base):
    """A biller's answer at one moment. Its id is the SNAP `inquiryRequestId`."""

    __tablename__ = "bill_inquiries"
    __table_args__ = (sa.Index(None, "customer_id", "biller_id", "customer_no", "expires_at"),)

    id: Mapped[PrimaryKey]
    customer_id: Mapped[CustomerId]
    biller_id: Mapped[BillerId]
    biller_type: Mapped[BillerCategory]
    biller_name: Mapped[str]
    customer_no: Mapped[str]
    customer_name: Mapped[str]
    customer_details: Mapped[JsonList]
    items: Mapped[JsonList]
    # The sum of the open bills; 0 for a prepaid biller.
    amount: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class BillPayment(Base):
    """Finds the transactions of one customer number. `id` is the transaction's."""

    __tablename__ = "bill_payments"
    __table_args__ = (
        sa.Index(
            "ix_bill_payments_history",
            "customer_id",
            "biller_id",
            "customer_number",
            "created_at",
            "id",
        ),
    )

    id: Mapped[TransactionId] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId]
    biller_id: Mapped[BillerId]
    customer_number: Mapped[str]
    # The biller identifies a payment by its inquiry, so an inquiry is paid once.
    inquiry_id: Mapped[UUID] = mapped_column(unique=True)

    transaction: Mapped[Transaction] = relationship(viewonly=True, lazy="selectin")


class PendingBill(Base):
    """Exists while a payment of the bill is pending, whichever customer made it."""

    __tablename__ = "pending_bills"

    biller_id: Mapped[BillerId] = mapped_column(primary_key=True)
    customer_number: Mapped[str] = mapped_column(primary_key=True)
    bill_id: Mapped[str] = mapped_column(primary_key=True)
    transaction_id: Mapped[TransactionId] = mapped_column(index=True)


class SavedBillNumber(Base):
    __tablename__ = "saved_bill_numbers"
    __table_args__ = (sa.UniqueConstraint("customer_id", "biller_id", "customer_number"),)

    id: Mapped[PrimaryKey]
    customer_id: Mapped[CustomerId]
    biller_id: Mapped[BillerId]
    customer_number: Mapped[str]
    nickname: Mapped[str]
    # The open bills as last seen, by an inquiry or the daily check.
    known_bills: Mapped[JsonList]
    reminded_bill_keys: Mapped[list[str]]
    # Null while reminders are off.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)

    biller: Mapped[Biller] = relationship(lazy="selectin")
