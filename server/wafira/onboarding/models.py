from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, JsonObject
from wafira.documents.evidence import IdentityEvidence

REVIEW_KIND = "onboarding"


class OnboardingStep(StrEnum):
    ID_CARD = "id_card"
    SELFIE = "selfie"
    PERSONAL_DATA = "personal_data"
    PIN = "pin"


class OnboardingApplication(IdentityEvidence, Base):
    """Its status and personal data are on the customer's row, whose lock also guards this one."""

    __tablename__ = "onboarding_applications"

    customer_id: Mapped[CustomerId] = mapped_column(primary_key=True)
    has_personal_data: Mapped[bool] = mapped_column(default=False)
    # The `SavingsContract` as it read when it was accepted.
    contract: Mapped[JsonObject | None]
    contract_accepted_at: Mapped[datetime | None]
    rejected_steps: Mapped[list[str]] = mapped_column(default=list)
    # A decision names the submission that it saw.
    submission_count: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]
