from wafira.api.router import Router
from wafira.api.schemas import IdPath
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.bills.catalog import get_biller, search_billers
from wafira.bills.saved_numbers import delete_saved_number, list_saved_numbers, save_number
from wafira.bills.schemas import (
    BillerMatchList,
    BillerResponse,
    BillerSearchQuery,
    BillInquiryRequest,
    BillInquiryResponse,
    BillPaymentPage,
    BillPaymentQuery,
    BillQuoteRequest,
    SaveBillNumberRequest,
    SavedBillNumberList,
    SavedBillNumberResponse,
)
from wafira.bills.service import fetch_payment_page, quote_bill_payment, run_inquiry
from wafira.payments.schemas import QuoteResponse

router = Router("bills", authenticate_customer)


@router.get("/bills/billers")
def list_billers(query: BillerSearchQuery) -> BillerMatchList:
    """Search a category's enabled billers."""
    return search_billers(query.category, query.search)


@router.get("/bills/billers/<id>")
def read_biller(path: IdPath) -> BillerResponse:
    """Return one biller."""
    return BillerResponse.model_validate(get_biller(path.id))


@router.post("/bills/inquiry")
def create_bill_inquiry(body: BillInquiryRequest) -> BillInquiryResponse:
    """Ask the biller for a customer number's name and its open bills or products."""
    return run_inquiry(get_customer_id(), body)


@router.post("/bills/quotes")
def create_bill_quote(body: BillQuoteRequest) -> QuoteResponse:
    """Price items of an inquiry. The quote expires with the inquiry."""
    return quote_bill_payment(get_customer_id(), body)


@router.get("/bills/payments")
def list_bill_payments(query: BillPaymentQuery) -> BillPaymentPage:
    """List the customer's payments for one customer number, newest first."""
    return fetch_payment_page(get_customer_id(), query)


@router.get("/bills/saved-numbers")
def list_saved_bill_numbers() -> SavedBillNumberList:
    """List the customer's saved numbers by nickname."""
    return SavedBillNumberList(items=list_saved_numbers(get_customer_id()))


@router.put("/bills/saved-numbers")
def save_bill_number(body: SaveBillNumberRequest) -> SavedBillNumberResponse:
    """Save a customer number, or change its nickname and reminders."""
    return save_number(get_customer_id(), body)


@router.delete("/bills/saved-numbers/<id>")
def delete_saved_bill_number(path: IdPath) -> None:
    """Remove a saved number. Its payments stay."""
    delete_saved_number(get_customer_id(), path.id)
