from uuid import uuid4


class CustomerClient:
    """Calls the API as one signed-in customer. Fields of `SampleCustomer` are its attributes."""

    def __init__(self, app, sample, access_token):
        self.app = app
        self.sample = sample
        self.access_token = access_token

    def __getattr__(self, name):
        return getattr(self.sample, name)

    def send_request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def get(self, path, **query):
        return self.send_request("GET", path, query_string=query)

    def post(self, path, **body):
        return self.send_request("POST", path, json=body)

    def put(self, path, **body):
        return self.send_request("PUT", path, json=body)

    def delete(self, path):
        return self.send_request("DELETE", path)

    def create_quote(self, path, **body):
        response = self.post(path, **body)
        assert response.status_code == 200, response.json
        return response.json

    def pay_quote(self, quote, *, pin=None, key=None, account_id=None):
        return self.send_request(
            "POST",
            "/payments",
            headers={"Idempotency-Key": key or str(uuid4())},
            json={
                "quoteId": quote["id"],
                "accountId": str(account_id or self.account_id),
                "pin": pin or self.pin,
            },
        )

    def pay_order(self, path, **body):
        """Quote an order and pay it, which must succeed."""
        response = self.pay_quote(self.create_quote(path, **body))
        assert response.status_code == 200, response.json
        return response.json

    def get_balance(self):
        accounts = self.get("/accounts").json["items"]
        return next(item["balance"] for item in accounts if item["id"] == str(self.account_id))

    def get_payment(self, payment):
        return self.get(f"/payments/{payment['id']}").json

    def list_payments(self):
        """List transactions, newest first, without the opening balance."""
        items = self.get("/transactions", limit=100).json["items"]
        return [item for item in items if item["details"]["kind"] != "opening_balance"]
