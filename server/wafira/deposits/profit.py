"""The monthly profit share: principal / 1000 * pool income per thousand * ratio."""

from decimal import Decimal
from uuid import UUID

import sqlalchemy as sa

from wafira.api.schemas import LocalizedText
from wafira.context import get_config
from wafira.customers.records import lock_record
from wafira.database import db
from wafira.deposits.models import Deposit, DepositProfitShare, PoolIncome
from wafira.deposits.schemas import DepositEstimate, DepositProfitDetails
from wafira.deposits.settings import DepositSettings
from wafira.investing.income import TaxedIncome, create_income_postings, withhold_tax
from wafira.investing.payouts import record_payout
from wafira.jobs import process_rows

PROFIT_SHARE_EXPENSE = "expense:deposit_profit_share"


def calculate_profit(principal: int, ratio: Decimal, income: PoolIncome) -> TaxedIncome:
    settings = DepositSettings.load_current()
    tax_rate = settings.tax_percent / 100 if principal > settings.tax_threshold else Decimal()
    return withhold_tax(principal * income.income_per_thousand * ratio / 1000, tax_rate)


def estimate_profit(principal: int, ratio: Decimal) -> DepositEstimate | None:
    income = db.session.scalar(sa.select(PoolIncome).order_by(PoolIncome.month.desc()).limit(1))
    if income is None:
        return None
    return DepositEstimate(
        annual_rate=income.income_per_thousand * ratio * 12 / 1000,
        monthly_profit=calculate_profit(principal, ratio, income),
    )


def pay_profit_share(share_id: UUID) -> None:
    share = lock_record(DepositProfitShare, share_id)
    if share.net_amount is not None:
        return
    deposit = db.session.get_one(Deposit, share.deposit_id)
    # The shared lock holds off a correction of the income until this payment is visible to it.
    income = db.session.scalars(
        sa.select(PoolIncome)
        .where(PoolIncome.month == share.income_month)
        .with_for_update(read=True)
    ).one()
    profit = calculate_profit(deposit.principal, share.ratio, income)
    share.net_amount = profit.net
    deposit.profit_received += profit.net
    if profit.net:
        share.transaction_id = record_payout(
            deposit.customer_id,
            deposit.payout_account_id,
            DepositProfitDetails(
                principal=deposit.principal,
                ratio=share.ratio,
                income_month=income.month,
                income_per_thousand=income.income_per_thousand,
                profit=profit,
            ),
            create_income_postings(PROFIT_SHARE_EXPENSE, profit),
            counterparty=get_config().bank_name,
            title=LocalizedText(en="Profit share paid", id="Bagi hasil deposito dibayarkan"),
        )


def pay_deposit_profit_shares() -> None:
    is_income_known = sa.exists().where(PoolIncome.month == DepositProfitShare.income_month)
    process_rows(
        DepositProfitShare.id,
        DepositProfitShare.net_amount.is_(None) & is_income_known,
        pay_profit_share,
    )
