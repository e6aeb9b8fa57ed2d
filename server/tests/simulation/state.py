"""The state of one seeded run, and the requests that its operations share."""

from collections import Counter, defaultdict
from contextlib import contextmanager
from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.simulator.core import PARTNER_NAMES, FailureMode
from dev.simulator.snap import PaymentBook

CUSTOMER_BALANCES = [400_000_000, 150_000_000, 60_000_000, 20_000_000, 1_000_000]
PAYMENT_FAULT_RATE = 0.4
REPEAT_RATE = 0.2
FAILURE_MODES = [mode for mode in FailureMode if mode is not FailureMode.NONE]


class RefusedError(Exception):
    """Ends an operation whose request the API refused, or which has no record to act on."""


class Simulation:
    def __init__(self, seed, app, clock, running_simulator, create_customer, run_jobs):
        self.random = Random(seed)
        self.app = app
        self.clock = clock
        self.simulator = running_simulator.simulator
        self.running_simulator = running_simulator
        self.run_jobs = run_jobs
        self.customers = [
            create_customer(balance=balance, account_age=timedelta(days=400))
            for balance in CUSTOMER_BALANCES
        ]
        # What earlier operations created, by a name that they choose.
        self.records = defaultdict(list)
        self.quoted_totals_by_payment_id = {}
        self.refusal_counts = Counter()

    def has_chance(self, probability):
        return self.random.random() < probability

    def choose_item(self, items):
        if not items:
            raise RefusedError
        return self.random.choice(items)

    def choose_amount(self, minimum, maximum):
        """Return an uneven amount; each order of magnitude is equally likely."""
        return round(minimum * (maximum / minimum) ** self.random.random())

    def read_response(self, response):
        """Return the body of a success. A 4xx ends the operation; a 5xx fails the run."""
        description = f"{response.request.method} {response.request.path}: {response.text}"
        if response.status_code < 300:
            return response.json
        assert response.status_code < 500, description
        assert response.status_code != 401, description
        self.refusal_counts[response.json["code"]] += 1
        raise RefusedError

    def get(self, customer, path, **query):
        return self.read_response(customer.get(path, **query))

    def post(self, customer, path, **body):
        return self.read_response(customer.post(path, **body))

    def put(self, customer, path, **body):
        return self.read_response(customer.put(path, **body))

    def choose_listed_item(self, customer, path, **query):
        return self.choose_item(self.get(customer, path, **query)["items"])

    def find_record(self, path, is_match, **query):
        """Return a random customer who has a matching item at `path`, and that item."""
        for customer in self.random.sample(self.customers, len(self.customers)):
            items = list(filter(is_match, self.get(customer, path, **query)["items"]))
            if items:
                return customer, self.random.choice(items)
        raise RefusedError

    def get_accepted_payments(self):
        return self.simulator.get_state(PaymentBook).payments

    def control_partner(self, path, **body):
        response = self.running_simulator.app.test_client().post(f"/control/{path}", json=body)
        assert response.status_code == 200, path
        return response.json

    @contextmanager
    def inject_faults(self, probability):
        """With the given probability, put each partner in a random failure mode."""
        previous_modes = dict(self.simulator.failure_modes)
        if self.has_chance(probability):
            for name in PARTNER_NAMES:
                self.simulator.set_failure_mode(name, self.random.choice(FAILURE_MODES))
        try:
            yield
        finally:
            self.simulator.failure_modes = previous_modes

    def pay(self, customer, path, **body):
        """Pay a new quote, sometimes under a partner fault and sometimes more than once."""
        quote, key = self.post(customer, path, **body), str(uuid4())
        self.clock.advance(seconds=self.random.choice([1] * 30 + [600]))
        with self.inject_faults(PAYMENT_FAULT_RATE):
            response = customer.pay_quote(quote, key=key)
        payment = self.read_response(response)
        self.quoted_totals_by_payment_id[payment["id"]] = quote["total"]
        if self.has_chance(REPEAT_RATE):
            assert customer.pay_quote(quote, key=key).json["id"] == payment["id"]
            assert customer.pay_quote(quote).json["code"] == "QUOTE_ALREADY_PAID"
        return payment
