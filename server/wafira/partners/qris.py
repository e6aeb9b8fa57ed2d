"""The QRIS acquirer's SNAP calls."""

from pydantic import Field

from wafira.clock import get_current_time
from wafira.partners.outcome import PartnerOutcome
from wafira.partners.snap import (
    SnapModel,
    SnapMoney,
    SnapReply,
    get_snap_client,
    to_snap_money,
    to_snap_time,
)

PAYMENT_SERVICE_CODE = "50"


class MerchantInfo(SnapModel):
    merchant_pan: str = Field(alias="merchantPAN")
    acquirer_name: str


class DecodeReply(SnapModel):
    merchant_name: str = Field(min_length=1, max_length=100)
    merchant_location: str = Field(max_length=100)
    merchant_infos: list[MerchantInfo] = Field(min_length=1)
    transaction_amount: SnapMoney | None = None
    fee_amount: SnapMoney | None = None


def request_decode(payload: str, reference: str) -> SnapReply:
    return get_snap_client("qris").call_service(
        "/qr/qr-mpm-decode",
        {
            "partnerReferenceNo": reference,
            "qrContent": payload,
            "scanTime": to_snap_time(get_current_time()),
        },
    )


def send_payment(
    reference: str, payload: str, merchant_pan: str, amount: int, fee: int
) -> PartnerOutcome:
    reply = get_snap_client("qris").call_service(
        "/qr/qr-mpm-payment",
        {
            "partnerReferenceNo": reference,
            "merchantId": merchant_pan,
            "amount": to_snap_money(amount),
            "feeAmount": to_snap_money(fee),
            "additionalInfo": {"qrContent": payload},
        },
    )
    return reply.to_payment_outcome()


def query_payment(reference: str) -> PartnerOutcome:
    reply = get_snap_client("qris").call_service(
        "/qr/qr-mpm-query",
        {"originalPartnerReferenceNo": reference, "serviceCode": PAYMENT_SERVICE_CODE},
    )
    return reply.to_query_outcome()
