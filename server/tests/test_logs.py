import pytest
import sqlalchemy as sa

from wafira.logs import RedactingFormatter

NATIONAL_ID = "3174015708900001"


def test_logged_database_error_names_its_constraint_but_no_value(create_customer):
    create_customer(national_id=NATIONAL_ID)
    with pytest.raises(sa.exc.IntegrityError, match=NATIONAL_ID) as error:
        create_customer(national_id=NATIONAL_ID)

    text = RedactingFormatter().formatException((error.type, error.value, error.tb))

    assert "ix_customers_national_id" in text
    assert NATIONAL_ID not in text
