def get_hajj_account(customer):
    return customer.get("/hajj").json["account"]


def get_plan(customer):
    return customer.get("/hajj").json["plan"]


def save_plan(customer, amount=500_000, day=5, **fields):
    defaults = {"sourceAccountId": str(customer.account_id), "pin": customer.pin}
    return customer.put("/hajj/plan", monthlyAmount=amount, dayOfMonth=day, **(defaults | fields))


def list_runs(customer):
    runs = customer.get("/hajj/runs").json["items"]
    return [(run["dueDate"], run["status"], run["attemptCount"]) for run in runs]
