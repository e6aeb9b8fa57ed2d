import logging
import re

import pytest
import sqlalchemy as sa

from dev.simulator.core import FailureMode
from dev.simulator.partners.card_issuer import SAMPLE_CARD_NUMBER
from wafira.database import Base, db

CARD_PIN = "731946"
OTHER_CARD_NUMBER = "4111111111111111"


def complete_activation(customer, token, card_pin=CARD_PIN):
    return customer.post("/card/activations/complete", verificationToken=token, cardPin=card_pin)


def test_activation_sets_the_pin_at_the_issuer(customer, issuer_account, verified_token, get_card):
    complete_activation(customer, verified_token)

    assert (get_card()["status"], get_card()["limit"]) == ("active", 20_000_000)
    assert issuer_account.pin == CARD_PIN


@pytest.mark.parametrize("details", [{"number": OTHER_CARD_NUMBER}, {"expiry": "01/31"}])
def test_any_mismatch_gets_one_code_and_no_sms(
    customer, issuer_account, start_activation, list_messages, details
):
    assert start_activation(**details).json["code"] == "CARD_DETAILS_MISMATCH"
    assert list_messages(customer.phone) == []


def test_another_customers_card_is_a_mismatch(
    create_customer, issuer_account, control_issuer, start_activation
):
    control_issuer("issue", create_customer(), cardNumber=OTHER_CARD_NUMBER)

    assert start_activation(OTHER_CARD_NUMBER).json["code"] == "CARD_DETAILS_MISMATCH"


def test_active_card_cannot_get_a_new_pin_by_activation(billed_account, start_activation):
    assert start_activation().json["code"] == "CARD_DETAILS_MISMATCH"


def test_sixth_attempt_in_an_hour_is_refused(issuer_account, start_activation, clock):
    for _ in range(5):
        start_activation(OTHER_CARD_NUMBER)

    assert start_activation().json["code"] == "RATE_LIMITED"
    clock.advance(hours=1)
    assert start_activation().status_code == 200


def test_activation_needs_the_otp(customer, issuer_account, start_activation):
    response = complete_activation(customer, start_activation().json["token"])

    assert response.json["code"] == "VERIFICATION_STEP_INVALID"


def test_token_works_once(customer, verified_token):
    complete_activation(customer, verified_token)

    assert complete_activation(customer, verified_token).json["code"] == "VERIFICATION_EXPIRED"


def test_token_works_only_for_its_customer(create_customer, verified_token):
    assert (
        complete_activation(create_customer(), verified_token).json["code"]
        == "VERIFICATION_EXPIRED"
    )


def test_token_does_not_activate_a_replacement_card(customer, verified_token, control_issuer):
    control_issuer("issue", cardNumber=OTHER_CARD_NUMBER)

    assert complete_activation(customer, verified_token).json["code"] == "CARD_STATE_INVALID"


def test_simple_card_pin_is_refused(customer, verified_token):
    assert complete_activation(customer, verified_token, "123456").json["code"] == "PIN_TOO_SIMPLE"


def test_activation_can_be_retried_after_an_outage(customer, verified_token, simulator):
    simulator.set_failure_mode("card_issuer", FailureMode.SERVER_ERROR)
    assert complete_activation(customer, verified_token).json["code"] == "PARTNER_UNAVAILABLE"
    simulator.set_failure_mode("card_issuer", FailureMode.NONE)

    assert complete_activation(customer, verified_token).status_code == 204


def test_card_number_and_pin_reach_no_table_log_or_response(
    app, customer, issuer_account, start_activation, read_otp, simulator, caplog
):
    caplog.set_level(logging.DEBUG, "wafira")
    caplog.set_level(logging.DEBUG, "httpx")
    responses = [
        start_activation(expiry="01/31"),
        start_activation(f"{SAMPLE_CARD_NUMBER}x"),
        start_activation(),
    ]
    token = responses[-1].json["token"]
    customer.post("/otp/verify", verificationToken=token, code=read_otp(customer.phone))
    for mode in (FailureMode.MALFORMED, FailureMode.NONE):
        simulator.set_failure_mode("card_issuer", mode)
        responses.append(complete_activation(customer, token, f"{CARD_PIN}x"))
        responses.append(complete_activation(customer, token))
        responses.append(customer.put("/card/pin", pin=customer.pin, cardPin=CARD_PIN))
        responses.append(customer.get("/card/dashboard"))
    with app.app_context():
        rows = [
            db.session.execute(sa.select(table)).all() for table in Base.metadata.tables.values()
        ]

    text = str(
        [
            [list(map(tuple, table_rows)) for table_rows in rows],
            [vars(record) for record in caplog.records],
            [item.text for item in responses],
        ]
    )
    assert issuer_account.pin == CARD_PIN
    assert "************4417" in text
    assert SAMPLE_CARD_NUMBER not in text
    # The look-arounds exclude a timestamp's microseconds and parts of ids.
    assert not re.search(rf"(?<![\w.])(?<!\d, ){CARD_PIN}", text)
