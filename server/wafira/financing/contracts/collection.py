"""Automatic debit, and the reminders around a due date."""

from datetime import timedelta
from uuid import UUID

from wafira.api.schemas import LocalizedText
from wafira.auth.pin import authorize_with_pin
from wafira.clock import get_business_date
from wafira.context import get_config
from wafira.customers.locking import lock_customer
from wafira.customers.records import lock_record
from wafira.database import generate_id
from wafira.financing.contracts.payments import describe_instalment_payment
from wafira.financing.contracts.schemas import AutomaticDebitRequest
from wafira.financing.contracts.service import (
    get_active_contract,
    get_next_instalment,
    pay_instalment,
)
from wafira.financing.events import publish_financing_change
from wafira.financing.models import FinancingSchedule, InstalmentContract
from wafira.financing.products import PRODUCT_NAMES
from wafira.formatting import format_date
from wafira.jobs import process_rows
from wafira.ledger.accounts import get_account
from wafira.ledger.models import AccountStatus, Direction, TransactionType
from wafira.ledger.posting import TransactionDraft, record_transactions
from wafira.money import format_rupiah
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import AppLink, notify_customer
from wafira.payments.scheduled_debits import get_source_account

ONE_DAY = timedelta(days=1)


def notify_about_contract(
    contract: InstalmentContract, category: NotificationCategory, body: LocalizedText
) -> None:
    link = AppLink(screen="InstalmentContract", params={"contractId": str(contract.id)})
    notify_customer(
        contract.customer_id, category, title=PRODUCT_NAMES[contract.product], body=body, link=link
    )


def start_automatic_debit(
    customer_id: UUID, contract_id: UUID, request: AutomaticDebitRequest
) -> None:
    with authorize_with_pin(customer_id, request.pin):
        contract = get_active_contract(customer_id, contract_id)
        contract.debit_account_id = get_source_account(customer_id, request.account_id).id
        contract.next_debit_date = contract.next_due_date
        publish_financing_change(customer_id)


def stop_automatic_debit(customer_id: UUID, contract_id: UUID) -> None:
    lock_customer(customer_id)
    contract = get_active_contract(customer_id, contract_id)
    contract.debit_account_id = contract.next_debit_date = None
    publish_financing_change(customer_id)


def debit_instalment(
    contract: InstalmentContract, instalment: FinancingSchedule, account_id: UUID
) -> None:
    details = describe_instalment_payment(contract, instalment)
    details.is_automatic = True
    transaction_id = generate_id()
    record_transactions(
        TransactionDraft(
            id=transaction_id,
            customer_id=contract.customer_id,
            account_id=account_id,
            type=TransactionType.FINANCING,
            direction=Direction.DEBIT,
            amount=instalment.amount,
            counterparty=get_config().bank_name,
            details=details,
            postings=pay_instalment(contract, instalment, transaction_id),
        )
    )
    amount = format_rupiah(instalment.amount)
    body = LocalizedText(
        en=(
            f"Instalment {instalment.number} of {contract.tenor_months}, {amount}, was paid by "
            "automatic debit."
        ),
        id=(
            f"Angsuran ke-{instalment.number} dari {contract.tenor_months} sebesar {amount} "
            "sudah dibayar lewat autodebit."
        ),
    )
    notify_about_contract(contract, NotificationCategory.TRANSACTION, body)


def postpone_debit(contract: InstalmentContract, instalment: FinancingSchedule) -> None:
    """Try again tomorrow. Only an instalment's first failure is notified."""
    if contract.next_debit_date == instalment.due_date:
        amount = format_rupiah(instalment.amount)
        body = LocalizedText(
            en=(
                f"We could not debit {amount}. Check your account and balance; we try again "
                "every day, with no late fee."
            ),
            id=(
                f"Autodebit {amount} belum berhasil. Periksa rekening dan saldo Anda; kami coba "
                "lagi setiap hari, tanpa denda."
            ),
        )
        notify_about_contract(contract, NotificationCategory.REMINDER, body)
    contract.next_debit_date = get_business_date() + ONE_DAY


def debit_contract(contract_id: UUID) -> None:
    contract = lock_record(InstalmentContract, contract_id)
    today = get_business_date()
    while (
        contract.debit_account_id and contract.next_debit_date and contract.next_debit_date <= today
    ):
        instalment = get_next_instalment(contract)
        account = get_account(contract.customer_id, contract.debit_account_id)
        if account.status is AccountStatus.ACTIVE and account.balance >= instalment.amount:
            debit_instalment(contract, instalment, account.id)
        else:
            postpone_debit(contract, instalment)


def debit_due_instalments() -> None:
    process_rows(
        InstalmentContract.id,
        InstalmentContract.next_debit_date <= get_business_date(),
        debit_contract,
        due_column=InstalmentContract.next_debit_date,
    )


def send_instalment_notice(contract_id: UUID) -> None:
    contract = lock_record(InstalmentContract, contract_id)
    today = get_business_date()
    if contract.next_notice_date is None or contract.next_notice_date > today:
        return
    instalment = get_next_instalment(contract)
    amount, due_date = format_rupiah(instalment.amount), format_date(instalment.due_date)
    if today <= instalment.due_date:
        contract.next_notice_date = instalment.due_date + ONE_DAY
        body = LocalizedText(
            en=f"Your instalment of {amount} is due on {due_date}.",
            id=f"Angsuran {amount} jatuh tempo pada {due_date}.",
        )
    else:
        contract.next_notice_date = None
        body = LocalizedText(
            en=(
                f"Your instalment of {amount} was due on {due_date}. Please pay it; there is no "
                "late fee."
            ),
            id=(
                f"Angsuran {amount} sudah jatuh tempo pada {due_date}. Mohon segera dibayar; "
                "tidak ada denda."
            ),
        )
    notify_about_contract(contract, NotificationCategory.REMINDER, body)


def send_instalment_notices() -> None:
    process_rows(
        InstalmentContract.id,
        InstalmentContract.next_notice_date <= get_business_date(),
        send_instalment_notice,
        due_column=InstalmentContract.next_notice_date,
    )
