"""Whether zakat is due, and how much."""

from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa
from pydantic import Field

from wafira.database import db
from wafira.errors import ApiError
from wafira.gold.prices import calculate_sell_value, find_latest_gold_price
from wafira.ledger.models import Account
from wafira.money import round_cost
from wafira.portfolio.valuation import value_holdings
from wafira.product_settings import ProductSettings
from wafira.zakat.models import ZakatBasis
from wafira.zakat.schemas import ZakatAssessment, ZakatAssets, ZakatDeclaration, ZakatVerdict

NISAB_GRAMS = Decimal(85)
ZAKAT_RATE = Decimal("0.025")


class NisabUnavailableError(ApiError):
    code = "NISAB_UNAVAILABLE"


class ZakatSettings(ProductSettings):
    key = "zakat"
    title = "Zakat"

    monthly_income_nisab: int = Field(
        default=7_640_144,
        ge=1_000_000,
        le=1_000_000_000,
        title="Nisab of income per month (Rp)",
        description="BAZNAS publishes this figure each year.",
    )


def sum_bank_assets(customer_id: UUID) -> ZakatAssets:
    """A time deposit is an account, so its holding is not added again."""
    balance = db.session.scalar(
        sa.select(sa.func.sum(Account.balance)).where(Account.customer_id == customer_id)
    )
    holdings = value_holdings(customer_id)
    return ZakatAssets(
        savings=int(balance or 0),
        gold=holdings.gold.value,
        securities=holdings.bonds.value + holdings.funds.value,
    )


def assess_zakat(declaration: ZakatDeclaration) -> ZakatAssessment:
    is_wealth = declaration.basis is ZakatBasis.WEALTH
    price = find_latest_gold_price() if is_wealth else None
    if is_wealth and price is None:
        raise NisabUnavailableError("No gold price is known, so the nisab cannot be valued")
    nisab = (
        calculate_sell_value(NISAB_GRAMS, price)
        if price
        else ZakatSettings.load_current().monthly_income_nisab
    )
    debts = declaration.debts if is_wealth else 0
    net_assets = max(declaration.assets - debts, 0)
    if net_assets < nisab:
        verdict = ZakatVerdict.BELOW_NISAB
    elif is_wealth and not declaration.is_held_for_year:
        verdict = ZakatVerdict.HELD_UNDER_A_YEAR
    else:
        verdict = ZakatVerdict.DUE
    return ZakatAssessment(
        basis=declaration.basis,
        verdict=verdict,
        assets=declaration.assets,
        debts=debts,
        net_assets=net_assets,
        nisab=nisab,
        gold_price_per_gram=price.sell_per_gram if price else None,
        gold_price_at=price.at if price else None,
        amount=round_cost(net_assets * ZAKAT_RATE) if verdict is ZakatVerdict.DUE else 0,
    )
