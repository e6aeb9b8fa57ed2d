"""What a transfer to someone else changes besides the ledger."""

from datetime import datetime

import sqlalchemy as sa

from wafira.clock import to_business_date
from wafira.payments.handlers import Payment
from wafira.prepared_statement import PreparedStatement
from wafira.product_settings import ProductSettingsRecord
from wafira.transfers.errors import DailyLimitExceededError
from wafira.transfers.limits import UPSERT_DAILY_TOTAL, TransferSettings, totals
from wafira.transfers.recipients import IS_BENEFICIARY, beneficiaries, create_beneficiary_key
from wafira.transfers.schemas import InterbankTransferDetails, InternalTransferDetails

MARK_BENEFICIARY_PAID = (
    sa.update(beneficiaries).where(IS_BENEFICIARY).values(last_paid_at=sa.bindparam("sent_at"))
)
SELECT_SETTINGS = sa.select(ProductSettingsRecord.values).where(
    ProductSettingsRecord.key == TransferSettings.key
)
RECORD_OUTGOING_TRANSFER = PreparedStatement(
    UPSERT_DAILY_TOTAL.add_cte(MARK_BENEFICIARY_PAID.cte()).returning(
        totals.c.amount, SELECT_SETTINGS.label("setting_values")
    )
)


def record_outgoing_transfer(
    payment: Payment[InternalTransferDetails] | Payment[InterbankTransferDetails], sent_at: datetime
) -> None:
    """Add to the day's total and to the recent recipients. After a refusal, roll back."""
    daily_total, setting_values = RECORD_OUTGOING_TRANSFER.execute(
        customer_id=payment.customer_id,
        business_date=to_business_date(sent_at),
        amount=payment.amount,
        sent_at=sent_at,
        **create_beneficiary_key(
            payment.customer_id, payment.details.bank_code, payment.details.account_number
        ),
    ).one()
    daily_limit = TransferSettings.model_validate(setting_values or {}).daily_limit
    if daily_total > daily_limit:
        earlier_total = daily_total - payment.amount
        raise DailyLimitExceededError(payment.amount, max(daily_limit - earlier_total, 0))
