import secrets
from datetime import timedelta

import sqlalchemy as sa
from flask import Blueprint, Response

from dev.customers import SampleCustomer
from dev.feature import DevFeature, PanelAction, Sample
from dev.payments import pay_sample_quote, rewind_clock
from dev.qr_images import draw_qr_codes
from dev.qris_codes import create_qris_payload, encode_fields
from dev.routes import call_simulator
from wafira.auth.sessions import authenticate_customer, get_customer_id
from wafira.database import JsonObject, db
from wafira.errors import NotFoundError
from wafira.ledger.models import Transaction
from wafira.qr.schemas import QrQuoteRequest
from wafira.qr.service import quote_qr_payment

PAST_PURCHASES = [
    (timedelta(days=9, hours=2), "Toko Buku Lentera", "Jakarta Selatan", 187_500),
    (timedelta(days=5, hours=6), "Apotek Sehat Sentosa", "Jakarta Selatan", 64_000),
    (timedelta(days=2, hours=3), "Swalayan Sejahtera", "Depok", 312_400),
    (timedelta(hours=20), "Kedai Ranum", "Sukabumi", 25_000),
]

blueprint = Blueprint("dev_qr", __name__)


@blueprint.post("/qr/refunds")
def refund_last_payment() -> JsonObject:
    authenticate_customer()
    payment = db.session.scalars(
        sa.select(Transaction)
        .where(
            Transaction.customer_id == get_customer_id(),
            Transaction.details["kind"].astext == "qr_payment",
        )
        .order_by(Transaction.created_at.desc())
    ).first()
    if payment is None:
        raise NotFoundError("Customer has no QR payment to refund")
    reply: JsonObject = call_simulator(
        "POST", "/qris/refunds", {"reference": payment.reference, "amount": payment.amount}
    )
    return reply


@blueprint.get("/qr/images/<int:code_count>")
def get_sample_image(code_count: int) -> Response:
    payloads = [
        create_qris_payload(amount=25_000, bill_number=secrets.token_hex(4))
        for _ in range(code_count)
    ]
    return Response(draw_qr_codes(*payloads), mimetype="image/png")


def list_samples() -> list[Sample]:
    payloads = {
        "Fixed amount": create_qris_payload(amount=25_000, bill_number=secrets.token_hex(4)),
        "Amount to enter": create_qris_payload("Warung Bu Tini", "Bandung"),
        "Tip prompt": create_qris_payload("Pangkas Rapi", "Depok", extra_fields={"55": "01"}),
        "Fixed fee": create_qris_payload(
            "Parkir Pasar Baru",
            "Jakarta Pusat",
            amount=5_000,
            extra_fields={"55": "02", "56": "500"},
        ),
        "Percentage fee": create_qris_payload(
            "Resto Saung Asri", "Bogor", extra_fields={"55": "03", "57": "5"}
        ),
        "Long names": create_qris_payload(
            "PT RUMAH MAKAN PADANG SEDERHANA MINANG SAIYO "
            "CABANG BANDARA SOEKARNO HATTA TERMINAL 3 KEBERANGKATAN",
            "KABUPATEN PENUKAL ABAB LEMATANG ILIR",
            amount=10_000_000,
        ),
        "Over the limit": create_qris_payload(amount=12_000_000),
        "Expired": create_qris_payload(amount=40_000, bill_number="EXPIRED"),
        "Already paid": create_qris_payload(amount=40_000, bill_number="PAID"),
        "Damaged": create_qris_payload()[:-6],
        "Foreign": create_qris_payload(extra_fields={"53": "764", "58": "TH"}),
        "Personal transfer": create_qris_payload(
            extra_fields={"62": encode_fields({"08": "DMCT"})}
        ),
        "Not a payment code": "https://example.com/menu",
    }
    return [Sample("QR codes", label, payload) for label, payload in payloads.items()]


def seed_history(customer: SampleCustomer) -> None:
    for age, name, city, amount in PAST_PURCHASES:
        with rewind_clock(age):
            request = QrQuoteRequest(payload=create_qris_payload(name, city), amount=amount)
            pay_sample_quote(customer, quote_qr_payment(customer.customer_id, request))


DEV_FEATURE = DevFeature(
    seed_history=seed_history,
    blueprint=blueprint,
    list_samples=list_samples,
    actions=[PanelAction("Refund the last QR payment", "/dev/qr/refunds")],
)
