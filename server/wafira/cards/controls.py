"""Activation, freezing and the card PIN."""

from datetime import timedelta
from uuid import UUID

from wafira.api.schemas import LocalizedText
from wafira.auth.models import Verification
from wafira.auth.pin import (
    authorize_with_pin,
    check_pin_strength,
)
from wafira.auth.schemas import VerificationResponse
from wafira.auth.verifications import (
    lock_own_verification,
    start_verification,
)
from wafira.cards.errors import CardDetailsMismatchError
from wafira.cards.messages import notify_security_change
from wafira.cards.schemas import CardActivationCompletion, CardActivationRequest
from wafira.cards.sync import load_card, store_card, sync_card
from wafira.clock import get_current_time
from wafira.customers.locking import lock_customer
from wafira.customers.models import Customer
from wafira.database import db
from wafira.ledger.accounts import AccountFrozenError, has_frozen_account
from wafira.partners import card_issuer
from wafira.partners.card_issuer import CardStateError, CardStatus
from wafira.payments.limits import check_security_hold
from wafira.rate_limits import RateLimit, enforce_rate_limit

ACTIVATION_PURPOSE = "card_activation"
ACTIVATION_LIMIT = RateLimit("card_activation", 5, timedelta(hours=1))
# Each change calls the issuer and sends an SMS and an e-mail.
CHANGE_LIMIT = RateLimit("card_change", 10, timedelta(hours=1))


def check_card_holds(customer_id: UUID) -> None:
    """Card spending passes neither the security cap nor an account's freeze, so both hold it."""
    check_security_hold(customer_id)
    if has_frozen_account(customer_id):
        raise AccountFrozenError("An account of the customer is frozen")


def authorize_card_change(customer_id: UUID, pin: str) -> None:
    check_card_holds(customer_id)
    with authorize_with_pin(customer_id, pin):
        enforce_rate_limit(CHANGE_LIMIT, customer_id)
    db.session.commit()


def start_activation(customer: Customer, request: CardActivationRequest) -> VerificationResponse:
    check_card_holds(customer.id)
    enforce_rate_limit(ACTIVATION_LIMIT, customer.id)
    db.session.commit()
    issuer_card = card_issuer.find_matching_card(customer.id, request.card_number, request.expiry)
    if issuer_card is None or issuer_card.status is not CardStatus.ISSUED:
        raise CardDetailsMismatchError("cardNumber and expiry match no card awaiting activation")
    return start_verification(
        Verification(
            purpose=ACTIVATION_PURPOSE,
            customer_id=customer.id,
            language=customer.language,
            phone=customer.phone,
            is_known_device=True,
            context={"issuer_card_id": issuer_card.card_id},
        )
    )


def complete_activation(customer: Customer, request: CardActivationCompletion) -> None:
    """Consume the verification only once the issuer confirms, so that an outage allows a retry."""
    verification = lock_own_verification(
        customer.id, request.verification_token, ACTIVATION_PURPOSE
    )
    check_card_holds(customer.id)
    check_pin_strength(request.card_pin, customer.birth_date)
    db.session.commit()
    issuer_card_id = verification.context["issuer_card_id"]
    card = store_card(
        customer.id, card_issuer.activate_card(customer.id, issuer_card_id, request.card_pin)
    )
    verification.is_consumed = True
    notify_security_change(card, LocalizedText(en="Card activated", id="Kartu diaktifkan"))


def freeze_card(customer_id: UUID) -> None:
    """Needs no PIN. The request is stored first, so that it outlasts an issuer outage."""
    lock_customer(customer_id)
    card = load_card(customer_id)
    card.is_freeze_pending = True
    card.sync_due_at = get_current_time()
    sync_card(card.id)


def unfreeze_card(customer_id: UUID, pin: str) -> None:
    card = load_card(customer_id)
    if card.is_freeze_pending:
        raise CardStateError("The issuer has not confirmed the freeze yet")
    authorize_card_change(customer_id, pin)
    store_card(customer_id, card_issuer.set_card_frozen(customer_id, card.issuer_card_id, False))
    notify_security_change(card, LocalizedText(en="Card unfrozen", id="Pembekuan kartu dibuka"))


def change_card_pin(customer: Customer, pin: str, card_pin: str) -> None:
    card = load_card(customer.id)
    authorize_card_change(customer.id, pin)
    check_pin_strength(card_pin, customer.birth_date)
    store_card(customer.id, card_issuer.set_card_pin(customer.id, card.issuer_card_id, card_pin))
    notify_security_change(card, LocalizedText(en="Card PIN changed", id="PIN kartu diubah"))
