from datetime import timedelta

import pytest

from tests.support.console import STAFF_PASSWORD, ConsoleClient

SIGN_IN_PATH = "/console/sign-in"
CODE_PATH = "/console/sign-in/code"


@pytest.fixture
def browser(app):
    return ConsoleClient(app)


def is_signed_in(browser):
    return browser.get("/console").request.path == "/console/queue"


def test_password_and_code_sign_in(browser, reviewer, read_otp):
    browser.post(SIGN_IN_PATH, email=f" {reviewer.email.upper()}", password=STAFF_PASSWORD)
    browser.post(CODE_PATH, code=read_otp(reviewer.email))

    assert is_signed_in(browser)


def test_password_alone_does_not_sign_in(browser, reviewer):
    browser.post(SIGN_IN_PATH, email=reviewer.email, password=STAFF_PASSWORD)

    response = browser.post(CODE_PATH, code="wrong")

    assert "Attempts left: 4" in response.text
    assert not is_signed_in(browser)


def test_wrong_password_and_unknown_email_get_the_same_answer(browser, reviewer, list_messages):
    for email in (reviewer.email, "nobody@example.com"):
        response = browser.post(SIGN_IN_PATH, email=email, password="wrong")

        assert "The e-mail or password is incorrect." in response.text
        assert list_messages(email) == []


def test_password_attempts_are_throttled(browser, reviewer, list_messages):
    for _ in range(10):
        browser.post(SIGN_IN_PATH, email=reviewer.email, password="wrong")

    response = browser.post(SIGN_IN_PATH, email=reviewer.email, password=STAFF_PASSWORD)

    assert "Too many attempts" in response.text
    assert list_messages(reviewer.email) == []


def test_resent_code_signs_in(browser, reviewer, read_otp, clock):
    browser.post(SIGN_IN_PATH, email=reviewer.email, password=STAFF_PASSWORD)
    clock.now += timedelta(minutes=6)

    browser.post("/console/sign-in/resend")
    browser.post(CODE_PATH, code=read_otp(reviewer.email))

    assert is_signed_in(browser)


def test_password_change_cancels_a_sign_in_under_way(browser, reviewer, read_otp):
    browser.post(SIGN_IN_PATH, email=reviewer.email, password=STAFF_PASSWORD)
    password = "another long password"
    reviewer.post(
        "/console/password",
        current_password=STAFF_PASSWORD,
        new_password=password,
        confirmation=password,
    )

    browser.post(CODE_PATH, code=read_otp(reviewer.email))

    assert not is_signed_in(browser)
    assert is_signed_in(reviewer)


def test_session_ends_after_30_idle_minutes(reviewer, clock):
    clock.now += timedelta(minutes=30)

    assert "Your session has ended" in reviewer.get("/console/queue").text


def test_activity_extends_a_session_up_to_12_hours(reviewer, clock):
    results = []
    for _ in range(36):
        clock.now += timedelta(minutes=20)
        results.append(is_signed_in(reviewer))

    assert results == [True] * 35 + [False]


def test_sign_out_revokes_a_copy_of_the_cookie(browser, reviewer):
    cookie = reviewer.client.get_cookie("console_session", path="/console")
    browser.client.set_cookie(cookie.key, cookie.value, path="/console")
    assert is_signed_in(browser)

    reviewer.post("/console/sign-out")

    assert not is_signed_in(browser)


def test_post_without_csrf_token_is_refused(reviewer):
    assert reviewer.client.post("/console/sign-out").status_code == 400
    assert is_signed_in(reviewer)


def test_customer_token_opens_nothing(browser, customer):
    browser.client.set_cookie("console_session", customer.access_token, path="/console")

    assert customer.get("/console/queue").location == SIGN_IN_PATH
    assert not is_signed_in(browser)


@pytest.mark.parametrize("path", ["/console/staff", "/console/settings", "/console/audit-log"])
def test_reviewer_cannot_open_administration(reviewer, path):
    assert reviewer.get(path).status_code == 403
    assert path not in reviewer.get("/console/queue").text


def test_pages_allow_no_script(browser):
    policy = browser.get(SIGN_IN_PATH).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")
    assert "script-src" not in policy
