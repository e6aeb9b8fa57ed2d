"""Paying one instalment, and settling early."""

from datetime import date
from uuid import UUID

from wafira.clock import get_business_date
from wafira.context import get_config
from wafira.financing.contracts.schemas import (
    EarlySettlementDetails,
    InstalmentPaymentDetails,
    InstalmentQuoteRequest,
)
from wafira.financing.contracts.service import (
    calculate_early_settlement,
    get_active_contract,
    get_next_instalment,
    pay_instalment,
    settle_contract,
)
from wafira.financing.errors import InstalmentAlreadyPaidError, InstalmentNotPayableError
from wafira.financing.models import FinancingSchedule, InstalmentContract, InstalmentContractStatus
from wafira.financing.schedule import calculate_due_date
from wafira.ledger.models import TransactionType
from wafira.payments.errors import QuoteExpiredError
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse


def get_payable_date(contract: InstalmentContract, number: int) -> date:
    """An instalment is payable once its month has begun.

    Paying further ahead would pay margin that early settlement waives.
    """
    return calculate_due_date(contract.start_date, number - 1)


def get_payable_instalment(contract: InstalmentContract, number: int) -> FinancingSchedule:
    if number <= contract.paid_count:
        raise InstalmentAlreadyPaidError(f"Instalment {number} is already paid")
    if number > contract.paid_count + 1 or get_business_date() < get_payable_date(contract, number):
        raise InstalmentNotPayableError(
            f"Instalment {number} is not the next one, or its month has not begun"
        )
    return get_next_instalment(contract)


def describe_instalment_payment(
    contract: InstalmentContract, instalment: FinancingSchedule
) -> InstalmentPaymentDetails:
    return InstalmentPaymentDetails(
        contract_id=contract.id,
        product=contract.product,
        number=instalment.number,
        tenor_months=contract.tenor_months,
        due_date=instalment.due_date,
        remaining_amount=contract.remaining_amount - instalment.amount,
    )


def quote_instalment(customer_id: UUID, request: InstalmentQuoteRequest) -> QuoteResponse:
    contract = get_active_contract(customer_id, request.contract_id)
    instalment = get_payable_instalment(contract, request.number)
    details = describe_instalment_payment(contract, instalment)
    return create_quote(
        customer_id,
        details,
        counterparty=get_config().bank_name,
        payee_key=None,
        amount=instalment.amount,
    )


def quote_early_settlement(customer_id: UUID, contract_id: UUID) -> QuoteResponse:
    contract = get_active_contract(customer_id, contract_id)
    settlement = calculate_early_settlement(contract)
    details = EarlySettlementDetails(
        contract_id=contract.id,
        product=contract.product,
        grams=contract.grams,
        settlement=settlement,
    )
    return create_quote(
        customer_id,
        details,
        counterparty=get_config().bank_name,
        payee_key=None,
        amount=settlement.amount,
    )


class InstalmentPaymentHandler(PaymentHandler[InstalmentPaymentDetails]):
    details_model = InstalmentPaymentDetails
    transaction_type = TransactionType.FINANCING

    def apply_payment(self, payment: Payment[InstalmentPaymentDetails]) -> PaymentEffect:
        contract = get_active_contract(payment.customer_id, payment.details.contract_id)
        instalment = get_payable_instalment(contract, payment.details.number)
        return PaymentEffect(pay_instalment(contract, instalment, payment.transaction_id))


class EarlySettlementHandler(PaymentHandler[EarlySettlementDetails]):
    details_model = EarlySettlementDetails
    transaction_type = TransactionType.FINANCING

    def apply_payment(self, payment: Payment[EarlySettlementDetails]) -> PaymentEffect:
        contract = get_active_contract(payment.customer_id, payment.details.contract_id)
        if calculate_early_settlement(contract) != payment.details.settlement:
            raise QuoteExpiredError(f"The settlement of contract {contract.id} has changed")
        return PaymentEffect(
            settle_contract(
                contract, InstalmentContractStatus.SETTLED_EARLY, payment.transaction_id
            )
        )
