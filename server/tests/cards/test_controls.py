from dev.simulator.core import FailureMode


def test_freeze_needs_no_pin_and_declines_purchases(
    customer, billed_account, get_card, post_purchase
):
    customer.post("/card/freeze")

    assert (get_card()["status"], get_card()["isFreezePending"]) == ("blocked", False)
    assert post_purchase(10_000) == {"isDeclined": True}


def test_freeze_works_while_the_pin_is_locked(customer, billed_account):
    for _ in range(3):
        customer.post("/card/unfreeze", pin="000000")

    customer.post("/card/freeze")

    assert billed_account.is_frozen
    assert customer.post("/card/unfreeze", pin=customer.pin).json["code"] == "PIN_LOCKED"


def test_freeze_during_an_outage_is_resent(
    customer, billed_account, get_card, simulator, clock, run_jobs
):
    simulator.set_failure_mode("card_issuer", FailureMode.SERVER_ERROR)
    customer.post("/card/freeze")
    assert (get_card()["status"], get_card()["isFreezePending"]) == ("active", True)
    simulator.set_failure_mode("card_issuer", FailureMode.NONE)

    clock.advance(seconds=30)
    run_jobs("sync_due_cards")

    assert (get_card()["status"], get_card()["isFreezePending"]) == ("blocked", False)


def test_unfreeze_needs_the_account_pin(customer, billed_account, get_card):
    customer.post("/card/freeze")

    assert customer.post("/card/unfreeze", pin="000000").json["code"] == "PIN_INCORRECT"
    assert get_card()["status"] == "blocked"
    customer.post("/card/unfreeze", pin=customer.pin)
    assert get_card()["status"] == "active"


def test_freezing_and_unfreezing_does_not_lift_the_issuers_block(
    customer, billed_account, control_issuer
):
    control_issuer("status", status="blocked")

    customer.post("/card/freeze")

    assert customer.post("/card/unfreeze", pin=customer.pin).json["code"] == "CARD_STATE_INVALID"
    assert billed_account.status == "blocked"


def test_card_pin_change_needs_the_account_pin(customer, billed_account, list_notification_titles):
    customer.put("/card/pin", pin="000000", cardPin="731946")
    assert billed_account.pin is None

    customer.put("/card/pin", pin=customer.pin, cardPin="731946")

    assert billed_account.pin == "731946"
    assert "Card PIN changed" in list_notification_titles()


def test_customer_without_a_card_gets_not_found(billed_account, create_customer):
    other_customer = create_customer()

    responses = [
        other_customer.post("/card/freeze"),
        other_customer.get("/card/transactions"),
        other_customer.get("/card/statements"),
        other_customer.post("/card/quotes", option="full"),
    ]

    assert [response.status_code for response in responses] == [404] * 4
