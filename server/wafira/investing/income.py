from decimal import Decimal
from typing import Annotated

import sqlalchemy as sa
from sqlalchemy.orm import mapped_column

from wafira.api.schemas import ApiModel
from wafira.ledger.posting import Posting
from wafira.money import round_cost, round_proceeds

TAX_PAYABLE = "liability:withholding_tax"

# A fraction: 0.063 is 6.3%.
RateColumn = Annotated[Decimal, mapped_column(sa.Numeric(7, 6))]


class TaxedIncome(ApiModel):
    gross: int
    tax: int
    net: int


def withhold_tax(gross_amount: Decimal | int, tax_rate: Decimal) -> TaxedIncome:
    gross = round_proceeds(Decimal(gross_amount))
    tax = round_cost(gross * tax_rate)
    return TaxedIncome(gross=gross, tax=tax, net=gross - tax)


def create_income_postings(source_account: str, income: TaxedIncome) -> list[Posting]:
    return [Posting(source_account, -income.gross), Posting(TAX_PAYABLE, income.tax)]
