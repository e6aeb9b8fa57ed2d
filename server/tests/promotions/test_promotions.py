import pytest

from tests.support.console import StaffClient


@pytest.fixture
def create_promotion(app):
    staff = StaffClient(app)

    def create(title, **changes):
        fields = {
            "title-en": title,
            "title-id": title,
            "subtitle-en": "Text",
            "subtitle-id": "Teks",
            "destination": "invest_tab",
            "theme": "gold",
            "position": "1",
            "is_active": "y",
        }
        return staff.post("/console/promotions/new", **(fields | changes))

    return create


def list_titles(customer):
    return [item["title"]["en"] for item in customer.get("/promotions").json["items"]]


def test_promotions_are_ordered_by_position(customer, create_promotion):
    create_promotion("Second", position="2")
    create_promotion("First")

    assert list_titles(customer) == ["First", "Second"]


def test_inactive_promotion_is_hidden(customer, create_promotion):
    assert "Promotion saved" in create_promotion("Hidden", is_active="").text
    assert list_titles(customer) == []


def test_promotion_runs_from_its_first_through_its_last_day(customer, create_promotion, clock):
    create_promotion("One day", starts_on="2027-01-13", ends_on="2027-01-13")
    titles_by_day = []
    for _ in range(3):
        titles_by_day.append(list_titles(customer))
        clock.advance(days=1)

    assert titles_by_day == [[], ["One day"], []]


def test_at_most_five_promotions_are_shown(customer, create_promotion):
    for index in range(6):
        create_promotion(f"Promotion {index}")

    assert len(list_titles(customer)) == 5


def test_unlisted_destination_is_refused(customer, create_promotion):
    create_promotion("Elsewhere", destination="https://example.com")

    assert list_titles(customer) == []


def test_last_day_before_the_first_is_refused(create_promotion):
    response = create_promotion("Reversed", starts_on="2027-02-01", ends_on="2027-01-01")

    assert "The last day is before the first day." in response.text
