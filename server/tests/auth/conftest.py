import pytest


@pytest.fixture
def verify_otp(client, read_otp):
    def verify(verification, recipient=None, code=None):
        body = {"verificationToken": verification["token"], "code": code or read_otp(recipient)}
        return client.post("/otp/verify", json=body).json

    return verify


@pytest.fixture
def submit_pin(client):
    def submit(path, verification, pin):
        body = {"verificationToken": verification["token"], "pin": pin, "deviceName": "Test phone"}
        return client.post(path, json=body).json

    return submit


@pytest.fixture
def start_sign_in(client):
    def start(phone, device_id="first-device-0000"):
        return client.post("/sign-ins", json={"phone": phone, "deviceId": device_id}).json

    return start
