import sqlalchemy as sa

from wafira.clock import get_business_date
from wafira.database import db
from wafira.financing.models import Pawn, PawnEntry, PawnStatus
from wafira.financing.pawn_rules import ONE_DAY, PAWN_TERM, RENEWAL_WINDOW, get_first_sale_date
from wafira.financing.pawns.schemas import PawnResponse, PawnStatementLine, PawnSummary
from wafira.financing.pawns.service import (
    calculate_debt,
    create_fee_entry,
    get_current_period_end,
    list_uncharged_periods,
)
from wafira.financing.terms import PawnTerms


def summarize_pawn(pawn: Pawn) -> PawnSummary:
    is_active = pawn.status is PawnStatus.ACTIVE
    return PawnSummary(
        id=pawn.id,
        status=pawn.status,
        grams=pawn.grams,
        debt=calculate_debt(pawn),
        due_date=pawn.due_date,
        overdue_day_count=max(0, (get_business_date() - pawn.due_date).days) if is_active else 0,
    )


def create_statement(pawn: Pawn) -> list[PawnStatementLine]:
    stored_entries = db.session.scalars(
        sa.select(PawnEntry).where(PawnEntry.pawn_id == pawn.id).order_by(PawnEntry.id)
    )
    accrued_entries = (create_fee_entry(pawn, period) for period in list_uncharged_periods(pawn))
    return [
        PawnStatementLine.model_validate(entry) for entry in (*stored_entries, *accrued_entries)
    ]


def describe_pawn(pawn: Pawn) -> PawnResponse:
    is_active = pawn.status is PawnStatus.ACTIVE
    renewable_from = pawn.due_date - RENEWAL_WINDOW
    return PawnResponse(
        summary=summarize_pawn(pawn),
        terms=PawnTerms.model_validate(pawn.application.terms),
        appraised_value=pawn.appraised_value,
        storage_fee=pawn.storage_fee,
        next_fee_date=get_current_period_end(pawn) + ONE_DAY if is_active else None,
        term_day_count=PAWN_TERM.days,
        first_sale_date=get_first_sale_date(pawn.due_date),
        renewable_from=renewable_from if get_business_date() < renewable_from else None,
        sold_grams=pawn.sold_grams,
        statement=create_statement(pawn),
    )
