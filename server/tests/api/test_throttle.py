from wafira.api import throttle


def test_requests_past_the_ceiling_are_refused_for_that_client_only(create_customer, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_REQUEST_COUNT", 2)
    busy_customer, other_customer = create_customer(), create_customer()

    statuses = {busy_customer.get("/accounts").status_code for _ in range(6)}

    assert statuses == {200, 429}
    assert other_customer.get("/accounts").status_code == 200


def test_unsigned_tokens_count_against_the_client_address(client, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_REQUEST_COUNT", 2)

    statuses = {
        client.get(
            "/security-cap",
            headers={"Authorization": f"Bearer {index}"},
            environ_base={"REMOTE_ADDR": "192.0.2.1"},
        ).status_code
        for index in range(6)
    }

    assert statuses == {200, 429}


def test_addresses_of_one_ipv6_network_share_a_count(client, monkeypatch):
    monkeypatch.setattr(throttle, "MAX_REQUEST_COUNT", 2)

    def get_status(address):
        return client.get("/security-cap", environ_base={"REMOTE_ADDR": address}).status_code

    assert {get_status(f"2001:db8::{index}") for index in range(6)} == {200, 429}
    assert get_status("2001:db8:0:1::1") == 200
