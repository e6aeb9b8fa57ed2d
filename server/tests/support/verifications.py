import re

from dev.simulator.partners.messaging import Outbox

DEVICE_ID = "test-device-000000"


class Verifier:
    """Runs verifications as someone who can read every code that is sent."""

    def __init__(self, client, simulator):
        self.client = client
        self.simulator = simulator

    def post(self, path, verification, **body):
        return self.client.post(path, json={"verificationToken": verification["token"], **body})

    def start(self, path, **body):
        return self.client.post(path, json={"deviceId": DEVICE_ID, "language": "en", **body}).json

    def read_latest_code(self):
        return re.search(r"\b\d{6}\b", self.simulator.get_state(Outbox).messages[-1].text)[0]

    def verify_step(self, verification):
        return self.post("/otp/verify", verification, code=self.read_latest_code()).json

    def verify_all_steps(self, verification):
        while verification["step"] != "verified":
            verification = self.verify_step(verification)
        return verification

    def complete(self, path, **body):
        return self.verify_all_steps(self.start(path, **body))
