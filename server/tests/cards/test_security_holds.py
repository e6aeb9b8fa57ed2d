import pytest

from tests.support.console import StaffClient

CARD_PIN = "731946"


@pytest.mark.parametrize(("elapsed_hours", "expected_pin"), [(23, None), (24, CARD_PIN)])
def test_card_pin_cannot_change_during_the_security_cap(
    customer, billed_account, change_email, clock, elapsed_hours, expected_pin
):
    change_email()
    clock.advance(hours=elapsed_hours)

    customer.put("/card/pin", pin=customer.pin, cardPin=CARD_PIN)

    assert billed_account.pin == expected_pin


def test_card_freezes_but_does_not_unfreeze_during_the_security_cap(
    customer, billed_account, change_email
):
    change_email()
    customer.post("/card/freeze")

    response = customer.post("/card/unfreeze", pin=customer.pin)

    assert response.json["code"] == "SECURITY_HOLD"
    assert billed_account.is_frozen


def test_card_does_not_activate_during_the_security_cap(
    customer, verified_token, start_activation, change_email
):
    change_email()

    responses = [
        start_activation(),
        customer.post(
            "/card/activations/complete", verificationToken=verified_token, cardPin=CARD_PIN
        ),
    ]

    assert [item.json["code"] for item in responses] == ["SECURITY_HOLD"] * 2


def test_card_does_not_unfreeze_while_an_account_is_frozen(app, customer, billed_account):
    customer.post("/card/freeze")
    StaffClient(app).post(f"/console/accounts/{customer.account_id}/freeze", reason="Stolen")

    assert customer.post("/card/unfreeze", pin=customer.pin).json["code"] == "ACCOUNT_FROZEN"


def test_eleventh_card_change_in_an_hour_is_refused(customer, billed_account):
    for _ in range(10):
        customer.put("/card/pin", pin=customer.pin, cardPin=CARD_PIN)

    assert customer.post("/card/unfreeze", pin=customer.pin).json["code"] == "RATE_LIMITED"
