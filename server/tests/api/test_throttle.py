from wafira.api import throttle


def test_requests_past_the_ceiling_are_refused_for_that_client_only(create_customer, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_REQUEST_COUNT", 2)
    busy_customer, other_customer = create_customer(), create_customer()

    statuses = {busy_customer.get("/accounts").status_code for _ in range(6)}

    assert statuses == {200, 429}
    assert other_customer.get("/accounts").status_code == 200
