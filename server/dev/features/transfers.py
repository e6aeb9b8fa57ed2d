from datetime import timedelta

from flask import Blueprint

from dev.customers import SampleCustomer
from dev.feature import DevFeature, PanelAction, Sample
from dev.payments import pay_sample_quote, rewind_clock
from dev.routes import call_simulator
from dev.seed import read_logins
from wafira.accounts.routes import list_accounts
from wafira.auth.sessions import authenticate_customer
from wafira.database import JsonObject
from wafira.ledger.posting import record_transactions
from wafira.transfers.beneficiaries import save_beneficiary
from wafira.transfers.credits import INTERBANK_SETTLEMENT, Sender, create_credit
from wafira.transfers.recipients import get_account_holder
from wafira.transfers.schemas import BeneficiaryRequest, TransferQuoteRequest
from wafira.transfers.service import quote_transfer

MOTHER = BeneficiaryRequest(bank_code="002", account_number="034101000743505", nickname="Ibu")
LANDLORD = BeneficiaryRequest(bank_code="451", account_number="7033918256", nickname="Kontrakan")
EMPLOYER = Sender("PT Cahaya Nusantara", "008", "1240009912034")

PAST_TRANSFERS = [
    (timedelta(days=38, hours=3), MOTHER, 1_500_000, "Untuk belanja bulanan"),
    (timedelta(days=8, hours=1), MOTHER, 1_500_000, "Untuk belanja bulanan"),
    (
        timedelta(days=3, hours=5),
        BeneficiaryRequest(bank_code="014", account_number="5270318840"),
        250_000,
        "Arisan",
    ),
]

blueprint = Blueprint("dev_transfers", __name__)


@blueprint.post("/transfers/incoming")
def send_incoming_transfer() -> JsonObject:
    authenticate_customer()
    body = {"accountNumber": list_accounts().items[0].number, "amount": 500_000}
    reply: JsonObject = call_simulator("POST", "/interbank/credits", body)
    return reply


def list_samples() -> list[Sample]:
    account_numbers = {
        "Wafira account": read_logins()["customers"][1]["accountNumber"],
        "Any other bank": "5270318840",
        "Other bank, not found": "5270310404",
        "Other bank, inactive": "5270310403",
    }
    return [Sample("Transfer accounts", label, number) for label, number in account_numbers.items()]


def seed_history(customer: SampleCustomer) -> None:
    holder = get_account_holder(customer.account_number, None)
    for age in (timedelta(days=40, hours=4), timedelta(days=10, hours=4)):
        with rewind_clock(age):
            record_transactions(
                create_credit(holder, EMPLOYER, 12_500_000, "Gaji", INTERBANK_SETTLEMENT)
            )
    for beneficiary in (MOTHER, LANDLORD):
        save_beneficiary(customer.customer_id, beneficiary)
    for age, recipient, amount, note in PAST_TRANSFERS:
        with rewind_clock(age):
            request = TransferQuoteRequest(
                bank_code=recipient.bank_code,
                account_number=recipient.account_number,
                amount=amount,
                note=note,
            )
            pay_sample_quote(customer, quote_transfer(customer.customer_id, request))


DEV_FEATURE = DevFeature(
    seed_history=seed_history,
    blueprint=blueprint,
    list_samples=list_samples,
    actions=[PanelAction("Receive Rp500.000 from another bank", "/dev/transfers/incoming")],
)
