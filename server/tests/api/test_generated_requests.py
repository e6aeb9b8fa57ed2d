"""Requests that Schemathesis generates from openapi.json. `FUZZ_EXAMPLE_COUNT` sets how many."""

import os

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.support.openapi import OPENAPI_DOCUMENT, get_id_name
from wafira.auth.sessions import start_session
from wafira.database import db

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))


def replace_fields(fields, values):
    if isinstance(fields, dict):
        fields.update({name: values[name] for name in fields.keys() & values.keys()})


def send_generated_requests(app, owner, operation, known_values):
    """Return each case with its status. Real ids and the PIN take it past the first checks."""
    with app.app_context():
        access_token = start_session(owner.customer_id, "Test phone")
        db.session.commit()
    results = []

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def send_request(case):
        replace_fields(case.body, known_values)
        replace_fields(case.query, known_values)
        if "{id}" in operation.path:
            replace_fields(case.path_parameters, {"id": known_values[get_id_name(operation.path)]})
        response = case.call(app=app, headers={"Authorization": f"Bearer {access_token}"})
        results.append((case, response.status_code))

    send_request()
    return results


def test_generated_requests_give_no_server_error(app, owner, owned_ids, catalog_ids):
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.app = app
    known_values = {**owned_ids, **catalog_ids, "pin": owner.pin, "newPin": owner.pin}

    operations = [result.ok() for result in schema.get_all_operations()]

    results = [
        result
        for operation in operations
        for result in send_generated_requests(app, owner, operation, known_values)
    ]

    assert [
        (case.operation.label, case.path_parameters, case.query, case.body)
        for case, status in results
        if status >= 500
    ] == []
    successful_labels = {case.operation.label for case, status in results if status < 300}
    assert len(successful_labels) > len(operations) / 2
