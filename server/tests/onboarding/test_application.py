from datetime import timedelta

import pytest

from tests.support.documents import upload_document
from tests.support.onboarding import APPLICANT_PIN, Applicant
from wafira.clock import to_business_date


def test_onboarding_token_opens_no_banking_route(app, applicant):
    operations = {
        (method.upper(), path)
        for path, methods in app.api_doc["paths"].items()
        for method, operation in methods.items()
        if operation.get("security") and not path.startswith("/onboarding/")
    }
    accepted_operations = {
        (method, path)
        for method, path in operations - {("DELETE", "/sessions/current")}
        if applicant.send_request(method, path.replace("{", "").replace("}", "")).status_code != 401
    }

    assert ("GET", "/accounts") in operations
    assert accepted_operations == {("POST", "/kyc/documents")}


def test_application_resumes_on_another_phone_after_both_codes(app, verifier, applicant):
    applicant.save_photo()
    applicant.save_photo("look_ahead")

    application = Applicant(app, verifier).get_application()

    assert application["remainingSteps"] == ["selfie", "personal_data", "pin"]
    assert application["evidence"]["selfieCount"] == 1


def test_phone_code_alone_gives_no_session(verifier):
    verification = verifier.complete("/sign-ins", phone="081355550009")

    response = verifier.post("/onboarding/sessions", verification, deviceName="Phone")

    assert response.json["code"] == "VERIFICATION_STEP_INVALID"


def test_another_email_restarts_a_draft_without_its_data(verifier, applicant):
    applicant.save_photo()
    applicant.save_personal_data()
    verification = verifier.verify_step(verifier.start("/sign-ins", phone=applicant.phone))
    verifier.post("/otp/send", verification, email="new.holder@example.com")
    session = verifier.post(
        "/onboarding/sessions", verifier.verify_step(verification), deviceName="Phone"
    )
    applicant.access_token = session.json["accessToken"]

    application = applicant.get_application()

    assert (application["personalData"], application["remainingSteps"][0]) == (None, "id_card")


def test_submitted_application_keeps_its_email(verifier, applicant):
    applicant.submit()
    verification = verifier.verify_step(verifier.start("/sign-ins", phone=applicant.phone))

    response = verifier.post("/otp/send", verification, email="other@example.com")

    assert response.json["code"] == "VERIFICATION_STEP_INVALID"


def test_registered_number_leads_to_sign_in(verifier, customer):
    verification = verifier.complete(
        "/onboarding/verifications", phone=customer.phone, email="other@example.com"
    )

    response = verifier.post("/onboarding/sessions", verification, deviceName="Phone")

    assert verification["customerState"] == "activated"
    assert response.json["code"] == "VERIFICATION_STEP_INVALID"


def test_pose_that_is_not_requested_yet_is_refused(applicant):
    last_pose = applicant.get_application()["evidence"]["poses"][-1]

    assert applicant.save_photo(last_pose).json["code"] == "INVALID_REQUEST"


def test_repeated_selfie_counts_once(applicant):
    applicant.save_photo("look_ahead")

    assert applicant.save_photo("look_ahead").json["evidence"]["selfieCount"] == 1


def test_another_customers_document_is_not_found(applicant, customer):
    document = upload_document(customer, "id_card").json

    assert (
        applicant.put("/onboarding/application/documents", documentId=document["id"]).status_code
        == 404
    )


@pytest.mark.parametrize(
    ("typed_name", "expected_name"), [("Sukarno", "Sukarno"), (" Nur  'Aini ", "Nur 'Aini")]
)
def test_name_is_accepted_as_typed(applicant, typed_name, expected_name):
    response = applicant.save_personal_data(fullName=typed_name)

    assert response.json["personalData"]["fullName"] == expected_name


@pytest.mark.parametrize(
    "change",
    [{"nationalId": "327302520395000"}, {"fullName": "123"}, {"isContractAccepted": False}],
)
def test_invalid_personal_data_names_its_field(applicant, change):
    assert applicant.save_personal_data(**change).json["details"]["fields"] == list(change)


@pytest.mark.parametrize(
    ("days_until_birthday", "expected_code"), [(0, None), (1, "APPLICANT_TOO_YOUNG")]
)
def test_applicant_must_be_17(applicant, clock, days_until_birthday, expected_code):
    birthday = to_business_date(clock.now) + timedelta(days=days_until_birthday)

    response = applicant.save_personal_data(
        birthDate=str(birthday.replace(year=birthday.year - 17))
    )

    assert response.json.get("code") == expected_code


def test_pin_cannot_be_the_birth_date(applicant):
    applicant.save_personal_data()

    assert (
        applicant.put("/onboarding/application/pin", pin="120395").json["code"] == "PIN_TOO_SIMPLE"
    )


def test_submitted_application_cannot_be_edited(applicant):
    assert applicant.submit().save_personal_data().json["code"] == "ONBOARDING_STEP_CLOSED"


def test_onboarding_route_cannot_replace_a_customers_pin(applicant, reviewer):
    applicant.submit().approve(reviewer)

    assert (
        applicant.put("/onboarding/application/pin", pin="975310").json["code"]
        == "ONBOARDING_STEP_CLOSED"
    )
    assert applicant.post("/pin/verify", pin=APPLICANT_PIN).status_code == 204
