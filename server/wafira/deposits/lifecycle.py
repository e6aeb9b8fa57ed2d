"""A deposit's months, its renewal and its end."""

from datetime import date
from typing import Literal
from uuid import UUID

from dateutil.relativedelta import relativedelta

from wafira.api.schemas import LocalizedText
from wafira.clock import get_business_date
from wafira.context import get_config
from wafira.customers.records import lock_record
from wafira.database import db
from wafira.deposits.models import Deposit, DepositProfitShare, DepositStatus
from wafira.deposits.schemas import DepositPrincipalDetails
from wafira.deposits.settings import DepositSettings
from wafira.formatting import format_decimal
from wafira.investing.payouts import record_payout
from wafira.jobs import process_rows
from wafira.ledger.accounts import get_account
from wafira.ledger.models import AccountStatus, Direction, TransactionType
from wafira.ledger.posting import INTERNAL_CLEARING, Posting, TransactionDraft
from wafira.live.events import publish_change
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer


def draft_principal_move(
    deposit: Deposit,
    event: Literal["placed", "matured", "withdrawn"],
    related_id: UUID | None = None,
) -> TransactionDraft:
    """Return the deposit account's side of a move from or to the customer's savings."""
    is_credit = event == "placed"
    return TransactionDraft(
        customer_id=deposit.customer_id,
        account_id=deposit.account_id,
        type=TransactionType.INVEST,
        direction=Direction.CREDIT if is_credit else Direction.DEBIT,
        amount=deposit.principal,
        counterparty=get_config().bank_name,
        details=DepositPrincipalDetails(event=event, tenor_months=deposit.tenor_months),
        postings=[
            Posting(INTERNAL_CLEARING, -deposit.principal if is_credit else deposit.principal)
        ],
        related_transaction_id=related_id,
    )


def close_deposit(deposit: Deposit, status: DepositStatus) -> None:
    deposit.status = status
    deposit.next_profit_date = None
    get_account(deposit.customer_id, deposit.account_id).status = AccountStatus.CLOSED


def pay_out_deposit(deposit: Deposit) -> None:
    close_deposit(deposit, DepositStatus.MATURED)
    move = draft_principal_move(deposit, "matured")
    record_payout(
        deposit.customer_id,
        deposit.payout_account_id,
        move.details,
        [Posting(INTERNAL_CLEARING, -deposit.principal)],
        counterparty=move.counterparty,
        title=LocalizedText(en="Your deposit has matured", id="Deposito Anda jatuh tempo"),
        related_transactions=[move],
    )


def renew_deposit(deposit: Deposit) -> None:
    deposit.ratio = DepositSettings.load_current().ratios_by_tenor[deposit.tenor_months]
    deposit.start_date = deposit.maturity_date
    deposit.maturity_date = deposit.calculate_anniversary(
        deposit.elapsed_month_count + deposit.tenor_months
    )
    principal, percent = format_rupiah(deposit.principal), format_decimal(deposit.ratio * 100)
    notify_customer(
        deposit.customer_id,
        NotificationCategory.TRANSACTION,
        title=LocalizedText(en="Your deposit was renewed", id="Deposito Anda diperpanjang"),
        body=LocalizedText(
            en=f"{principal} has started a new term, with your ratio at {percent}%.",
            id=f"{principal} memasuki periode baru dengan nisbah Anda {percent}%.",
        ),
        link=AppLink(screen="Deposit", params={"depositId": str(deposit.id)}),
    )


def complete_month(deposit: Deposit, due_date: date) -> None:
    db.session.add(
        DepositProfitShare(
            customer_id=deposit.customer_id,
            deposit_id=deposit.id,
            due_date=due_date,
            income_month=due_date + relativedelta(months=-1, day=1),
            ratio=deposit.ratio,
        )
    )
    deposit.elapsed_month_count += 1
    deposit.next_profit_date = deposit.calculate_anniversary(deposit.elapsed_month_count + 1)
    publish_change(deposit.customer_id, "/deposits")
    if due_date < deposit.maturity_date:
        return
    if deposit.rollover:
        renew_deposit(deposit)
    else:
        pay_out_deposit(deposit)


def advance_deposit(deposit_id: UUID) -> None:
    """Complete every month that has ended. The principal never waits for the pool income."""
    deposit = lock_record(Deposit, deposit_id)
    while deposit.next_profit_date and deposit.next_profit_date <= get_business_date():
        complete_month(deposit, deposit.next_profit_date)


def advance_deposits() -> None:
    process_rows(
        Deposit.id,
        Deposit.next_profit_date <= get_business_date(),
        advance_deposit,
        due_column=Deposit.next_profit_date,
    )
