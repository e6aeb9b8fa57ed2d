"""What a customer can pawn, and the terms of a pawn."""

from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_business_date
from wafira.database import db
from wafira.financing.applications.schemas import PawnablePlan, PawnCollateral
from wafira.financing.contracts.service import (
    calculate_early_settlement,
    count_overdue_days,
    find_pawnable_grams,
    get_active_contract,
    list_active_contracts,
)
from wafira.financing.errors import (
    FinancingCapExceededError,
    PawnLoanTooLowError,
    PlanNotEligibleError,
)
from wafira.financing.models import Pawn
from wafira.financing.pawn_rules import FEE_PERIOD, PAWN_TERM, appraise_gold, get_first_sale_date
from wafira.financing.schedule import count_instalments_before_pawn
from wafira.financing.settings import PawnSettings
from wafira.financing.terms import GoldPawnOrder, PawnTerms
from wafira.gold.errors import InsufficientGoldError
from wafira.gold.holdings import get_gold_holding
from wafira.gold.prices import get_tradable_gold_price
from wafira.payments.errors import AmountAboveMaximumError, AmountBelowMinimumError


def list_pawn_collateral(customer_id: UUID) -> PawnCollateral:
    plans = [
        PawnablePlan(
            id=contract.id,
            grams=contract.grams,
            tenor_months=contract.tenor_months,
            paid_count=contract.paid_count,
            missing_count=count_instalments_before_pawn(contract.paid_count, contract.tenor_months),
            is_overdue=count_overdue_days(contract) > 0,
            is_eligible=find_pawnable_grams(contract) is not None,
        )
        for contract in list_active_contracts(customer_id)
        if contract.grams
    ]
    return PawnCollateral(free_grams=get_gold_holding(customer_id).free_grams, plans=plans)


def get_collateral(
    customer_id: UUID, order: GoldPawnOrder, *, is_reserved: bool
) -> tuple[Decimal, int | None]:
    """Return the grams and, for a plan, the amount that settles it."""
    if order.plan_id:
        plan = get_active_contract(customer_id, order.plan_id)
        grams = find_pawnable_grams(plan)
        if grams is None:
            raise PlanNotEligibleError(
                f"Plan {plan.id} holds no gold, is under 80% paid or is overdue"
            )
        return grams, calculate_early_settlement(plan).amount
    assert order.grams
    if not is_reserved and order.grams > (free_grams := get_gold_holding(customer_id).free_grams):
        raise InsufficientGoldError(order.grams, free_grams)
    return order.grams, None


def calculate_available_loan(customer_id: UUID, settings: PawnSettings) -> int:
    outstanding = db.session.scalar(
        sa.select(sa.func.sum(Pawn.principal)).where(Pawn.customer_id == customer_id)
    )
    available = max(0, settings.max_amount - int(outstanding or 0))
    if available < settings.min_amount:
        raise FinancingCapExceededError(
            f"Only {available} of the pawn cap is unused", maximum=available
        )
    return available


def price_pawn_order(
    customer_id: UUID,
    order: GoldPawnOrder,
    *,
    is_final: bool = False,
    price_per_gram: int | None = None,
) -> PawnTerms:
    """Appraise at today's sell price unless `price_per_gram` is given.

    Final terms lower a loan that a cheaper price has left above the maximum.
    """
    settings = PawnSettings.load_current()
    grams, plan_settlement = get_collateral(customer_id, order, is_reserved=is_final)
    price_per_gram = price_per_gram or get_tradable_gold_price().sell_per_gram
    appraisal = appraise_gold(
        grams, price_per_gram, settings.loan_to_value_rate, settings.storage_fee_rate
    )
    max_loan = min(appraisal.max_loan, calculate_available_loan(customer_id, settings))
    requested_loan = order.loan_amount or max_loan
    if requested_loan > max_loan and not is_final:
        raise AmountAboveMaximumError(requested_loan, max_loan)
    loan = min(requested_loan, max_loan)
    deductions = (plan_settlement or 0) + settings.admin_fee
    min_loan = max(settings.min_amount, deductions + 1)
    if max_loan < min_loan:
        raise PawnLoanTooLowError(
            f"The gold allows {max_loan}, below the minimum loan {min_loan}",
            minimum=min_loan,
            maximum=max_loan,
        )
    if loan < min_loan:
        raise AmountBelowMinimumError(loan, min_loan)
    due_date = get_business_date() + PAWN_TERM
    return PawnTerms(
        grams=grams,
        price_per_gram=price_per_gram,
        appraised_value=appraisal.value,
        loan_to_value_rate=settings.loan_to_value_rate,
        max_loan=max_loan,
        loan=loan,
        plan_settlement=plan_settlement,
        admin_fee=settings.admin_fee,
        net_cash=loan - deductions,
        storage_fee_rate=settings.storage_fee_rate,
        storage_fee=appraisal.storage_fee,
        redemption_at_due_date=loan + PAWN_TERM // FEE_PERIOD * appraisal.storage_fee,
        due_date=due_date,
        first_sale_date=get_first_sale_date(due_date),
    )
