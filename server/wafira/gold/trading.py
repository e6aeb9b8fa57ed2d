"""Buying and selling gold at a quoted price."""

from datetime import timedelta
from decimal import ROUND_DOWN, Decimal
from uuid import UUID

from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.gold.errors import GoldAboveMaximumError, GoldBelowMinimumError, InsufficientGoldError
from wafira.gold.holdings import add_gold, get_gold_holding, remove_gold
from wafira.gold.models import GRAM_STEP, GoldPrice
from wafira.gold.prices import calculate_buy_cost, calculate_sell_value, get_tradable_gold_price
from wafira.gold.schemas import GoldPurchaseDetails, GoldQuoteRequest, GoldSaleDetails
from wafira.gold.settings import GoldSettings
from wafira.investing.income import create_income_postings, withhold_tax
from wafira.ledger.details import TransactionDetails
from wafira.ledger.models import Direction, TransactionType
from wafira.ledger.posting import Posting
from wafira.payments.handlers import Payment, PaymentEffect, PaymentHandler
from wafira.payments.limits import check_security_hold
from wafira.payments.quotes import create_quote
from wafira.payments.schemas import QuoteResponse

GOLD_TRADING = "trading:gold"
GOLD_QUOTE_LIFETIME = timedelta(seconds=60)
MIN_PURCHASE_GRAMS = Decimal("0.01")


def calculate_grams(request: GoldQuoteRequest, per_gram: int) -> Decimal:
    grams = request.grams or Decimal(request.amount or 0) / per_gram
    return grams.quantize(GRAM_STEP, ROUND_DOWN)


def price_purchase(
    request: GoldQuoteRequest, price: GoldPrice, settings: GoldSettings
) -> tuple[GoldPurchaseDetails, int]:
    grams = calculate_grams(request, price.buy_per_gram)
    if grams < MIN_PURCHASE_GRAMS:
        raise GoldBelowMinimumError(
            MIN_PURCHASE_GRAMS, calculate_buy_cost(MIN_PURCHASE_GRAMS, price)
        )
    if grams > settings.max_trade_grams:
        raise GoldAboveMaximumError(settings.max_trade_grams)
    details = GoldPurchaseDetails(
        grams=grams, buy_per_gram=price.buy_per_gram, sell_per_gram=price.sell_per_gram
    )
    return details, calculate_buy_cost(grams, price)


def price_sale(
    request: GoldQuoteRequest, price: GoldPrice, settings: GoldSettings
) -> tuple[GoldSaleDetails, int]:
    grams = calculate_grams(request, price.sell_per_gram)
    value = calculate_sell_value(grams, price)
    if not value:
        raise GoldBelowMinimumError(GRAM_STEP, calculate_sell_value(GRAM_STEP, price) + 1)
    tax_rate = settings.sale_tax_percent / 100 if value > settings.sale_tax_threshold else Decimal()
    proceeds = withhold_tax(value, tax_rate)
    details = GoldSaleDetails(grams=grams, sell_per_gram=price.sell_per_gram, proceeds=proceeds)
    return details, proceeds.net


def quote_gold_trade(customer_id: UUID, request: GoldQuoteRequest) -> QuoteResponse:
    price, settings = get_tradable_gold_price(), GoldSettings.load_current()
    details: TransactionDetails
    if request.side == "buy":
        details, amount = price_purchase(request, price, settings)
    else:
        check_security_hold(customer_id)
        details, amount = price_sale(request, price, settings)
        free_grams = get_gold_holding(customer_id).free_grams
        if details.grams > free_grams:
            raise InsufficientGoldError(details.grams, free_grams)
    return create_quote(
        customer_id,
        details,
        counterparty=get_config().bank_name,
        payee_key="gold" if request.side == "buy" else None,
        amount=amount,
        expires_at=get_current_time() + GOLD_QUOTE_LIFETIME,
    )


class GoldPurchaseHandler(PaymentHandler[GoldPurchaseDetails]):
    details_model = GoldPurchaseDetails
    transaction_type = TransactionType.INVEST

    def apply_payment(self, payment: Payment[GoldPurchaseDetails]) -> PaymentEffect:
        add_gold(
            payment.customer_id,
            payment.details.grams,
            payment.amount,
            cause_id=payment.transaction_id,
        )
        return PaymentEffect([Posting(GOLD_TRADING, payment.amount)])


class GoldSaleHandler(PaymentHandler[GoldSaleDetails]):
    details_model = GoldSaleDetails
    transaction_type = TransactionType.INVEST
    direction = Direction.CREDIT

    def apply_payment(self, payment: Payment[GoldSaleDetails]) -> PaymentEffect:
        check_security_hold(payment.customer_id)
        remove_gold(
            payment.customer_id,
            payment.details.grams,
            payment.amount,
            cause_id=payment.transaction_id,
        )
        return PaymentEffect(create_income_postings(GOLD_TRADING, payment.details.proceeds))
