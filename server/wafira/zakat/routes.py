import sqlalchemy as sa

from wafira.api.paging import fetch_page
from wafira.api.router import Router
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.database import db
from wafira.payments.schemas import QuoteResponse
from wafira.zakat.assessment import assess_zakat, sum_bank_assets
from wafira.zakat.models import ZakatRecord
from wafira.zakat.payments import quote_zakat
from wafira.zakat.schemas import (
    ZakatAssessment,
    ZakatAssets,
    ZakatDeclaration,
    ZakatQuoteRequest,
    ZakatRecordPage,
    ZakatRecordQuery,
    ZakatYear,
    ZakatYearList,
)

router = Router("zakat", authenticate_customer)


@router.get("/zakat/assets")
def show_zakat_assets() -> ZakatAssets:
    """Value what the customer holds at this bank, to prefill the calculator."""
    return sum_bank_assets(get_customer_id())


@router.post("/zakat/assessments")
def create_zakat_assessment(body: ZakatDeclaration) -> ZakatAssessment:
    """Calculate zakat and its working. Stores nothing."""
    return assess_zakat(body)


@router.post("/zakat/quotes")
def create_zakat_quote(body: ZakatQuoteRequest) -> QuoteResponse:
    """Price the zakat that is due on a declaration."""
    return quote_zakat(get_customer_id(), body)


@router.get("/zakat/years")
def list_zakat_years() -> ZakatYearList:
    """Total the zakat paid in each calendar year, latest first."""
    rows = db.session.execute(
        sa.select(ZakatRecord.year, sa.func.sum(ZakatRecord.amount))
        .where(ZakatRecord.customer_id == get_customer_id())
        .group_by(ZakatRecord.year)
        .order_by(ZakatRecord.year.desc())
    )
    return ZakatYearList(items=[ZakatYear(year=year, total=int(total)) for year, total in rows])


@router.get("/zakat/records")
def list_zakat_records(query: ZakatRecordQuery) -> ZakatRecordPage:
    """List one year's zakat payments, newest first."""
    statement = sa.select(ZakatRecord).filter_by(customer_id=get_customer_id(), year=query.year)
    return ZakatRecordPage.model_validate(fetch_page(statement, query))
