"""An instalment contract's state. Functions that change it run under the customer lock."""

from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_business_date
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.financing.bank_accounts import FINANCING_RECEIVABLE, MARGIN_INCOME
from wafira.financing.contracts.schemas import EarlySettlement
from wafira.financing.errors import FinancingClosedError
from wafira.financing.events import publish_financing_change
from wafira.financing.models import (
    FinancingApplication,
    FinancingSchedule,
    InstalmentContract,
    InstalmentContractStatus,
)
from wafira.financing.schedule import (
    calculate_due_date,
    calculate_unearned_margin,
    count_elapsed_months,
    count_instalments_before_pawn,
    split_amount,
)
from wafira.financing.terms import InstalmentTerms
from wafira.financing.transitions import cancel_pawn_of_plan
from wafira.gold.holdings import add_gold
from wafira.gold.models import GoldBucket
from wafira.ledger.posting import Posting
from wafira.notifications.reminders import REMINDER_LEAD_TIME


def create_schedule(
    terms: InstalmentTerms, application_id: UUID | None = None
) -> list[FinancingSchedule]:
    amounts = split_amount(terms.total, terms.tenor_months)
    principals = split_amount(terms.principal, terms.tenor_months)
    return [
        FinancingSchedule(
            application_id=application_id,
            number=number,
            due_date=calculate_due_date(terms.start_date, number),
            amount=amount,
            principal=principal,
            paid=False,
        )
        for number, (amount, principal) in enumerate(zip(amounts, principals, strict=True), start=1)
    ]


def schedule_next_instalment(contract: InstalmentContract) -> None:
    due_date = calculate_due_date(contract.start_date, contract.paid_count + 1)
    contract.next_due_date = due_date
    contract.next_notice_date = due_date - REMINDER_LEAD_TIME
    contract.next_debit_date = due_date if contract.debit_account_id else None


def open_contract(application: FinancingApplication, terms: InstalmentTerms) -> InstalmentContract:
    contract = InstalmentContract(
        id=application.id,
        customer_id=application.customer_id,
        product=application.product,
        status=InstalmentContractStatus.ACTIVE,
        start_date=terms.start_date,
        tenor_months=terms.tenor_months,
        monthly_amount=terms.monthly_amount,
        margin=terms.margin,
        grams=terms.grams,
        paid_count=0,
        paid_amount=0,
        remaining_amount=terms.total,
        remaining_principal=terms.principal,
        waived_margin=0,
    )
    schedule_next_instalment(contract)
    db.session.add_all([contract, *create_schedule(terms, application.id)])
    return contract


def get_active_contract(customer_id: UUID, contract_id: UUID) -> InstalmentContract:
    contract = get_own_record(InstalmentContract, customer_id, contract_id)
    if contract.status is not InstalmentContractStatus.ACTIVE:
        raise FinancingClosedError(f"Contract {contract_id} is {contract.status}")
    return contract


def list_active_contracts(customer_id: UUID) -> list[InstalmentContract]:
    return list(
        db.session.scalars(
            sa.select(InstalmentContract)
            .where(
                InstalmentContract.customer_id == customer_id,
                InstalmentContract.status == InstalmentContractStatus.ACTIVE,
            )
            .order_by(InstalmentContract.created_at)
        )
    )


def get_next_instalment(contract: InstalmentContract) -> FinancingSchedule:
    return db.session.scalars(
        sa.select(FinancingSchedule).where(
            FinancingSchedule.application_id == contract.id,
            FinancingSchedule.number == contract.paid_count + 1,
        )
    ).one()


def count_overdue_days(contract: InstalmentContract) -> int:
    today = get_business_date()
    return max(0, (today - (contract.next_due_date or today)).days)


def find_pawnable_grams(contract: InstalmentContract) -> Decimal | None:
    is_eligible = (
        contract.status is InstalmentContractStatus.ACTIVE
        and not count_instalments_before_pawn(contract.paid_count, contract.tenor_months)
        and not count_overdue_days(contract)
    )
    return contract.grams if is_eligible else None


def calculate_early_settlement(contract: InstalmentContract) -> EarlySettlement:
    elapsed_month_count = count_elapsed_months(contract.start_date, get_business_date())
    unearned_margin = calculate_unearned_margin(
        contract.margin, contract.tenor_months, elapsed_month_count
    )
    discount = min(unearned_margin, contract.remaining_amount)
    return EarlySettlement(
        remaining_amount=contract.remaining_amount,
        discount=discount,
        amount=contract.remaining_amount - discount,
    )


def apply_repayment(contract: InstalmentContract, amount: int, principal: int) -> list[Posting]:
    contract.paid_amount += amount
    contract.remaining_amount -= amount
    contract.remaining_principal -= principal
    publish_financing_change(contract.customer_id)
    return [Posting(FINANCING_RECEIVABLE, principal), Posting(MARGIN_INCOME, amount - principal)]


def close_contract(contract: InstalmentContract, status: InstalmentContractStatus) -> None:
    contract.status = status
    contract.next_due_date = contract.next_notice_date = contract.next_debit_date = None
    contract.debit_account_id = None
    if contract.grams is None:
        return
    is_pawned = status is InstalmentContractStatus.PAWNED
    cost = contract.application.down_payment + contract.paid_amount
    bucket = GoldBucket.PLEDGED if is_pawned else GoldBucket.FREE
    add_gold(contract.customer_id, contract.grams, cost, bucket, cause_id=contract.id)
    if not is_pawned:
        cancel_pawn_of_plan(contract.id)


def pay_instalment(
    contract: InstalmentContract, instalment: FinancingSchedule, transaction_id: UUID | None
) -> list[Posting]:
    """Mark the contract's next instalment as paid, and return the bank's side of the payment."""
    instalment.paid = True
    instalment.transaction_id = transaction_id
    contract.paid_count += 1
    postings = apply_repayment(contract, instalment.amount, instalment.principal)
    if contract.paid_count == contract.tenor_months:
        close_contract(contract, InstalmentContractStatus.PAID_OFF)
    else:
        schedule_next_instalment(contract)
    return postings


def settle_contract(
    contract: InstalmentContract, status: InstalmentContractStatus, transaction_id: UUID
) -> list[Posting]:
    """Close the contract for its early settlement amount, and return the bank's side of it."""
    settlement = calculate_early_settlement(contract)
    db.session.execute(
        sa.update(FinancingSchedule)
        .where(FinancingSchedule.application_id == contract.id, ~FinancingSchedule.paid)
        .values(paid=True, transaction_id=transaction_id)
    )
    postings = apply_repayment(contract, settlement.amount, contract.remaining_principal)
    contract.waived_margin = settlement.discount
    contract.remaining_amount = 0
    close_contract(contract, status)
    return postings
