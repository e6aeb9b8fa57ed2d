from base64 import b64encode
from datetime import date, timedelta

from pydantic import Field

from wafira.api.router import Router
from wafira.api.schemas import ApiModel, IdPath, RequestModel
from wafira.auth.sessions import authenticate_customer, get_customer, get_customer_id
from wafira.customers.models import Language
from wafira.database import db
from wafira.ledger.accounts import get_account
from wafira.rate_limits import RateLimit, enforce_rate_limit
from wafira.statements.pdf import render_statement
from wafira.statements.service import list_months, load_statement

STATEMENT_LIMIT = RateLimit("statement", 30, timedelta(minutes=10))

router = Router("statements", authenticate_customer)


class StatementPath(IdPath):
    month: str = Field(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$", description="YYYY-MM")


class StatementQuery(RequestModel):
    language: Language = Language.INDONESIAN


class StatementMonthList(ApiModel):
    items: list[str] = Field(description="YYYY-MM, newest first")


class StatementFile(ApiModel):
    file_name: str
    base64_content: str


@router.get("/accounts/<id>/statements")
def list_statement_months(path: IdPath) -> StatementMonthList:
    """List the months that have a statement, the current one included."""
    months = list_months(get_account(get_customer_id(), path.id))
    return StatementMonthList(items=[f"{month:%Y-%m}" for month in months])


@router.get("/accounts/<id>/statements/<month>")
def get_statement(path: StatementPath, query: StatementQuery) -> StatementFile:
    """Return a month's statement as a PDF."""
    enforce_rate_limit(STATEMENT_LIMIT, get_customer_id())
    db.session.commit()
    account = get_account(get_customer_id(), path.id)
    statement = load_statement(account, date.fromisoformat(f"{path.month}-01"))
    content = render_statement(statement, get_customer().full_name, query.language)
    return StatementFile(
        file_name=f"Wafira-{account.number}-{path.month}.pdf",
        base64_content=b64encode(content).decode(),
    )
