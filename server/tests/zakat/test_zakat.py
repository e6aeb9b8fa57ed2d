import pytest

from tests.support.giving import create_institution
from tests.support.gold import give_gold, set_gold_price

NISAB = 170_000_000
INCOME_NISAB = 7_640_144


@pytest.fixture
def institution_id(app):
    set_gold_price(app, 2_000_000)
    return create_institution(app)


def assess_zakat(customer, **declaration):
    result = customer.post("/zakat/assessments", **declaration).json
    return result["verdict"], result["amount"]


@pytest.mark.parametrize(
    ("declaration", "expected"),
    [
        pytest.param({"assets": NISAB}, ("due", 4_250_000), id="exactly the nisab"),
        pytest.param({"assets": NISAB - 1}, ("below_nisab", 0), id="one rupiah below"),
        pytest.param({"assets": NISAB + 1}, ("due", 4_250_001), id="rounded up"),
        pytest.param({"assets": NISAB, "debts": 1}, ("below_nisab", 0), id="debts are deducted"),
        pytest.param(
            {"assets": NISAB, "isHeldForYear": False}, ("held_under_a_year", 0), id="under a year"
        ),
    ],
)
def test_wealth_zakat(customer, institution_id, declaration, expected):
    assert assess_zakat(customer, basis="wealth", **declaration) == expected


def test_income_zakat_is_due_from_the_income_nisab(customer):
    assert assess_zakat(customer, basis="income", assets=INCOME_NISAB - 1) == ("below_nisab", 0)
    assert assess_zakat(customer, basis="income", assets=INCOME_NISAB) == ("due", 191_004)


def test_wealth_is_not_assessed_without_a_gold_price(customer):
    response = customer.post("/zakat/assessments", basis="wealth", assets=NISAB)

    assert response.json["code"] == "NISAB_UNAVAILABLE"


def test_prefill_has_every_account_and_gold_at_the_sell_price(create_customer, institution_id):
    customer = create_customer(balance=500_000)
    customer.pay_quote(customer.create_quote("/hajj/quotes", amount=100_000))
    give_gold(customer, 2)

    assert customer.get("/zakat/assets").json == {
        "savings": 500_000,
        "gold": 4_000_000,
        "securities": 0,
    }


def test_below_the_nisab_only_charity_can_be_paid(customer, institution_id):
    refusal = customer.post(
        "/zakat/quotes", basis="wealth", assets=NISAB - 1, institutionId=institution_id
    )
    quote = customer.create_quote(
        "/giving/quotes", institutionId=institution_id, isCharity=True, amount=10_000
    )

    payment = customer.pay_quote(quote).json

    assert refusal.json["code"] == "ZAKAT_NOT_DUE"
    assert (payment["type"], payment["details"]["purpose"]) == ("donation", "charity")
    assert customer.get("/zakat/years").json["items"] == []


def test_unlicensed_institution_cannot_receive_zakat(app, customer):
    institution_id = create_institution(app, zakat_licence_number=None)

    response = customer.post(
        "/zakat/quotes", basis="income", assets=INCOME_NISAB, institutionId=institution_id
    )

    assert response.json["code"] == "INSTITUTION_UNAVAILABLE"


def test_payments_are_listed_by_their_year_in_wib(create_customer, customer, institution_id, clock):
    payer = create_customer(balance=1_000_000)
    clock.now = clock.now.replace(year=2026, month=12, day=31, hour=16, minute=59)
    for income in (10_000_000, 12_000_000, 8_000_000):
        payer.pay_quote(
            payer.create_quote(
                "/zakat/quotes", basis="income", assets=income, institutionId=institution_id
            )
        )
        clock.advance(minutes=1)

    records = payer.get("/zakat/records", year=2027).json["items"]

    assert payer.get("/zakat/years").json["items"] == [
        {"year": 2027, "total": 500_000},
        {"year": 2026, "total": 250_000},
    ]
    assert [record["amount"] for record in records] == [200_000, 300_000]
    assert customer.get("/zakat/records", year=2027).json["items"] == []
