import pytest

from dev.simulator.core import FailureMode

PHONE = "+6281200001111"


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(299, None), (300, "OTP_EXPIRED")])
def test_code_lasts_five_minutes(clock, start_sign_in, verify_otp, elapsed_seconds, expected):
    verification = start_sign_in(PHONE)
    clock.advance(seconds=elapsed_seconds)

    assert verify_otp(verification, PHONE).get("code") == expected


def test_code_cannot_be_reused(start_sign_in, verify_otp, read_otp):
    verify_otp(start_sign_in(PHONE), PHONE)
    used_code = read_otp(PHONE)

    assert verify_otp(start_sign_in(PHONE), code=used_code)["code"] == "OTP_INCORRECT"


def test_code_for_another_purpose_is_refused(client, customer, start_sign_in, verify_otp, read_otp):
    start_sign_in(customer.phone)
    sign_in_code = read_otp(customer.phone)
    pin_reset = client.post(
        "/pin-resets", json={"phone": customer.phone, "deviceId": "first-device-0000"}
    ).json

    assert verify_otp(pin_reset, code=sign_in_code)["code"] == "OTP_INCORRECT"


def test_verification_for_another_purpose_is_refused(
    customer, start_sign_in, verify_otp, submit_pin
):
    sign_in = start_sign_in(customer.phone)
    verify_otp(sign_in, customer.phone)
    assert verify_otp(sign_in, customer.email)["step"] == "verified"

    assert (
        submit_pin("/pin-resets/complete", sign_in, "739152")["code"] == "VERIFICATION_STEP_INVALID"
    )


def test_five_wrong_attempts_end_the_code(start_sign_in, verify_otp, read_otp):
    verification = start_sign_in(PHONE)
    for _ in range(5):
        verify_otp(verification, code=create_wrong_code(read_otp(PHONE)))

    assert verify_otp(verification, PHONE)["code"] == "OTP_EXPIRED"


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(59, 429), (60, 200)])
def test_resend_waits_a_minute(client, clock, start_sign_in, elapsed_seconds, expected_status):
    token = start_sign_in(PHONE)["token"]
    clock.advance(seconds=elapsed_seconds)

    assert (
        client.post("/otp/send", json={"verificationToken": token}).status_code == expected_status
    )


def test_sixth_send_in_an_hour_is_refused(start_sign_in):
    for _ in range(5):
        start_sign_in(PHONE)

    assert start_sign_in(PHONE)["code"] == "RATE_LIMITED"


def test_job_delivers_a_code_that_the_gateway_refused(
    simulator, clock, run_jobs, start_sign_in, verify_otp
):
    simulator.set_failure_mode("sms_gateway", FailureMode.SERVER_ERROR)
    verification = start_sign_in(PHONE)
    simulator.set_failure_mode("sms_gateway", FailureMode.NONE)
    clock.advance(seconds=30)

    run_jobs("deliver_due_otps")

    assert verify_otp(verification, PHONE)["step"] == "verified"


def test_code_of_an_earlier_address_does_not_verify_the_current_one(client, clock, verify_otp):
    body = {"phone": PHONE, "email": "first@example.com", "deviceId": "first-device-0000"}
    verification = verify_otp(client.post("/onboarding/verifications", json=body).json, PHONE)
    clock.advance(seconds=-1)
    client.post(
        "/otp/send",
        json={"verificationToken": verification["token"], "email": "second@example.com"},
    )

    assert verify_otp(verification, "first@example.com")["code"] == "OTP_INCORRECT"
