from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from wafira.customers.models import CustomerId
from wafira.database import Base, CreatedAt, PrimaryKey

IS_OPEN = sa.text("status = 'open'")


class ReviewStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class Review(Base):
    """An entry of the review queue. The decision itself is stored on the subject's own row."""

    __tablename__ = "reviews"
    __table_args__ = (
        sa.UniqueConstraint("kind", "subject_id"),
        sa.Index(None, "created_at", "id", postgresql_where=IS_OPEN),
        sa.Index(None, "kind", "created_at", "id", postgresql_where=IS_OPEN),
        sa.Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where=IS_OPEN,
        ),
    )

    id: Mapped[PrimaryKey]
    # The time of the latest submission, which orders the queue.
    created_at: Mapped[CreatedAt]
    kind: Mapped[str]
    subject_id: Mapped[UUID]
    customer_id: Mapped[CustomerId] = mapped_column(index=True)
    summary: Mapped[str]
    search_text: Mapped[str]
    status: Mapped[ReviewStatus]
    closed_at: Mapped[datetime | None]
