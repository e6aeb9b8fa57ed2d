import pytest

from wafira.errors import PartnerUnavailableError
from wafira.jobs import enter_task_context


@pytest.mark.parametrize(
    ("error", "expected_level"),
    [(PartnerUnavailableError("sms_gateway answered 500"), "WARNING"), (ValueError(), "ERROR")],
)
def test_task_logs_an_error_unless_a_partner_is_unavailable(app, caplog, error, expected_level):
    with enter_task_context(app, "deliver_message"):
        raise error

    assert [record.levelname for record in caplog.records] == [expected_level]
