import pytest

from dev.bill_samples import SCHOOL_CODE
from tests.bills.samples import DECEMBER_BILL
from tests.support.console import StaffClient, list_audit_events

BILLER_FIELDS = {
    "category": "education",
    "code": "0812",
    "name": "MTs Pelita Senja",
    "city": "Garut",
    "number_label-en": "Student number",
    "number_label-id": "Nomor induk siswa",
    "number_format": "digits",
    "min_digit_count": "5",
    "max_digit_count": "10",
    "fee": "1.500",
    "is_enabled": "y",
}


def list_names(customer, search):
    matches = customer.get("/bills/billers", category="education", search=search).json["items"]
    return [match["biller"]["name"] for match in matches]


def test_new_biller_is_found_in_the_app(app, customer):
    StaffClient(app).post("/console/billers/new", **BILLER_FIELDS)

    assert list_names(customer, "garut") == ["MTs Pelita Senja"]
    assert len(list_audit_events(app, "biller.created")) == 1


def test_renamed_biller_is_not_found_by_its_former_name(app, customer, biller_ids):
    StaffClient(app).post(f"/console/billers/{biller_ids[SCHOOL_CODE]}", **BILLER_FIELDS)

    assert list_names(customer, "cendekia") == []


def test_changed_fee_prices_the_next_quote(app, biller_ids, inquire, request_quote):
    StaffClient(app).post(f"/console/billers/{biller_ids[SCHOOL_CODE]}", **BILLER_FIELDS)

    assert request_quote(inquire(), DECEMBER_BILL)["fee"] == 1_500


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"code": SCHOOL_CODE}, "Another biller already has these details."),
        ({"code": "12A4"}, "Enter 3 to 8 digits."),
        ({"max_digit_count": "4"}, "must not be below the fewest digits"),
        ({"category": "ewallet"}, "identified by a phone number"),
    ],
    ids=["code_in_use", "code_not_digits", "digit_range", "wallet_without_phone"],
)
def test_invalid_biller_is_refused(app, changes, expected_message):
    response = StaffClient(app).post("/console/billers/new", **{**BILLER_FIELDS, **changes})

    assert expected_message in response.text


def test_reviewer_cannot_open_billers(app):
    assert StaffClient(app, "reviewer").get("/console/billers").status_code == 403


@pytest.mark.parametrize(
    ("city", "search", "is_listed"),
    [("Garut", "garut senja", True), ("", "0812", True), ("Garut", "bogor", False)],
)
def test_console_searches_name_city_and_code(app, city, search, is_listed):
    administrator = StaffClient(app)
    administrator.post("/console/billers/new", **{**BILLER_FIELDS, "city": city})

    page = administrator.get(f"/console/billers?search={search}").text

    assert ("MTs Pelita Senja" in page) is is_listed
