"""Simulating, submitting, deciding, cancelling and expiring applications."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.clock import get_current_time
from wafira.customers.locking import lock_customer
from wafira.customers.records import get_own_record, lock_record
from wafira.database import db
from wafira.documents.models import DocumentType
from wafira.documents.service import get_document
from wafira.financing.applications.instalment_pricing import (
    assess_income,
    check_income,
    price_instalment_order,
)
from wafira.financing.applications.pawn_pricing import price_pawn_order
from wafira.financing.applications.schemas import FinancingApplicationRequest, FinancingSimulation
from wafira.financing.contracts.schemas import ScheduledInstalment
from wafira.financing.contracts.service import create_schedule
from wafira.financing.errors import ApplicationAlreadyOpenError
from wafira.financing.models import OPEN_STATUSES, FinancingApplication, FinancingProduct
from wafira.financing.models import FinancingApplicationStatus as Status
from wafira.financing.products import PRODUCT_NAMES
from wafira.financing.terms import FinancingOrder, FinancingTerms, GoldPawnOrder, PawnTerms
from wafira.financing.transitions import (
    REVIEW_KIND,
    change_status,
    move_pawned_grams,
    record_status,
)
from wafira.gold.models import GoldBucket
from wafira.jobs import process_rows
from wafira.money import format_rupiah
from wafira.rate_limits import RateLimit, enforce_rate_limit
from wafira.reviews.service import open_review

SUBMISSION_LIMIT = RateLimit("financing_application", 20, timedelta(days=1))


def simulate_order(customer_id: UUID, order: FinancingOrder) -> FinancingSimulation:
    if isinstance(order, GoldPawnOrder):
        return FinancingSimulation(
            terms=price_pawn_order(customer_id, order), schedule=[], income_check=None
        )
    terms = price_instalment_order(customer_id, order)
    return FinancingSimulation(
        terms=terms,
        schedule=[ScheduledInstalment.model_validate(row) for row in create_schedule(terms)],
        income_check=assess_income(customer_id, order, terms),
    )


def price_order(
    customer_id: UUID,
    order: FinancingOrder,
    *,
    is_final: bool = False,
    price_per_gram: int | None = None,
) -> FinancingTerms:
    """Return the terms of an order that meets every rule."""
    if isinstance(order, GoldPawnOrder):
        return price_pawn_order(
            customer_id, order, is_final=is_final, price_per_gram=price_per_gram
        )
    terms = price_instalment_order(
        customer_id, order, is_final=is_final, price_per_gram=price_per_gram
    )
    check_income(customer_id, order, terms)
    return terms


def store_terms(application: FinancingApplication, terms: FinancingTerms) -> None:
    application.terms = terms.model_dump(mode="json")
    if isinstance(terms, PawnTerms):
        application.amount, application.down_payment = terms.loan, 0
    else:
        application.amount, application.down_payment = terms.principal, terms.down_payment
        application.tenor_months = terms.tenor_months


def check_no_open_application(customer_id: UUID, product: FinancingProduct) -> None:
    open_id = db.session.scalar(
        sa.select(FinancingApplication.id).where(
            FinancingApplication.customer_id == customer_id,
            FinancingApplication.product == product,
            FinancingApplication.status.in_(OPEN_STATUSES),
        )
    )
    if open_id:
        raise ApplicationAlreadyOpenError(
            f"A {product} application is already open", application_id=str(open_id)
        )


def submit_application(
    customer_id: UUID, request: FinancingApplicationRequest
) -> FinancingApplication:
    order, product = request.order, FinancingProduct(request.order.product)
    lock_customer(customer_id)
    enforce_rate_limit(SUBMISSION_LIMIT, customer_id)
    check_no_open_application(customer_id, product)
    if request.income_document_id:
        get_document(customer_id, request.income_document_id, DocumentType.INCOME_PROOF)
    application = FinancingApplication(
        customer_id=customer_id,
        product=product,
        status=Status.SUBMITTED,
        collateral_ref=order.plan_id if isinstance(order, GoldPawnOrder) else None,
        income_document_id=request.income_document_id,
        order=order.model_dump(mode="json"),
    )
    store_terms(application, price_order(customer_id, order))
    db.session.add(application)
    db.session.flush()
    move_pawned_grams(application, GoldBucket.FREE, GoldBucket.RESERVED)
    record_status(application)
    summary = f"{PRODUCT_NAMES[product].en}, {format_rupiah(application.amount)}"
    open_review(REVIEW_KIND, application.id, customer_id, summary)
    return application


def cancel_application(customer_id: UUID, application_id: UUID) -> FinancingApplication:
    lock_customer(customer_id)
    application = get_own_record(FinancingApplication, customer_id, application_id)
    change_status(application, Status.CANCELLED)
    return application


def start_application_review(application_id: UUID) -> None:
    change_status(lock_record(FinancingApplication, application_id), Status.REVIEWING)


def approve_application(application_id: UUID) -> None:
    change_status(lock_record(FinancingApplication, application_id), Status.APPROVED)


def reject_application(application_id: UUID, reason: str) -> None:
    application = lock_record(FinancingApplication, application_id)
    change_status(application, Status.REJECTED)
    application.reason = reason


def expire_approval(application_id: UUID) -> None:
    application = lock_record(FinancingApplication, application_id)
    if application.status is Status.APPROVED:
        change_status(application, Status.EXPIRED)


def expire_financing_approvals() -> None:
    is_expired = (FinancingApplication.status == Status.APPROVED) & (
        FinancingApplication.accept_by <= get_current_time()
    )
    process_rows(
        FinancingApplication.id,
        is_expired,
        expire_approval,
        due_column=FinancingApplication.accept_by,
    )
