import sqlalchemy as sa

from wafira.database import db
from wafira.ledger.models import Account, AccountStatus
from wafira.prepared_statement import PreparedStatement

SELECT_STATUS = PreparedStatement(
    sa.select(Account.status).where(Account.number == sa.bindparam("number"))
)


def test_converts_a_result_column_to_its_type(app, customer):
    with app.app_context():
        status = SELECT_STATUS.execute(number=customer.account_number).scalar()

    assert status is AccountStatus.ACTIVE


def test_runs_again_after_a_rollback(app, customer):
    with app.app_context():
        SELECT_STATUS.execute(number=customer.account_number)
        db.session.rollback()

        assert SELECT_STATUS.execute(number=customer.account_number).scalar()


def test_is_prepared_again_on_a_new_connection(app, customer):
    with app.app_context():
        SELECT_STATUS.execute(number=customer.account_number)
        db.session().invalidate()

        assert SELECT_STATUS.execute(number=customer.account_number).scalar()


def test_passes_a_parameter_as_text(app, customer):
    with app.app_context():
        assert SELECT_STATUS.execute(number="' OR '%s' = '%s").all() == []
