from datetime import date
from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from wafira.financing.pawn_rules import Appraisal, appraise_gold, calculate_grams_to_sell
from wafira.financing.schedule import (
    calculate_due_date,
    calculate_instalment_amounts,
    count_elapsed_months,
    count_instalments_before_pawn,
)


def test_last_instalment_takes_the_remainder():
    amounts = calculate_instalment_amounts(22_000_000, 4_400_000, Decimal("0.09"), 24)

    assert amounts == [865_333] * 23 + [865_341]


@seed(7)
@settings(deadline=None)
@given(
    principal=st.integers(1, 10**12),
    down_payment=st.integers(0, 10**11),
    rate=st.decimals(0, "0.4", places=4),
    tenor_months=st.integers(12, 60),
)
def test_every_schedule_sums_to_its_total(principal, down_payment, rate, tenor_months):
    amounts = calculate_instalment_amounts(
        principal + down_payment, down_payment, rate, tenor_months
    )

    assert len(amounts) == tenor_months
    assert sum(amounts) == int(principal * (1 + Fraction(rate) * tenor_months / 12))


def test_due_dates_clamp_to_the_end_of_the_month():
    due_dates = [calculate_due_date(date(2027, 12, 31), number) for number in (1, 2, 3, 4)]

    assert [due_date.day for due_date in due_dates] == [31, 29, 31, 30]


@pytest.mark.parametrize(("day", "expected_count"), [(27, 0), (28, 1)])
def test_month_elapses_on_its_clamped_due_date(day, expected_count):
    assert count_elapsed_months(date(2027, 1, 31), date(2027, 2, day)) == expected_count


@pytest.mark.parametrize(
    ("paid_count", "tenor_months", "expected_count"),
    [(42, 60, 6), (47, 60, 1), (48, 60, 0), (9, 12, 1), (10, 12, 0)],
)
def test_plan_is_pawnable_from_eighty_percent(paid_count, tenor_months, expected_count):
    assert count_instalments_before_pawn(paid_count, tenor_months) == expected_count


def test_appraisal_of_ten_grams():
    appraisal = appraise_gold(Decimal(10), 2_000_000, Decimal("0.85"), Decimal("0.006"))

    assert appraisal == Appraisal(value=20_000_000, max_loan=17_000_000, storage_fee=120_000)


def test_appraisal_rounds_the_value_and_loan_down_and_the_fee_up():
    appraisal = appraise_gold(Decimal("1.2345"), 1_999_999, Decimal("0.85"), Decimal("0.006"))

    assert appraisal == Appraisal(value=2_468_998, max_loan=2_098_648, storage_fee=14_814)


@seed(7)
@settings(deadline=None)
@given(debt=st.integers(1, 10**9), sell_per_gram=st.integers(500_000, 5_000_000))
def test_sale_takes_the_fewest_grams_that_cover_the_debt(debt, sell_per_gram):
    grams = calculate_grams_to_sell(debt, Decimal(10_000), sell_per_gram)

    assert (grams - Decimal("0.0001")) * sell_per_gram < debt <= grams * sell_per_gram
