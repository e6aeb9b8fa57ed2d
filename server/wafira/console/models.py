from datetime import datetime
from enum import StrEnum
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wafira.customers.models import Customer
from wafira.database import APPEND_ONLY, Base, CreatedAt, JsonObject, PrimaryKey


class StaffRole(StrEnum):
    REVIEWER = "reviewer"
    ADMINISTRATOR = "administrator"


class StaffMember(Base):
    __tablename__ = "staff_members"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    full_name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[StaffRole]
    password_hash: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)

    def has_role(self, role: StaffRole) -> bool:
        return self.role in {role, StaffRole.ADMINISTRATOR}


class StaffSession(Base):
    """The signed cookie only names this row, so deleting the row revokes the session."""

    __tablename__ = "staff_sessions"

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    staff_id: Mapped[UUID] = mapped_column(sa.ForeignKey(StaffMember.id), index=True)
    last_used_at: Mapped[datetime]

    staff: Mapped[StaffMember] = relationship(lazy="joined")


class AuditEvent(Base):
    __tablename__ = "audit_events"
    __table_args__ = (
        sa.Index(None, "created_at", "id"),
        sa.Index(None, "staff_id", "created_at", "id"),
        sa.Index(None, "customer_id", "created_at", "id"),
        {"info": APPEND_ONLY},
    )

    id: Mapped[PrimaryKey]
    created_at: Mapped[CreatedAt]
    # None for a command that an operator ran on the server.
    staff_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(StaffMember.id))
    action: Mapped[str]
    subject_id: Mapped[str | None]
    customer_id: Mapped[UUID | None] = mapped_column(sa.ForeignKey(Customer.id))
    details: Mapped[JsonObject]

    staff: Mapped[StaffMember | None] = relationship(lazy="selectin")
    customer: Mapped[Customer | None] = relationship(lazy="selectin")
