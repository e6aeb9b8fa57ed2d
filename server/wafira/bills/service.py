"""The bill flow: an inquiry, a quote for some of its items, and a number's past payments."""

from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from wafira.api.paging import fetch_page
from wafira.batch_deletion import delete_in_batches
from wafira.bills.catalog import get_biller, get_enabled_biller, normalize_customer_number
from wafira.bills.errors import (
    NO_OPEN_BILL_ERRORS,
    BillInquiryExpiredError,
    BillPaymentPendingError,
)
from wafira.bills.models import Biller, BillInquiry, BillPayment, OrderKind
from wafira.bills.pending import list_pending_bill_ids
from wafira.bills.saved_numbers import store_known_bills
from wafira.bills.schemas import (
    BillerResponse,
    BillInquiryRequest,
    BillInquiryResponse,
    BillItem,
    BillItemResponse,
    BillPaymentDetails,
    BillPaymentPage,
    BillPaymentQuery,
    BillQuoteRequest,
    WalletTopUpDetails,
)
from wafira.bills.selection import list_required_item_ids, price_selection
from wafira.bills.statements import Statement, fetch_statement
from wafira.clock import get_business_date, get_current_time
from wafira.customers.records import get_own_record
from wafira.database import db, generate_id
from wafira.ledger.schemas import TransactionResponse
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse
from wafira.rate_limits import RateLimit, enforce_rate_limit

INQUIRY_LIFETIME = timedelta(minutes=10)
INQUIRY_RETENTION = timedelta(days=1)
# An inquiry reveals a name, so refused ones count too.
INQUIRY_RATE_LIMIT = RateLimit("bill_inquiry", 60, timedelta(hours=1))


def create_inquiry_response(
    inquiry: BillInquiry, biller: Biller, statement: Statement
) -> BillInquiryResponse:
    today = get_business_date()
    pending_ids = list_pending_bill_ids(biller.id, inquiry.customer_no)
    return BillInquiryResponse(
        id=inquiry.id,
        biller=BillerResponse.model_validate(biller),
        customer_number=inquiry.customer_no,
        customer_name=statement.customer_name,
        customer_details=statement.customer_details,
        items=[
            BillItemResponse(
                **dict(item),
                overdue_day_count=max(0, (today - (item.due_date or today)).days),
                is_pending=item.id in pending_ids,
                required_item_ids=list_required_item_ids(biller, item, statement.items),
            )
            for item in statement.items
        ],
        amount=inquiry.amount,
        expires_at=inquiry.expires_at,
    )


def run_inquiry(customer_id: UUID, request: BillInquiryRequest) -> BillInquiryResponse:
    biller = get_enabled_biller(request.biller_id)
    customer_number = normalize_customer_number(biller, request.customer_number)
    enforce_rate_limit(INQUIRY_RATE_LIMIT, customer_id)
    inquiry_id = generate_id()
    try:
        statement = fetch_statement(biller, customer_number, inquiry_id)
    except NO_OPEN_BILL_ERRORS:
        store_known_bills(customer_id, biller, customer_number, [])
        db.session.commit()
        raise
    store_known_bills(customer_id, biller, customer_number, statement.items)
    bills = statement.items if biller.order_kind is OrderKind.BILLS else []
    inquiry = BillInquiry(
        id=inquiry_id,
        customer_id=customer_id,
        biller_id=biller.id,
        biller_type=biller.category,
        biller_name=biller.name,
        customer_no=customer_number,
        customer_name=statement.customer_name,
        customer_details=[detail.model_dump(mode="json") for detail in statement.customer_details],
        items=[item.model_dump(mode="json") for item in statement.items],
        amount=sum(bill.amount for bill in bills),
        expires_at=get_current_time() + INQUIRY_LIFETIME,
    )
    db.session.add(inquiry)
    return create_inquiry_response(inquiry, biller, statement)


def is_inquiry_used(inquiry_id: UUID) -> bool:
    return db.session.scalar(sa.select(BillPayment.id).filter_by(inquiry_id=inquiry_id)) is not None


def get_payable_inquiry(customer_id: UUID, inquiry_id: UUID) -> BillInquiry:
    inquiry = get_own_record(BillInquiry, customer_id, inquiry_id)
    if get_current_time() >= inquiry.expires_at or is_inquiry_used(inquiry_id):
        raise BillInquiryExpiredError(f"Inquiry {inquiry_id} has expired or already has a payment")
    return inquiry


def quote_bill_payment(customer_id: UUID, request: BillQuoteRequest) -> QuoteResponse:
    inquiry = get_payable_inquiry(customer_id, request.inquiry_id)
    biller = get_enabled_biller(inquiry.biller_id)
    items = price_selection(
        biller, [BillItem.model_validate(item) for item in inquiry.items], request.items
    )
    if list_pending_bill_ids(biller.id, inquiry.customer_no) & {item.id for item in items}:
        raise BillPaymentPendingError("A selected bill has a pending payment")
    details_model = (
        WalletTopUpDetails if biller.order_kind is OrderKind.WALLET else BillPaymentDetails
    )
    details = details_model.model_validate(
        {
            "inquiry_id": inquiry.id,
            "biller": BillerResponse.model_validate(biller),
            "customer_number": inquiry.customer_no,
            "customer_name": inquiry.customer_name,
            "customer_details": inquiry.customer_details,
            "items": items,
        }
    )
    return create_quote(
        customer_id,
        details,
        counterparty=biller.name,
        payee_key=":".join([biller.code, inquiry.customer_no, *(item.id for item in items)]),
        amount=sum(item.amount for item in items),
        fee=biller.fee,
        expires_at=inquiry.expires_at,
    )


def fetch_payment_page(customer_id: UUID, query: BillPaymentQuery) -> BillPaymentPage:
    biller = get_biller(query.biller_id)
    customer_number = normalize_customer_number(biller, query.customer_number)
    page = fetch_page(
        sa.select(BillPayment).filter_by(
            customer_id=customer_id, biller_id=biller.id, customer_number=customer_number
        ),
        query,
    )
    return BillPaymentPage(
        items=[TransactionResponse.model_validate(item.transaction) for item in page.items],
        next_cursor=page.next_cursor,
    )


def delete_old_bill_inquiries() -> None:
    expired_before = get_current_time() - INQUIRY_RETENTION
    delete_in_batches(BillInquiry.id, BillInquiry.expires_at < expired_before)
