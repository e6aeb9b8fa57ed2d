"""The product catalogue and a customer's lists."""

from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import contains_eager

from wafira.api.paging import fetch_page
from wafira.financing.applications.schemas import (
    DealerResponse,
    FinancingApplicationPage,
    FinancingApplicationQuery,
    FinancingApplicationSummary,
    FinancingCatalog,
    FinancingPage,
    FinancingQuery,
    InstalmentOffer,
    PawnOffer,
)
from wafira.financing.contracts.schemas import InstalmentContractSummary
from wafira.financing.contracts.views import summarize_contract
from wafira.financing.dealers import list_active_dealers
from wafira.financing.models import (
    OPEN_STATUSES,
    UNPAID_PAWN_STATUSES,
    FinancingApplication,
    FinancingApplicationStatus,
    InstalmentContract,
    InstalmentContractStatus,
    Pawn,
)
from wafira.financing.pawns.schemas import PawnSummary
from wafira.financing.pawns.views import summarize_pawn
from wafira.financing.schedule import MAX_TENOR_MONTHS, MIN_TENOR_MONTHS
from wafira.financing.settings import (
    GoldInstalmentSettings,
    MultipurposeSettings,
    PawnSettings,
    VehicleSettings,
)


def describe_catalog() -> FinancingCatalog:
    return FinancingCatalog(
        gold_instalment=InstalmentOffer.model_validate(GoldInstalmentSettings.load_current()),
        multipurpose=InstalmentOffer.model_validate(MultipurposeSettings.load_current()),
        vehicle=InstalmentOffer.model_validate(VehicleSettings.load_current()),
        gold_pawn=PawnOffer.model_validate(PawnSettings.load_current()),
        tenors=list(range(MIN_TENOR_MONTHS, MAX_TENOR_MONTHS + 1, 12)),
        dealers=[DealerResponse.model_validate(dealer) for dealer in list_active_dealers()],
    )


def list_applications(
    customer_id: UUID, query: FinancingApplicationQuery
) -> FinancingApplicationPage:
    statement = sa.select(FinancingApplication).where(
        FinancingApplication.customer_id == customer_id
    )
    if query.is_open:
        statement = statement.where(FinancingApplication.status.in_(OPEN_STATUSES))
    page = fetch_page(statement, query)
    return FinancingApplicationPage(
        items=[FinancingApplicationSummary.model_validate(item) for item in page.items],
        next_cursor=page.next_cursor,
    )


def summarize_financing(
    application: FinancingApplication,
) -> InstalmentContractSummary | PawnSummary:
    if application.pawn:
        return summarize_pawn(application.pawn)
    assert application.contract
    return summarize_contract(application.contract)


def list_financings(customer_id: UUID, query: FinancingQuery) -> FinancingPage:
    is_active = sa.func.coalesce(
        InstalmentContract.status == InstalmentContractStatus.ACTIVE,
        Pawn.status.in_(UNPAID_PAWN_STATUSES),
    )
    statement = (
        sa.select(FinancingApplication)
        .outerjoin(FinancingApplication.contract)
        .outerjoin(FinancingApplication.pawn)
        .options(
            contains_eager(FinancingApplication.contract), contains_eager(FinancingApplication.pawn)
        )
        .where(
            FinancingApplication.customer_id == customer_id,
            FinancingApplication.status == FinancingApplicationStatus.DISBURSED,
            is_active != query.is_closed,
        )
    )
    page = fetch_page(statement, query)
    return FinancingPage(
        items=[summarize_financing(item) for item in page.items], next_cursor=page.next_cursor
    )
