import pytest
import sqlalchemy as sa

from wafira.database import db


@pytest.mark.parametrize(
    ("name", "expected"),
    [("timezone", "UTC"), ("statement_timeout", "30s"), ("lock_timeout", "10s")],
)
def test_a_new_connection_keeps_its_settings_after_a_rollback(app, name, expected):
    with app.app_context():
        db.engine.dispose()
        db.session.execute(sa.select(1))
        db.session.rollback()

        assert db.session.scalar(sa.select(sa.func.current_setting(name))) == expected
