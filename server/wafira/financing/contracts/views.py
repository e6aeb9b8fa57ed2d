import sqlalchemy as sa

from wafira.clock import get_business_date
from wafira.database import db
from wafira.financing.contracts.payments import get_payable_date
from wafira.financing.contracts.schemas import (
    InstalmentContractResponse,
    InstalmentContractSummary,
    ScheduledInstalment,
)
from wafira.financing.contracts.service import (
    calculate_early_settlement,
    count_overdue_days,
    find_pawnable_grams,
)
from wafira.financing.models import FinancingSchedule, InstalmentContract, InstalmentContractStatus
from wafira.financing.terms import InstalmentTerms


def summarize_contract(contract: InstalmentContract) -> InstalmentContractSummary:
    return InstalmentContractSummary(
        id=contract.id,
        product=contract.product,
        status=contract.status,
        grams=contract.grams,
        tenor_months=contract.tenor_months,
        paid_count=contract.paid_count,
        monthly_amount=contract.monthly_amount,
        remaining_amount=contract.remaining_amount,
        next_due_date=contract.next_due_date,
        overdue_day_count=count_overdue_days(contract),
    )


def describe_contract(contract: InstalmentContract) -> InstalmentContractResponse:
    rows = db.session.scalars(
        sa.select(FinancingSchedule)
        .where(FinancingSchedule.application_id == contract.id)
        .order_by(FinancingSchedule.number)
    )
    schedule = [ScheduledInstalment.model_validate(row) for row in rows]
    is_active = contract.status is InstalmentContractStatus.ACTIVE
    payable_date = get_payable_date(contract, contract.paid_count + 1)
    return InstalmentContractResponse(
        summary=summarize_contract(contract),
        terms=InstalmentTerms.model_validate(contract.application.terms),
        schedule=schedule,
        next_instalment=schedule[contract.paid_count] if is_active else None,
        payable_from=payable_date if is_active and payable_date > get_business_date() else None,
        early_settlement=calculate_early_settlement(contract) if is_active else None,
        waived_margin=contract.waived_margin,
        debit_account_id=contract.debit_account_id,
        is_pawnable=find_pawnable_grams(contract) is not None,
    )
