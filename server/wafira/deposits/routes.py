import sqlalchemy as sa

from wafira.api.paging import PageQuery, fetch_page
from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.customers.records import get_own_record
from wafira.database import db
from wafira.deposits.models import Deposit, DepositProfitShare
from wafira.deposits.orders import (
    describe_terms,
    lock_active_deposit,
    quote_deposit_placement,
    quote_deposit_withdrawal,
)
from wafira.deposits.profit import estimate_profit
from wafira.deposits.schemas import (
    DepositDetailResponse,
    DepositOffer,
    DepositOfferQuery,
    DepositPage,
    DepositQuoteRequest,
    DepositResponse,
    DepositRolloverRequest,
    DepositShareResponse,
)
from wafira.deposits.settings import DepositSettings
from wafira.payments.schemas import QuoteResponse

LISTED_SHARE_COUNT = 12

router = Router("deposits", authenticate_customer)


@router.get("/deposits/offer")
def read_deposit_offer(query: DepositOfferQuery) -> DepositOffer:
    """Return each tenor's ratio, and its indicative profit on `amount`."""
    settings = DepositSettings.load_current()
    return DepositOffer(
        min_principal=settings.min_principal,
        terms=[describe_terms(query.amount, tenor) for tenor in settings.ratios_by_tenor],
    )


@router.post("/deposits/quotes")
def create_deposit_quote(body: DepositQuoteRequest) -> QuoteResponse:
    """Fix the terms of a new deposit."""
    return quote_deposit_placement(get_customer_id(), body)


@router.get("/deposits")
def list_deposits(query: PageQuery) -> DepositPage:
    """List the customer's deposits, newest first."""
    statement = sa.select(Deposit).where(Deposit.customer_id == get_customer_id())
    return DepositPage.model_validate(fetch_page(statement, query))


@router.get("/deposits/<id>")
def read_deposit(path: IdPath) -> DepositDetailResponse:
    """Return one deposit with its latest profit shares."""
    deposit = get_own_record(Deposit, get_customer_id(), path.id)
    shares = db.session.scalars(
        sa.select(DepositProfitShare)
        .where(DepositProfitShare.deposit_id == deposit.id)
        .order_by(DepositProfitShare.due_date.desc())
        .limit(LISTED_SHARE_COUNT)
    )
    return DepositDetailResponse(
        deposit=DepositResponse.model_validate(deposit),
        shares=[DepositShareResponse.model_validate(share) for share in shares],
        estimate=estimate_profit(deposit.principal, deposit.ratio),
    )


@router.put("/deposits/<id>/rollover")
def set_deposit_rollover(path: IdPath, body: DepositRolloverRequest) -> None:
    """Choose whether the deposit renews at its next maturity."""
    lock_active_deposit(get_customer_id(), path.id).rollover = body.rollover


@router.post("/deposits/<id>/withdrawal-quotes")
def create_deposit_withdrawal_quote(path: IdPath) -> QuoteResponse:
    """Price an early withdrawal, with the profit share that it forfeits."""
    return quote_deposit_withdrawal(get_customer_id(), path.id)
