from dataclasses import dataclass, field
from enum import Enum, auto

from wafira.database import JsonObject


class PartnerStatus(Enum):
    SUCCEEDED = auto()
    # A definite refusal: the partner has not taken the money and will not.
    REFUSED = auto()
    REFUNDED = auto()
    NOT_FOUND = auto()
    # In progress, or an unclear reply.
    UNKNOWN = auto()


@dataclass(frozen=True)
class PartnerOutcome:
    status: PartnerStatus
    partner_reference: str | None = None
    # Fields to change in the transaction's details, by their Python names.
    detail_changes: JsonObject = field(default_factory=dict)
