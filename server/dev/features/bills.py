from datetime import timedelta
from uuid import UUID

import sqlalchemy as sa

from dev import bill_samples as samples
from dev.customers import SampleCustomer
from dev.feature import DevFeature, PanelAction, Sample
from dev.payments import pay_sample_quote, rewind_clock
from wafira.bills.catalog import store_billers
from wafira.bills.models import Biller
from wafira.bills.saved_numbers import save_number
from wafira.bills.schemas import (
    BillInquiryRequest,
    BillQuoteRequest,
    BillSelection,
    SaveBillNumberRequest,
)
from wafira.bills.service import quote_bill_payment, run_inquiry
from wafira.database import db

# Age, biller code, customer number, item id and amount.
PAST_PAYMENTS = [
    (timedelta(days=34, hours=3), samples.TOKEN_CODE, samples.METER_NUMBER, "200000", 200_000),
    (timedelta(days=21, hours=5), samples.SCHOOL_CODE, samples.STUDENT_NUMBER, "GEDUNG", 1_000_000),
    (timedelta(days=6, hours=1), samples.GOPAY_CODE, samples.WALLET_NUMBER, "top_up", 150_000),
    (timedelta(days=3, hours=7), samples.TOKEN_CODE, samples.METER_NUMBER, "100000", 100_000),
]

SAVED_NUMBERS = [
    (samples.SCHOOL_CODE, samples.STUDENT_NUMBER, "Nadia"),
    (samples.TOKEN_CODE, samples.METER_NUMBER, "Rumah"),
    (samples.GOPAY_CODE, samples.WALLET_NUMBER, "GoPay Ahmad"),
]

# Whole virtual-account numbers, for the institution search.
SCHOOL_SAMPLES = {
    "Three bills, oldest first": samples.SCHOOL_CODE + samples.STUDENT_NUMBER,
    "Part-payment with components": samples.UNIVERSITY_CODE + samples.UNIVERSITY_STUDENT_NUMBER,
    "Minimum, maximum and open amounts": samples.BOARDING_SCHOOL_CODE + "00731",
    "24 open bills": samples.BOARDING_SCHOOL_CODE + "00732",
    "Long names and amounts": samples.LONG_NAME_SCHOOL_CODE + samples.UNIVERSITY_STUDENT_NUMBER,
    "Student not found": samples.SCHOOL_CODE + "0029999",
    "Nothing due": samples.SCHOOL_CODE + "0024200",
    "Bills already paid": samples.SCHOOL_CODE + "0024300",
    "Payment period closed": samples.SCHOOL_CODE + "0024400",
    "Components disagree with the total": samples.SCHOOL_CODE + "0024500",
    "Institution unavailable": samples.UNAVAILABLE_SCHOOL_CODE + "0010001",
}

OTHER_SAMPLES = {
    "Electricity meter": samples.METER_NUMBER,
    "Meter whose token is late": samples.LATE_TOKEN_METER_NUMBER,
    "E-wallet, airtime or data": samples.WALLET_NUMBER,
    "Full e-wallet": samples.FULL_WALLET_NUMBER,
    "Electricity bill, water or internet": "532100448127",
    "BPJS card": "0001428837105",
    "Unknown to every biller": "081200009999",
}


def seed_catalog() -> None:
    store_billers(
        [samples.create_biller(code, *fields) for code, fields in samples.SAMPLE_BILLERS.items()]
    )


def get_biller_id(code: str) -> UUID:
    return db.session.scalars(sa.select(Biller.id).filter_by(code=code)).one()


def seed_history(customer: SampleCustomer) -> None:
    for code, number, nickname in SAVED_NUMBERS:
        save_number(
            customer.customer_id,
            SaveBillNumberRequest(
                biller_id=get_biller_id(code), customer_number=number, nickname=nickname
            ),
        )
    for age, code, number, item_id, amount in PAST_PAYMENTS:
        with rewind_clock(age):
            inquiry = run_inquiry(
                customer.customer_id,
                BillInquiryRequest(biller_id=get_biller_id(code), customer_number=number),
            )
            request = BillQuoteRequest(
                inquiry_id=inquiry.id, items=[BillSelection(id=item_id, amount=amount)]
            )
            pay_sample_quote(customer, quote_bill_payment(customer.customer_id, request))


def list_samples() -> list[Sample]:
    groups = {"School virtual accounts": SCHOOL_SAMPLES, "Other bill numbers": OTHER_SAMPLES}
    return [
        Sample(group, label, value)
        for group, values in groups.items()
        for label, value in values.items()
    ]


DEV_FEATURE = DevFeature(
    seed_catalog=seed_catalog,
    seed_history=seed_history,
    list_samples=list_samples,
    actions=[
        PanelAction("Pay Nadia's oldest bill elsewhere", "/dev/simulator/billers/pay-elsewhere"),
        PanelAction("Raise Nadia's oldest bill", "/dev/simulator/billers/raise-bill"),
    ],
)
