from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, PrimaryKey


class DocumentType(StrEnum):
    ID_CARD = "id_card"
    SELFIE = "selfie"
    INCOME_PROOF = "income_proof"


class KycDocument(Base):
    __tablename__ = "kyc_documents"

    id: Mapped[PrimaryKey]
    uploaded_at: Mapped[CreatedAt]
    customer_id: Mapped[CustomerId] = mapped_column(index=True)
    type: Mapped[DocumentType]
    content_type: Mapped[str]
    # Relative to the `upload_directory` setting.
    storage_path: Mapped[str]
    # True once staff have accepted it as showing this customer; recovery compares against these.
    is_verified: Mapped[bool] = mapped_column(default=False)
