import sqlalchemy as sa

from wafira.api.paging import PageQuery, fetch_page
from wafira.api.router import Router
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.clock import get_business_date
from wafira.database import db
from wafira.hajj.accounts import find_hajj_account
from wafira.hajj.models import HajjRun, PilgrimagePackage
from wafira.hajj.payments import quote_hajj_closing, quote_hajj_deposit
from wafira.hajj.plans import (
    authorize_plan,
    deactivate_plan,
    find_plan,
    lock_plan,
    preview_plan,
    project_target_date,
)
from wafira.hajj.schemas import (
    HajjAccountResponse,
    HajjDepositRequest,
    HajjOverview,
    HajjPlanPreview,
    HajjPlanRequest,
    HajjPlanResponse,
    HajjPlanTerms,
    HajjRunPage,
    PilgrimagePackageList,
    PilgrimagePackageResponse,
)
from wafira.hajj.settings import HajjSettings
from wafira.payments.schemas import QuoteResponse

router = Router("hajj", authenticate_customer)


@router.get("/hajj")
def show_hajj_overview() -> HajjOverview:
    """Return the hajj account, its plan and the progress to the registration deposit."""
    settings = HajjSettings.load_current()
    account = find_hajj_account(get_customer_id())
    plan = find_plan(account.id) if account else None
    projected_date = None
    if account and plan and plan.active:
        remaining_amount = settings.registration_deposit - account.balance
        projected_date = project_target_date(remaining_amount, plan.monthly_amount, plan.due_date)
    return HajjOverview(
        account=HajjAccountResponse.model_validate(account) if account else None,
        plan=HajjPlanResponse.model_validate(plan) if plan and not plan.is_stopped else None,
        target=settings.registration_deposit,
        projected_date=projected_date,
        min_opening_deposit=settings.min_opening_deposit,
        min_deposit=settings.min_deposit,
    )


@router.post("/hajj/quotes")
def create_hajj_deposit_quote(body: HajjDepositRequest) -> QuoteResponse:
    """Price a deposit. The first one opens the account."""
    return quote_hajj_deposit(get_customer_id(), body.amount)


@router.post("/hajj/closing-quotes")
def create_hajj_closing_quote() -> QuoteResponse:
    """Price closing the account, which returns its balance and stops its plan."""
    return quote_hajj_closing(get_customer_id())


@router.post("/hajj/plan/previews")
def preview_hajj_plan(body: HajjPlanTerms) -> HajjPlanPreview:
    """Return the dates that a plan with these terms would have. Stores nothing."""
    return preview_plan(get_customer_id(), body)


@router.put("/hajj/plan")
def save_hajj_plan(body: HajjPlanRequest) -> None:
    """Start, change or resume scheduled savings."""
    authorize_plan(get_customer_id(), body)


@router.post("/hajj/plan/pause")
def pause_hajj_plan() -> None:
    """Suspend scheduled savings and keep their terms."""
    deactivate_plan(lock_plan(get_customer_id()), is_stopped=False)


@router.delete("/hajj/plan")
def stop_hajj_plan() -> None:
    """End scheduled savings."""
    deactivate_plan(lock_plan(get_customer_id()), is_stopped=True)


@router.get("/hajj/runs")
def list_hajj_runs(query: PageQuery) -> HajjRunPage:
    """List the scheduled deposits, newest first."""
    statement = sa.select(HajjRun).filter_by(customer_id=get_customer_id())
    return HajjRunPage.model_validate(fetch_page(statement, query))


@router.get("/hajj/packages")
def list_pilgrimage_packages() -> PilgrimagePackageList:
    """List the hajj and umrah packages that have not departed, cheapest first."""
    departure_date = PilgrimagePackage.departure_date
    packages = db.session.scalars(
        sa.select(PilgrimagePackage)
        .where(
            PilgrimagePackage.is_active,
            departure_date.is_(None) | (departure_date > get_business_date()),
        )
        .order_by(PilgrimagePackage.price, PilgrimagePackage.id)
    )
    return PilgrimagePackageList(
        items=[PilgrimagePackageResponse.model_validate(item) for item in packages]
    )
