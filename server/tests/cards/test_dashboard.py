from dev.simulator.core import FailureMode
from dev.simulator.snap import call_bank


def list_amounts(page):
    return [item["amount"] for item in page["items"]]


def deliver_event(running_simulator, event, client_secret=""):
    with running_simulator.app.app_context():
        return call_bank("card_issuer", "/card/notify", event, client_secret)["responseCode"]


def test_customer_without_a_card_has_an_empty_dashboard(customer):
    dashboard = customer.get("/card/dashboard").json

    assert (dashboard["card"], dashboard["isIssuerAvailable"]) == (None, True)


def test_dashboard_shows_the_issuers_figures(billed_account, get_card):
    expected = {
        "available": 17_700_000,
        "billAmount": 2_000_000,
        "minPayment": 100_000,
        "dueDate": "2027-02-01",
    }

    assert get_card().items() >= expected.items()


def test_outage_returns_the_last_known_card(customer, billed_account, simulator):
    simulator.set_failure_mode("card_issuer", FailureMode.MALFORMED)

    dashboard = customer.get("/card/dashboard").json

    assert (dashboard["isIssuerAvailable"], dashboard["card"]["available"]) == (False, 17_700_000)


def test_bill_is_overdue_from_the_day_after_its_due_date(customer, billed_account, clock):
    clock.advance(days=20)
    assert not customer.get("/card/dashboard").json["isOverdue"]
    clock.advance(days=1)
    assert customer.get("/card/dashboard").json["isOverdue"]


def test_unbilled_transactions_are_paged(customer, billed_account, post_purchase):
    post_purchase(40_000)

    first_page = customer.get("/card/transactions", limit=1).json
    last_page = customer.get("/card/transactions", limit=1, cursor=first_page["nextCursor"]).json

    assert (list_amounts(first_page), list_amounts(last_page), last_page["nextCursor"]) == (
        [40_000],
        [300_000],
        None,
    )


def test_statement_lists_its_billed_transactions(customer, billed_account):
    [statement] = customer.get("/card/statements").json["items"]

    assert list_amounts(customer.get("/card/transactions", statementId=statement["id"]).json) == [
        2_000_000
    ]


def test_redelivered_purchase_notifies_once_and_keeps_the_later_state(
    customer,
    issuer_account,
    control_issuer,
    post_purchase,
    running_simulator,
    list_notification_titles,
):
    control_issuer("status", status="active")
    event = post_purchase(100_000)
    post_purchase(200_000)

    assert deliver_event(running_simulator, event) == "2008900"

    assert list_notification_titles().count("Card purchase") == 2
    assert customer.get("/card").json["card"]["available"] == 19_700_000


def test_wrongly_signed_event_stores_nothing(customer, control_issuer, running_simulator):
    event = control_issuer("issue", ageDays=0)

    assert deliver_event(running_simulator, event, "wrong-secret") == "4018900"
    assert customer.get("/card").json["card"] is None


def test_dashboard_finds_a_card_whose_event_was_lost(control_issuer, get_card):
    control_issuer("issue", ageDays=0)

    assert get_card()["status"] == "issued"


def test_reminder_is_sent_once_three_days_before_the_due_date(
    billed_account, clock, run_jobs, list_notification_titles
):
    reminder_counts = []
    for day_count in (16, 1, 1):
        clock.advance(days=day_count)
        run_jobs("send_card_reminders")
        reminder_counts.append(list_notification_titles().count("Card bill due soon"))

    assert reminder_counts == [0, 1, 1]


def test_bill_paid_elsewhere_gets_no_reminder(
    billed_account, control_issuer, clock, run_jobs, list_notification_titles
):
    control_issuer("transaction", kind="payment", description="ATM", amount=2_000_000, ageDays=0)
    clock.advance(days=18)

    run_jobs("send_card_reminders")

    assert "Card bill due soon" not in list_notification_titles()
