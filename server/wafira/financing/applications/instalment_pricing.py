"""The terms of gold instalment, multipurpose and vehicle financing."""

from uuid import UUID

from wafira.clock import get_business_date
from wafira.financing.applications.schemas import IncomeCheck
from wafira.financing.contracts.service import list_active_contracts
from wafira.financing.dealers import get_active_dealer
from wafira.financing.errors import (
    DownPaymentTooLowError,
    FinancedAmountTooLowError,
    FinancingCapExceededError,
    IncomeLimitExceededError,
)
from wafira.financing.models import FinancingProduct
from wafira.financing.schedule import calculate_due_date, calculate_instalment_amounts
from wafira.financing.settings import (
    INSTALMENT_SETTINGS,
    AffordabilitySettings,
    InstalmentSettings,
)
from wafira.financing.terms import (
    GOODS_PURPOSES,
    GoldInstalmentOrder,
    InstalmentOrder,
    InstalmentTerms,
    MultipurposeOrder,
    VehicleOrder,
)
from wafira.gold.prices import get_tradable_gold_price
from wafira.money import round_cost, round_proceeds


def choose_down_payment(requested: int | None, minimum: int, *, is_raise_allowed: bool) -> int:
    if requested is not None and requested < minimum and not is_raise_allowed:
        raise DownPaymentTooLowError(f"downPayment {requested} is below {minimum}", minimum=minimum)
    return max(requested or 0, minimum)


def check_principal(
    customer_id: UUID, product: FinancingProduct, principal: int, settings: InstalmentSettings
) -> None:
    if principal < settings.min_amount:
        raise FinancedAmountTooLowError(
            f"The financed amount {principal} is below {settings.min_amount}",
            minimum=settings.min_amount,
        )
    outstanding = sum(
        contract.remaining_principal
        for contract in list_active_contracts(customer_id)
        if contract.product is product
    )
    available = max(0, settings.max_amount - outstanding)
    if principal > available:
        raise FinancingCapExceededError(
            f"The financed amount {principal} is above {available}", maximum=available
        )


def price_instalment_order(
    customer_id: UUID,
    order: InstalmentOrder,
    *,
    is_final: bool = False,
    price_per_gram: int | None = None,
) -> InstalmentTerms:
    """Price with today's settings, and at today's gold price unless `price_per_gram` is given.

    Final terms raise a down payment that a dearer price has left below the minimum.
    """
    product = FinancingProduct(order.product)
    settings = INSTALMENT_SETTINGS[product].load_current()
    if isinstance(order, GoldInstalmentOrder):
        price_per_gram = price_per_gram or get_tradable_gold_price().buy_per_gram
        price = round_cost(order.grams * price_per_gram)
    else:
        price = order.price if isinstance(order, VehicleOrder) else order.amount
    requested_down_payment = 0 if isinstance(order, MultipurposeOrder) else order.down_payment
    down_payment = choose_down_payment(
        requested_down_payment,
        round_cost(price * settings.min_down_payment_rate),
        is_raise_allowed=is_final,
    )
    principal = price - down_payment
    check_principal(customer_id, product, principal, settings)
    amounts = calculate_instalment_amounts(
        price, down_payment, settings.annual_margin_rate, order.tenor_months
    )
    is_service = isinstance(order, MultipurposeOrder) and order.purpose not in GOODS_PURPOSES
    dealer_id = order.dealer_id if isinstance(order, VehicleOrder) else None
    today = get_business_date()
    return InstalmentTerms(
        product=product,
        contract_type="ijarah" if is_service else "murabahah",
        price=price,
        down_payment=down_payment,
        principal=principal,
        annual_margin_rate=settings.annual_margin_rate,
        margin=sum(amounts) - principal,
        total=sum(amounts),
        tenor_months=order.tenor_months,
        monthly_amount=amounts[0],
        last_amount=amounts[-1],
        start_date=today,
        first_due_date=calculate_due_date(today, 1),
        last_due_date=calculate_due_date(today, order.tenor_months),
        grams=order.grams if isinstance(order, GoldInstalmentOrder) else None,
        price_per_gram=price_per_gram,
        dealer_name=get_active_dealer(dealer_id).name if dealer_id else None,
    )


def assess_income(
    customer_id: UUID, order: InstalmentOrder, terms: InstalmentTerms
) -> IncomeCheck | None:
    """Return None for an order that gives no income."""
    if isinstance(order, GoldInstalmentOrder) or order.monthly_income is None:
        return None
    share = AffordabilitySettings.load_current().max_income_share
    existing_amount = sum(
        contract.monthly_amount for contract in list_active_contracts(customer_id)
    )
    max_amount = max(0, round_proceeds(order.monthly_income * share) - existing_amount)
    return IncomeCheck(
        existing_monthly_amount=existing_amount,
        max_income_share=share,
        max_monthly_amount=max_amount,
        is_within_limit=terms.monthly_amount <= max_amount,
    )


def check_income(customer_id: UUID, order: InstalmentOrder, terms: InstalmentTerms) -> None:
    income_check = assess_income(customer_id, order, terms)
    if income_check and not income_check.is_within_limit:
        maximum = income_check.max_monthly_amount
        raise IncomeLimitExceededError(
            f"The monthly amount {terms.monthly_amount} is above {maximum}", maximum=maximum
        )
