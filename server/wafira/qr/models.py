from sqlalchemy.orm import Mapped, mapped_column

from wafira.database import APPEND_ONLY, Base
from wafira.ledger.models import TransactionId


class QrRefund(Base):
    """A merchant's refund. The primary key makes the acquirer's request idempotent."""

    __tablename__ = "qr_refunds"
    __table_args__ = ({"info": APPEND_ONLY},)

    payment_id: Mapped[TransactionId] = mapped_column(primary_key=True)
    partner_reference: Mapped[str] = mapped_column(primary_key=True)
    transaction_id: Mapped[TransactionId]
    amount: Mapped[int]
