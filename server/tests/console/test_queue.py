import html
import re
from datetime import timedelta
from uuid import uuid4

import pytest

from wafira.database import db
from wafira.reviews.service import open_review


@pytest.fixture
def add_reviews(app, clock):
    def add(customer, *summaries):
        with app.app_context():
            for summary in summaries:
                open_review("onboarding", uuid4(), customer.customer_id, summary)
                clock.now += timedelta(seconds=1)
            db.session.commit()

    return add


def test_queue_pages_oldest_first(reviewer, customer, add_reviews):
    summaries = [f"Application {index}" for index in range(30)]
    add_reviews(customer, *summaries)

    first_page = reviewer.get("/console/queue").text
    next_url = html.unescape(re.search(r'href="([^"]+)">Next page', first_page)[1])
    second_page = reviewer.get(next_url).text

    assert re.findall(r"Application \d+", first_page + second_page) == summaries
    assert "Next page" not in second_page


def test_menu_count_is_capped(reviewer, customer, add_reviews):
    add_reviews(customer, *["Application"] * 101)

    assert '<span class="count">99+</span>' in reviewer.get("/console/queue").text


@pytest.mark.parametrize(
    "search", ["santoso  BUDI", "0857-1111 2222", "+62 857 1111 2222", "3273 0212 0385"]
)
def test_search_finds_a_name_or_number_as_typed(
    reviewer, customer, create_customer, add_reviews, search
):
    add_reviews(customer, "Other application")
    add_reviews(
        create_customer(
            full_name="Budi Santoso", phone="+6285711112222", national_id="3273021203850002"
        ),
        "Expected application",
    )

    text = reviewer.get("/console/queue", search=search).text

    assert re.findall(r"\w+ application<", text) == ["Expected application<"]


def test_search_treats_wildcards_as_text(reviewer, customer, add_reviews):
    add_reviews(customer, "Application")

    assert "No open review matches" in reviewer.get("/console/queue", search="%%%").text


def test_search_with_nul_is_refused(reviewer):
    assert reviewer.get("/console/queue", search="abc\x00").status_code == 400


def test_name_with_html_shows_as_text(reviewer, create_customer, add_reviews):
    customer = create_customer(full_name="<b>Budi</b>")
    add_reviews(customer, "Application")

    for path in ("/console/queue", f"/console/customers/{customer.customer_id}"):
        text = reviewer.get(path).text
        assert "&lt;b&gt;Budi&lt;/b&gt;" in text
        assert "<b>Budi" not in text
