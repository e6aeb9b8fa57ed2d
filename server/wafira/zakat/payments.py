from uuid import UUID

from wafira.clock import get_business_date
from wafira.database import db
from wafira.errors import ApiError
from wafira.giving.funds import credit_fund, get_receiving_institution
from wafira.giving.models import GivingFund
from wafira.ledger.models import TransactionType
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse
from wafira.zakat.assessment import assess_zakat
from wafira.zakat.models import ZakatRecord
from wafira.zakat.schemas import ZakatDetails, ZakatQuoteRequest, ZakatVerdict


class ZakatNotDueError(ApiError):
    code = "ZAKAT_NOT_DUE"


def quote_zakat(customer_id: UUID, request: ZakatQuoteRequest) -> QuoteResponse:
    assessment = assess_zakat(request)
    if assessment.verdict is not ZakatVerdict.DUE:
        raise ZakatNotDueError(f"Zakat is not due ({assessment.verdict}); give charity instead")
    institution = get_receiving_institution(request.institution_id, GivingFund.ZAKAT)
    assert institution.zakat_licence_number
    details = ZakatDetails(
        basis=assessment.basis,
        net_assets=assessment.net_assets,
        nisab=assessment.nisab,
        institution_id=institution.id,
        licence_number=institution.zakat_licence_number,
    )
    return create_quote(
        customer_id,
        details,
        counterparty=institution.name,
        payee_key=str(institution.id),
        amount=assessment.amount,
    )


class ZakatHandler(PaymentHandler[ZakatDetails]):
    details_model = ZakatDetails
    transaction_type = TransactionType.ZAKAT

    def apply_payment(self, payment: Payment[ZakatDetails]) -> PaymentEffect:
        details = payment.details
        posting = credit_fund(details.institution_id, GivingFund.ZAKAT, payment.amount)
        db.session.add(
            ZakatRecord(
                customer_id=payment.customer_id,
                institution_id=details.institution_id,
                year=get_business_date().year,
                basis=details.basis,
                assets=details.net_assets,
                nisab=details.nisab,
                amount=payment.amount,
                paid_tx_id=payment.transaction_id,
            )
        )
        return PaymentEffect([posting])
