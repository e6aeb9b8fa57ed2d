"""Single-use links with which the holder of an earlier contact freezes the accounts."""

import secrets
from datetime import timedelta

import sqlalchemy as sa

from wafira.access.models import FREEZE_REVIEW_KIND, FreezeLink
from wafira.api.schemas import LocalizedText
from wafira.auth.models import SessionEndReason
from wafira.auth.sessions import end_sessions
from wafira.clock import get_current_time
from wafira.context import get_config
from wafira.customers.locking import lock_customer
from wafira.customers.models import Customer
from wafira.database import db
from wafira.hashing import hash_token
from wafira.ledger.models import Account, AccountStatus
from wafira.notifications.models import NotificationCategory
from wafira.notifications.service import notify_customer
from wafira.reviews.service import open_review

LINK_LIFETIME = timedelta(days=7)


def create_freeze_url(customer: Customer) -> str:
    token = secrets.token_urlsafe(16)
    db.session.add(
        FreezeLink(
            token_hash=hash_token(token),
            customer_id=customer.id,
            phone=customer.phone,
            email=customer.email,
        )
    )
    return f"{get_config().public_url}/freeze/{token}"


def lock_freeze_link(token: str) -> FreezeLink | None:
    return db.session.scalar(
        sa.select(FreezeLink)
        .where(FreezeLink.token_hash == hash_token(token))
        .where(FreezeLink.created_at > get_current_time() - LINK_LIFETIME)
        .with_for_update()
    )


def freeze_accounts(link: FreezeLink) -> None:
    link.used_at = get_current_time()
    lock_customer(link.customer_id)
    db.session.execute(
        sa.update(Account)
        .where(Account.customer_id == link.customer_id, Account.status == AccountStatus.ACTIVE)
        .values(status=AccountStatus.FROZEN)
    )
    end_sessions(link.customer_id, SessionEndReason.CREDENTIALS_CHANGED)
    open_review(FREEZE_REVIEW_KIND, link.id, link.customer_id, "Change of credentials disputed")
    notify_customer(
        link.customer_id,
        NotificationCategory.SECURITY,
        title=LocalizedText(en="Your accounts are frozen", id="Rekening Anda dibekukan"),
        body=LocalizedText(
            en="Your accounts were frozen from a security link. Our staff will follow up.",
            id="Rekening Anda dibekukan lewat tautan keamanan. Petugas kami akan menindaklanjuti.",
        ),
    )
