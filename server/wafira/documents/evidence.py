"""An ID card photo, and a selfie for each of a few poses that the server chooses."""

import secrets
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.api.schemas import ApiModel
from wafira.documents.models import DocumentType, KycDocument
from wafira.errors import InvalidRequestError

POSE_COUNT = 3


class Pose(StrEnum):
    """No pose names a side, since front cameras differ in whether they mirror."""

    LOOK_AHEAD = "look_ahead"
    SMILE = "smile"
    OPEN_MOUTH = "open_mouth"
    TURN_HEAD = "turn_head"
    LOOK_UP = "look_up"
    TOUCH_CHIN = "touch_chin"
    TWO_FINGERS = "two_fingers"


def choose_poses() -> list[str]:
    """The first is always frontal, for comparison with the ID card."""
    challenges = [pose for pose in Pose if pose is not Pose.LOOK_AHEAD]
    return [Pose.LOOK_AHEAD, *secrets.SystemRandom().sample(challenges, POSE_COUNT - 1)]


def get_evidence_type(pose: Pose | None) -> DocumentType:
    return DocumentType.SELFIE if pose else DocumentType.ID_CARD


class EvidenceProgress(ApiModel):
    has_id_card: bool
    poses: list[Pose]
    selfie_count: int


class IdentityEvidence:
    """Columns of a table whose rows staff review."""

    id_card_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(KycDocument.id))
    poses: Mapped[list[str]] = mapped_column(default=choose_poses)
    # In the order of `poses`.
    selfie_ids: Mapped[list[UUID]] = mapped_column(sa.ARRAY(sa.Uuid), default=list)

    @property
    def has_all_selfies(self) -> bool:
        return len(self.selfie_ids) == len(self.poses)

    @property
    def document_ids(self) -> list[UUID]:
        return [*filter(None, [self.id_card_id]), *self.selfie_ids]

    def check_pose(self, pose: Pose | None) -> None:
        """An earlier pose is accepted again, so that a request whose reply was lost can repeat."""
        if pose and pose not in self.poses[: len(self.selfie_ids) + 1]:
            raise InvalidRequestError(f"pose {pose} is not requested yet", fields=["pose"])

    def attach_document(self, document: KycDocument, pose: Pose | None) -> None:
        """Replace the selfie of a checked `pose` or, without one, the ID card."""
        if pose is None:
            self.id_card_id = document.id
            return
        index = self.poses.index(pose)
        self.selfie_ids = [*self.selfie_ids[:index], document.id, *self.selfie_ids[index + 1 :]]

    def restart_selfies(self) -> None:
        self.poses, self.selfie_ids = choose_poses(), []

    def describe_progress(self) -> EvidenceProgress:
        return EvidenceProgress(
            has_id_card=self.id_card_id is not None,
            poses=[Pose(pose) for pose in self.poses],
            selfie_count=len(self.selfie_ids),
        )
