import html

from tests.support.client import CustomerClient
from tests.support.documents import upload_document
from wafira.auth.sign_in import find_customer_by_phone

PERSONAL_DATA = {
    "fullName": "Aisyah Putri",
    "nationalId": "3273025203950004",
    "birthDate": "1995-03-12",
    "address": "Jl. Cipaganti 45, Coblong, Bandung",
    "occupation": "employee",
    "incomeBand": "from_3_to_10_million",
    "accountPurpose": "saving",
    "isContractAccepted": True,
}
APPLICANT_PIN = "135790"


def read_page(response):
    return html.unescape(response.text)


class Applicant(CustomerClient):
    """Someone who has verified both contacts and holds an onboarding token."""

    def __init__(self, app, verifier, phone="+6281355550001", email="aisyah@example.com"):
        verification = verifier.complete("/onboarding/verifications", phone=phone, email=email)
        session = verifier.post("/onboarding/sessions", verification, deviceName="Test phone")
        super().__init__(app, None, session.json["accessToken"])
        self.phone, self.email = phone, email
        with app.app_context():
            self.customer_id = find_customer_by_phone(phone).id
        self.review_path = f"/console/onboarding/{self.customer_id}"

    def get_application(self):
        return self.get("/onboarding/application").json

    def save_photo(self, pose=None):
        document = upload_document(self, "selfie" if pose else "id_card").json
        return self.put("/onboarding/application/documents", documentId=document["id"], pose=pose)

    def save_selfies(self):
        for pose in self.get_application()["evidence"]["poses"]:
            self.save_photo(pose)

    def save_personal_data(self, **changes):
        return self.put("/onboarding/application/personal-data", **(PERSONAL_DATA | changes))

    def submit(self, **changes):
        self.save_photo()
        self.save_selfies()
        self.save_personal_data(**changes)
        assert (
            self.put("/onboarding/application/pin", pin=APPLICANT_PIN).json["status"] == "submitted"
        )
        return self

    def approve(self, staff, submission_number=1):
        return staff.post(f"{self.review_path}/approve", submission_number=submission_number)

    def reject(self, staff, *steps, reason="The photo is blurred"):
        return staff.post(self.review_path, submission_number=1, steps=list(steps), reason=reason)
