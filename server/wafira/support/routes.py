import sqlalchemy as sa

from wafira.api.paging import fetch_page
from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.customers.records import get_own_record
from wafira.support.models import SupportCase
from wafira.support.schemas import (
    SupportCasePage,
    SupportCaseQuery,
    SupportCaseRequest,
    SupportCaseResponse,
)
from wafira.support.service import open_case

router = Router("support", authenticate_customer)


@router.post("/support/cases")
def create_support_case(body: SupportCaseRequest) -> SupportCaseResponse:
    return SupportCaseResponse.model_validate(open_case(get_customer_id(), body))


@router.get("/support/cases")
def list_support_cases(query: SupportCaseQuery) -> SupportCasePage:
    statement = sa.select(SupportCase).filter_by(customer_id=get_customer_id())
    if query.transaction_id:
        statement = statement.filter_by(transaction_id=query.transaction_id)
    return SupportCasePage.model_validate(fetch_page(statement, query))


@router.get("/support/cases/<id>")
def get_support_case(path: IdPath) -> SupportCaseResponse:
    case = get_own_record(SupportCase, get_customer_id(), path.id)
    return SupportCaseResponse.model_validate(case)
