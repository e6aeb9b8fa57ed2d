from functools import partial

from tests.support.concurrency import run_concurrently
from tests.support.console import StaffClient, list_audit_events
from tests.support.onboarding import PERSONAL_DATA, read_page


def test_approval_opens_an_empty_savings_account_on_the_same_token(applicant, reviewer):
    applicant.submit().approve(reviewer)

    accounts = applicant.get("/accounts").json["items"]

    assert [(account["type"], account["balance"]) for account in accounts] == [("savings", 0)]


def test_two_reviewers_approving_at_once_open_one_account(app, applicant):
    applicant.submit()

    run_concurrently([partial(applicant.approve, StaffClient(app, "reviewer")) for _ in range(2)])

    assert len(applicant.get("/accounts").json["items"]) == 1
    assert len(list_audit_events(app, "onboarding.approved")) == 1


def test_accepted_contract_stays_readable(applicant, reviewer):
    contract = applicant.get_application()["contract"]
    applicant.submit().approve(reviewer)

    assert applicant.get("/profile/personal-data").json["contract"] == contract


def test_rejection_reopens_only_the_rejected_items(applicant, reviewer):
    applicant.submit().reject(reviewer, "id_card")

    application = applicant.get_application()

    assert (application["rejectReason"], application["remainingSteps"]) == (
        "The photo is blurred",
        ["id_card"],
    )
    assert applicant.save_personal_data().json["code"] == "ONBOARDING_STEP_CLOSED"


def test_redoing_the_last_rejected_item_resubmits(applicant, reviewer):
    applicant.submit().reject(reviewer, "selfie", "personal_data")

    applicant.save_selfies()
    applicant.save_personal_data()

    assert "Resubmitted application" in reviewer.get("/console/queue").text


def test_rejection_needs_an_item(applicant, reviewer):
    assert "Choose at least one item" in applicant.submit().reject(reviewer).text
    assert applicant.get_application()["status"] == "submitted"


def test_approval_of_an_earlier_submission_is_refused(applicant, reviewer):
    applicant.submit().reject(reviewer, "id_card")
    applicant.save_photo()

    assert "was resubmitted" in applicant.approve(reviewer, submission_number=1).text
    assert applicant.get_application()["status"] == "submitted"


def test_birth_date_mismatch_is_flagged_not_refused(applicant, reviewer):
    applicant.submit(birthDate="1995-03-13")

    assert "date of birth inside the NIK differs" in reviewer.get(applicant.review_path).text


def test_womans_nik_is_not_flagged(applicant, reviewer):
    assert "inside the NIK" not in reviewer.get(applicant.submit().review_path).text


def test_duplicate_nik_is_flagged_and_cannot_be_approved(applicant, reviewer, create_customer):
    create_customer(national_id=PERSONAL_DATA["nationalId"])
    applicant.submit()

    assert "belongs to an existing customer" in reviewer.get(applicant.review_path).text
    assert "already has this NIK" in applicant.approve(reviewer).text
    assert applicant.get_application()["status"] == "submitted"


def test_name_holding_html_shows_as_text(applicant, reviewer):
    name = "<script>alert(1)</script>"
    applicant.submit(fullName=name)

    for path in (applicant.review_path, "/console/queue"):
        response = reviewer.get(path)
        assert name not in response.text
        assert name in read_page(response)
