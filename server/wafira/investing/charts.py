"""Charts of a daily value. A chart costs one index look-up per point, whatever its range."""

from collections.abc import Callable
from datetime import date, timedelta
from enum import StrEnum
from typing import Any

import sqlalchemy as sa
from dateutil.relativedelta import relativedelta
from pydantic import Field

from wafira.api.schemas import ApiModel, RequestModel
from wafira.clock import get_business_date
from wafira.database import db

MAX_POINT_COUNT = 60


class ChartRange(StrEnum):
    ONE_MONTH = "1m"
    THREE_MONTHS = "3m"
    ONE_YEAR = "1y"
    ALL = "all"


RANGE_MONTH_COUNTS = {ChartRange.ONE_MONTH: 1, ChartRange.THREE_MONTHS: 3, ChartRange.ONE_YEAR: 12}


class ChartQuery(RequestModel):
    range: ChartRange


class ChartPoint(ApiModel):
    date: date
    value: float


class ValueChart(ApiModel):
    points: list[ChartPoint] = Field(
        description="Evenly spaced, oldest first, ending today; a day without a value is left out"
    )


def list_chart_dates(chart_range: ChartRange, first_date: date) -> list[date]:
    today = get_business_date()
    if month_count := RANGE_MONTH_COUNTS.get(chart_range):
        first_date = max(first_date, today - relativedelta(months=month_count))
    day_count = (today - first_date).days
    step_count = min(day_count, MAX_POINT_COUNT - 1)
    offsets = (step * day_count // step_count for step in range(step_count))
    return [*(first_date + timedelta(days=offset) for offset in offsets), today]


def build_chart(
    chart_range: ChartRange,
    first_date: date | None,
    select_last_value: Callable[[sa.ColumnElement[date]], sa.Select[Any]],
) -> ValueChart:
    """`select_last_value` selects the values up to a date, newest first."""
    if first_date is None:
        return ValueChart(points=[])
    dates = sa.literal(list_chart_dates(chart_range, first_date), sa.ARRAY(sa.Date))
    days = sa.select(sa.func.unnest(dates, type_=sa.Date).label("day")).subquery()
    last_value = select_last_value(days.c.day).limit(1).correlate(days).scalar_subquery()
    rows = db.session.execute(sa.select(days.c.day, last_value).order_by(days.c.day))
    return ValueChart(
        points=[ChartPoint(date=day, value=value) for day, value in rows if value is not None]
    )
