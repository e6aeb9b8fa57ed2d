def test_response_over_tls_requires_tls_from_then_on(client):
    response = client.get("/console/sign-in", base_url="https://localhost")

    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")
