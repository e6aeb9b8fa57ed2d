"""An adjustable clock. Its offset is one database row, so every dev process agrees on the time."""

from datetime import datetime, timedelta

import sqlalchemy as sa
from flask import g, has_app_context

from wafira.clock import read_system_clock
from wafira.database import to_sqlalchemy_url


class AdjustableClock:
    def __init__(self, database_url: str) -> None:
        self.engine = sa.create_engine(
            to_sqlalchemy_url(database_url), isolation_level="AUTOCOMMIT"
        )

    def __call__(self) -> datetime:
        if not has_app_context():
            return read_system_clock() + self.read_offset()
        if "clock_offset" not in g:
            g.clock_offset = self.read_offset()
        offset: timedelta = g.clock_offset
        return read_system_clock() + offset

    def create_table(self) -> None:
        with self.engine.connect() as connection:
            connection.exec_driver_sql(
                "CREATE SCHEMA IF NOT EXISTS dev;"
                "CREATE TABLE IF NOT EXISTS dev.clock AS SELECT interval '0' AS time_offset"
            )

    def read_offset(self) -> timedelta:
        with self.engine.connect() as connection:
            offset: timedelta = connection.scalar(sa.text("SELECT time_offset FROM dev.clock"))
        return offset

    def set_offset(self, offset: timedelta) -> None:
        with self.engine.connect() as connection:
            connection.execute(
                sa.text("UPDATE dev.clock SET time_offset = :offset"), {"offset": offset}
            )
        g.pop("clock_offset", None)
