import pytest

from tests.support.console import STAFF_PASSWORD, ConsoleClient, list_audit_events

EMAIL = "rina@example.com"
NEW_PASSWORD = "another long password"
WEAK_PASSWORDS = ["x7#Kp2!q", "passwordpassword", "Password1234!", "wafira123456", "a" * 200]


@pytest.fixture
def run_staff_command(app):
    return lambda *arguments, **options: app.test_cli_runner().invoke(
        args=["staff", *arguments], **options
    )


@pytest.fixture
def create_account(run_staff_command):
    def create(email=EMAIL, password=STAFF_PASSWORD):
        options = ["--name", "Rina", "--role", "reviewer", "--email", email]
        return run_staff_command("create", *options, "--password", password)

    return create


@pytest.fixture
def can_sign_in(app, list_messages, read_otp):
    def try_sign_in(email, password):
        browser = ConsoleClient(app)
        browser.post("/console/sign-in", email=email, password=password)
        if list_messages(email):
            browser.post("/console/sign-in/code", code=read_otp(email))
        return browser.get("/console/queue").request.path == "/console/queue"

    return try_sign_in


def test_command_creates_an_account(create_account, can_sign_in):
    create_account(" Rina@Example.com")

    assert can_sign_in(EMAIL, STAFF_PASSWORD)


def test_new_account_is_audited_without_its_password(app, create_account):
    create_account()

    [event] = list_audit_events(app, "staff_member.created")
    assert event.details == {"email": EMAIL, "role": "reviewer"}


def test_command_refuses_a_second_account_for_one_email(create_account, reviewer):
    assert "already has an account" in create_account(reviewer.email).output


def test_command_replaces_a_forgotten_password(run_staff_command, reviewer, can_sign_in):
    run_staff_command("set-password", "--email", reviewer.email, "--password", NEW_PASSWORD)

    assert reviewer.get("/console/queue").request.path == "/console/sign-in"
    assert can_sign_in(reviewer.email, NEW_PASSWORD)


def test_prompt_names_the_fault_of_a_weak_password_and_asks_again(run_staff_command, reviewer):
    answers = f"Password1234!\n{NEW_PASSWORD}\n{NEW_PASSWORD}\n"

    result = run_staff_command("set-password", "--email", reviewer.email, input=answers)

    assert "easy to guess" in result.output
    assert result.exit_code == 0


@pytest.mark.parametrize("password", WEAK_PASSWORDS, ids=lambda password: password[:16])
def test_command_refuses_a_weak_password(app, create_account, password):
    assert "Invalid value for '--password'" in create_account(password=password).output
    assert list_audit_events(app) == []


def test_password_change_refuses_a_common_password(reviewer, can_sign_in):
    response = reviewer.post(
        "/console/password",
        current_password=STAFF_PASSWORD,
        new_password="qwerty123456",
        confirmation="qwerty123456",
    )

    assert "easy to guess" in response.text
    assert can_sign_in(reviewer.email, STAFF_PASSWORD)


def test_administrator_cannot_create_an_account(administrator):
    fields = {"full_name": "Rina", "email": EMAIL, "role": "reviewer", "password": NEW_PASSWORD}

    assert administrator.post("/console/staff/new", **fields).status_code == 404


def test_administrator_cannot_change_another_accounts_credentials(
    administrator, reviewer, can_sign_in
):
    fields = {"role": "reviewer", "is_active": "y", "email": EMAIL, "password": NEW_PASSWORD}

    response = administrator.post(f"/console/staff/{reviewer.staff_id}", **fields)

    assert "Staff member saved." in response.text
    assert can_sign_in(reviewer.email, STAFF_PASSWORD)


def test_deactivation_ends_the_session(administrator, reviewer):
    administrator.post(f"/console/staff/{reviewer.staff_id}", role="reviewer")

    assert reviewer.get("/console/queue").request.path == "/console/sign-in"


def test_administrator_cannot_remove_their_own_access(administrator):
    response = administrator.post(
        f"/console/staff/{administrator.staff_id}", role="reviewer", is_active="y"
    )

    assert "Only another administrator" in response.text
    assert administrator.get("/console/staff").status_code == 200
