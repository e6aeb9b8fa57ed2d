import pytest

from dev.bill_samples import BOARDING_SCHOOL_CODE, SCHOOL_CODE, create_biller
from wafira.bills.catalog import store_billers
from wafira.bills.models import BillerCategory
from wafira.database import db


def search_institutions(customer, search):
    return customer.get("/bills/billers", category="education", search=search).json


def list_codes(customer, search):
    return [item["biller"]["code"] for item in search_institutions(customer, search)["items"]]


@pytest.mark.parametrize("search", ["cendekia", "  SMA cend ", "depok", "Depok, islam", "9101"])
def test_institution_is_found_by_name_city_or_code(customer, search):
    assert list_codes(customer, search) == [SCHOOL_CODE]


@pytest.mark.parametrize("search", ["al-ma'wa", "al mawa", "almawa", "Al-Ma\u2019wa"])
def test_punctuation_in_a_name_is_optional(customer, search):
    assert list_codes(customer, search) == [BOARDING_SCHOOL_CODE]


@pytest.mark.parametrize("search", ["cendekia bandung", "gopay", "c%a"])
def test_every_word_must_match_within_the_category(customer, search):
    assert SCHOOL_CODE not in list_codes(customer, search)


@pytest.mark.parametrize("search", ["91010024118", "9101 0024 118", "9101-0024118"])
def test_whole_virtual_account_gives_institution_and_student(customer, search):
    (match,) = search_institutions(customer, search)["items"]

    assert (match["biller"]["code"], match["customerNumber"]) == (SCHOOL_CODE, "0024118")


@pytest.mark.parametrize("search", ["", "cendekia", "91010024118"])
def test_disabled_institution_is_not_listed(customer, disable_school, search):
    disable_school()

    assert SCHOOL_CODE not in list_codes(customer, search)


def test_institution_with_two_matching_words_is_listed_once(customer):
    assert list_codes(customer, "ba") == ["9102"]


def test_long_result_is_cut_and_says_so(app, customer):
    with app.app_context():
        store_billers(
            [
                create_biller(
                    f"8{index:03}", BillerCategory.EDUCATION, f"MTs Contoh {index}", None, 0
                )
                for index in range(25)
            ]
        )
        db.session.commit()

    result = search_institutions(customer, "contoh")

    assert (len(result["items"]), result["hasMore"]) == (20, True)


def test_code_that_also_reads_as_a_virtual_account_gives_both(app, customer):
    with app.app_context():
        store_billers(
            [
                create_biller(code, BillerCategory.EDUCATION, "MTs Contoh", None, 0)
                for code in ["812", "81200345"]
            ]
        )
        db.session.commit()

    assert list_codes(customer, "81200345") == ["812", "81200345"]
