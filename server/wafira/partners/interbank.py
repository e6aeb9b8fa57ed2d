"""The interbank switch's SNAP calls."""

from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from wafira.partners.outcome import PartnerOutcome
from wafira.partners.snap import SnapModel, SnapReply, get_snap_client, to_snap_money, to_snap_time

TRANSFER_SERVICE_CODE = "18"


class AccountInquiryReply(SnapModel):
    beneficiary_account_name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)
    ]


def request_account_inquiry(reference: str, bank_code: str, account_number: str) -> SnapReply:
    return get_snap_client("interbank").call_service(
        "/account-inquiry-external",
        {
            "partnerReferenceNo": reference,
            "beneficiaryBankCode": bank_code,
            "beneficiaryAccountNo": account_number,
        },
    )


def send_transfer(
    reference: str,
    *,
    source_account_number: str,
    bank_code: str,
    account_number: str,
    account_name: str,
    amount: int,
    note: str | None,
    sent_at: datetime,
) -> PartnerOutcome:
    reply = get_snap_client("interbank").call_service(
        "/transfer-interbank",
        {
            "partnerReferenceNo": reference,
            "amount": to_snap_money(amount),
            "beneficiaryBankCode": bank_code,
            "beneficiaryAccountNo": account_number,
            "beneficiaryAccountName": account_name,
            "sourceAccountNo": source_account_number,
            "transactionDate": to_snap_time(sent_at),
            "additionalInfo": {"remark": note or ""},
        },
    )
    return reply.to_payment_outcome()


def query_transfer(reference: str) -> PartnerOutcome:
    reply = get_snap_client("interbank").call_service(
        "/transfer/status",
        {"originalPartnerReferenceNo": reference, "serviceCode": TRANSFER_SERVICE_CODE},
    )
    return reply.to_query_outcome()
