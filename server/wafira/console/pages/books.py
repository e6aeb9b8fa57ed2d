import sqlalchemy as sa
from flask import render_template

from wafira.console.models import StaffRole
from wafira.console.page import ConsolePage, MenuGroup
from wafira.console.queries import fetch_requested_page
from wafira.ledger.bank_balances import calculate_balances
from wafira.operations.models import Reconciliation

PAGE = ConsolePage("books", StaffRole.ADMINISTRATOR)
PAGE.add_menu_entry(MenuGroup.ADMINISTRATION, "Trial balance", "show_trial_balance")
PAGE.add_menu_entry(MenuGroup.ADMINISTRATION, "Reconciliation", "list_reconciliations")


@PAGE.get("/trial-balance")
def show_trial_balance() -> str:
    balances = calculate_balances()
    return render_template(
        "console/books/trial_balance.html",
        balances=list(balances.items()),
        debit_total=-sum(balance for balance in balances.values() if balance < 0),
        credit_total=sum(balance for balance in balances.values() if balance > 0),
    )


@PAGE.get("/reconciliations")
def list_reconciliations() -> str:
    page = fetch_requested_page(sa.select(Reconciliation))
    return render_template("console/books/reconciliations.html", page=page)
