"""Fixed-window rate limits, counted in PostgreSQL so that every API process shares them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import IPv6Address, IPv6Network

import sqlalchemy as sa
from flask import request
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from wafira.clock import get_current_time
from wafira.database import Base
from wafira.errors import RateLimitedError
from wafira.hashing import hash_token
from wafira.prepared_statement import PreparedStatement


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime] = mapped_column(index=True)


INSERT_COUNTER = insert(RateLimitCounter)
IS_EXPIRED = RateLimitCounter.resets_at <= sa.bindparam("now")
COUNT_REQUEST = PreparedStatement(
    INSERT_COUNTER.on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "request_count": sa.case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "resets_at": sa.case(
                (IS_EXPIRED, INSERT_COUNTER.excluded.resets_at), else_=RateLimitCounter.resets_at
            ),
        },
    ).returning(RateLimitCounter.request_count, RateLimitCounter.resets_at)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


def get_client_address() -> str | None:
    """Return an IPv6 address as its /64 network, since one client can use any address in it."""
    try:
        address = IPv6Address(request.remote_addr)
    except ValueError:
        return request.remote_addr
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


def enforce_rate_limit(limit: RateLimit, subject: object) -> None:
    """Count one request by `subject` in the current transaction.

    The count is rolled back with a refused request. Where refusals must count too, as for
    guesses, commit right after this call.
    """
    now = get_current_time()
    request_count, resets_at = COUNT_REQUEST.execute(
        key=f"{limit.name}:{hash_token(str(subject))}",
        request_count=1,
        resets_at=now + limit.window,
        now=now,
    ).one()
    if request_count > limit.max_request_count:
        raise RateLimitedError(
            f"Rate limit {limit.name} allows {limit.max_request_count} requests per {limit.window}",
            retry_at=resets_at,
        )
