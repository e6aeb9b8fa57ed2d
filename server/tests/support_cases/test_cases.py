import pytest

from tests.support.console import list_audit_events
from tests.support.qr import quote_qr_payment


@pytest.fixture
def payment(customer):
    return customer.pay_quote(quote_qr_payment(customer)).json


@pytest.fixture
def report_problem(customer, payment):
    return lambda reporter=customer, reason="not_received", message="": reporter.post(
        "/support/cases", transactionId=payment["id"], reason=reason, message=message
    )


def test_case_reaches_the_console_with_its_transaction(reviewer, payment, report_problem):
    case = report_problem(message="<b>No coffee</b>").json

    case_page = reviewer.get(f"/console/support-cases/{case['id']}").text

    assert case["id"] in reviewer.get("/console/queue/support_case").text
    assert payment["reference"] in case_page
    assert "&lt;b&gt;No coffee" in case_page


def test_reply_reaches_the_inbox_and_closes_the_case(app, customer, reviewer, report_problem):
    case = report_problem().json

    queue_page = reviewer.post(
        f"/console/support-cases/{case['id']}", reply="The shop has it."
    ).text

    [notification] = customer.get("/notifications").json["items"]
    assert (notification["body"]["en"], notification["link"]["params"]) == (
        "The shop has it.",
        {"caseId": case["id"]},
    )
    assert case["id"] not in queue_page
    assert len(list_audit_events(app, "support_case.answered")) == 1


def test_second_reply_is_refused(customer, reviewer, report_problem):
    case = report_problem().json

    for reply in ("First", "Second"):
        reviewer.post(f"/console/support-cases/{case['id']}", reply=reply)

    assert customer.get(f"/support/cases/{case['id']}").json["reply"] == "First"


def test_repeated_request_returns_the_open_case(report_problem):
    assert report_problem().json["id"] == report_problem().json["id"]


def test_transaction_can_be_reported_again_only_after_a_reply(reviewer, report_problem):
    case = report_problem().json
    assert report_problem(message="More").json["code"] == "SUPPORT_CASE_OPEN"
    reviewer.post(f"/console/support-cases/{case['id']}", reply="Earlier answer")

    next_case = report_problem(message="More").json

    assert "Earlier answer" in reviewer.get(f"/console/support-cases/{next_case['id']}").text


@pytest.mark.parametrize("message", ["  ", "x" * 1001])
def test_other_reason_needs_a_message_within_the_limit(report_problem, message):
    assert report_problem(reason="other", message=message).json["code"] == "INVALID_REQUEST"


def test_another_customers_transaction_and_case_are_not_found(
    create_customer, payment, report_problem
):
    case, other_customer = report_problem().json, create_customer()

    assert report_problem(other_customer).status_code == 404
    assert other_customer.get(f"/support/cases/{case['id']}").status_code == 404
    assert other_customer.get("/support/cases", transactionId=payment["id"]).json["items"] == []
