"""The biller aggregator's SNAP e-money calls."""

from wafira.database import JsonObject
from wafira.partners.billers import PartnerText
from wafira.partners.outcome import PartnerOutcome
from wafira.partners.snap import SnapModel, SnapMoney, SnapReply, get_snap_client, to_snap_money

TOP_UP_SERVICE_CODE = "38"


class WalletReply(SnapModel):
    customer_name: PartnerText
    min_amount: SnapMoney
    max_amount: SnapMoney


def create_wallet_fields(biller_code: str, national_number: str) -> JsonObject:
    return {
        "customerNumber": "62" + national_number.removeprefix("0"),
        "additionalInfo": {"billerCode": biller_code},
    }


def request_wallet_inquiry(biller_code: str, national_number: str, request_id: str) -> SnapReply:
    return get_snap_client("billers").call_service(
        "/emoney/account-inquiry",
        {**create_wallet_fields(biller_code, national_number), "partnerReferenceNo": request_id},
    )


def send_top_up(
    biller_code: str, national_number: str, reference: str, amount: int
) -> PartnerOutcome:
    reply = get_snap_client("billers").call_service(
        "/emoney/topup",
        {
            **create_wallet_fields(biller_code, national_number),
            "partnerReferenceNo": reference,
            "amount": to_snap_money(amount),
        },
    )
    return reply.to_payment_outcome()


def query_top_up(reference: str) -> PartnerOutcome:
    reply = get_snap_client("billers").call_service(
        "/emoney/topup-status",
        {"originalPartnerReferenceNo": reference, "serviceCode": TOP_UP_SERVICE_CODE},
    )
    return reply.to_query_outcome()
