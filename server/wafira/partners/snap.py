"""A SNAP client: access token, request signature and response codes."""

import json
import re
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated, Literal, TypeVar

import httpx
from flask import current_app
from pydantic import BaseModel, ConfigDict, StringConstraints, ValidationError
from pydantic.alias_generators import to_camel

from wafira.clock import WIB, get_current_time
from wafira.config import SnapPartnerConfig
from wafira.context import get_config
from wafira.database import JsonObject
from wafira.errors import PartnerUnavailableError
from wafira.partners.http import send_request
from wafira.partners.outcome import PartnerOutcome, PartnerStatus
from wafira.partners.snap_signatures import sign_service_request, sign_token_request

SnapPartnerName = Literal["qris", "interbank", "billers", "card_issuer"]

TOKEN_RENEWAL_MARGIN = timedelta(seconds=60)

QUERY_STATUSES = {
    "00": PartnerStatus.SUCCEEDED,
    "04": PartnerStatus.REFUNDED,
    "05": PartnerStatus.REFUSED,
    "06": PartnerStatus.REFUSED,
    "07": PartnerStatus.NOT_FOUND,
    "08": PartnerStatus.REFUSED,
}


class SnapModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True)


Model = TypeVar("Model", bound=SnapModel)


class SnapMoney(SnapModel):
    value: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,13}\.00$")]
    currency: Literal["IDR"]

    @property
    def rupiah(self) -> int:
        return int(self.value.removesuffix(".00"))


class TokenReply(SnapModel):
    access_token: str
    expires_in: int


class ReferenceReply(SnapModel):
    reference_no: str | None = None


class StatusReply(SnapModel):
    latest_transaction_status: str
    original_reference_no: str | None = None


def to_snap_money(rupiah: int) -> JsonObject:
    return {"value": f"{rupiah}.00", "currency": "IDR"}


def to_snap_time(instant: datetime) -> str:
    return instant.astimezone(WIB).isoformat(timespec="seconds")


@dataclass(frozen=True)
class SnapReply:
    """A `responseCode` is the HTTP status, a two-digit service and a two-digit case."""

    http_status: int
    case: str
    body: JsonObject

    def parse_as(self, model: type[Model]) -> Model:
        """Return a successful reply's fields; any other reply means the partner is unavailable."""
        if self.http_status != 200:
            raise PartnerUnavailableError(f"Partner answered {self.http_status} case {self.case}")
        try:
            return model.model_validate(self.body)
        except ValidationError:
            raise PartnerUnavailableError(f"Reply is not a valid {model.__name__}") from None

    def to_payment_outcome(self) -> PartnerOutcome:
        """Only 400, 403 and 404 are definite. Case 404xx18 is a repeated reference, so is not."""
        if self.http_status == 200:
            return PartnerOutcome(
                PartnerStatus.SUCCEEDED, self.parse_as(ReferenceReply).reference_no
            )
        if self.http_status in {400, 403, 404} and (self.http_status, self.case) != (404, "18"):
            return PartnerOutcome(PartnerStatus.REFUSED)
        return PartnerOutcome(PartnerStatus.UNKNOWN)

    def to_query_outcome(self) -> PartnerOutcome:
        if (self.http_status, self.case) == (404, "01"):
            return PartnerOutcome(PartnerStatus.NOT_FOUND)
        reply = self.parse_as(StatusReply)
        status = QUERY_STATUSES.get(reply.latest_transaction_status, PartnerStatus.UNKNOWN)
        return PartnerOutcome(status, reply.original_reference_no)


def parse_reply(partner_name: str, response: httpx.Response) -> SnapReply:
    try:
        body = response.json()
        response_code = str(body["responseCode"])
    except (ValueError, TypeError, KeyError):
        raise PartnerUnavailableError(f"{partner_name} sent no responseCode") from None
    if not re.fullmatch(r"[0-9]{7}", response_code) or b"\\u0000" in response.content:
        raise PartnerUnavailableError(f"{partner_name} sent a malformed reply")
    return SnapReply(int(response_code[:3]), response_code[5:], body)


class SnapClient:
    def __init__(self, name: SnapPartnerName, partner: SnapPartnerConfig) -> None:
        self.name = name
        self.partner = partner
        self.token: tuple[str, datetime] | None = None

    def call_service(self, path: str, body: JsonObject) -> SnapReply:
        """POST to `/v1.0<path>`. Commit first: no transaction may stay open across this call."""
        reply = self.send_signed_request(path, body)
        if (reply.http_status, reply.case) == (401, "01"):
            self.token = None
            return self.send_signed_request(path, body)
        return reply

    def get_access_token(self) -> str:
        now = get_current_time()
        token = self.token
        if token is None or now >= token[1]:
            reply = self.request_token(to_snap_time(now)).parse_as(TokenReply)
            renews_at = now + timedelta(seconds=reply.expires_in) - TOKEN_RENEWAL_MARGIN
            token = self.token = (reply.access_token, renews_at)
        return token[0]

    def request_token(self, timestamp: str) -> SnapReply:
        private_key = get_config().snap_private_key.get_secret_value()
        response = send_request(
            self.name,
            "POST",
            f"{self.partner.base_url}/v1.0/access-token/b2b",
            json={"grantType": "client_credentials"},
            headers={
                "X-CLIENT-KEY": self.partner.client_id,
                "X-TIMESTAMP": timestamp,
                "X-SIGNATURE": sign_token_request(private_key, self.partner.client_id, timestamp),
            },
        )
        return parse_reply(self.name, response)

    def send_signed_request(self, path: str, body: JsonObject) -> SnapReply:
        url = httpx.URL(f"{self.partner.base_url}/v1.0{path}")
        access_token = self.get_access_token()
        timestamp = to_snap_time(get_current_time())
        content = json.dumps(body, separators=(",", ":"), ensure_ascii=False).encode()
        client_secret = self.partner.client_secret.get_secret_value()
        headers = {
            "Content-Type": "application/json",
            "Authorization": f"Bearer {access_token}",
            "X-TIMESTAMP": timestamp,
            "X-SIGNATURE": sign_service_request(
                client_secret, url.path, access_token, content, timestamp
            ),
            "X-PARTNER-ID": self.partner.client_id,
            "X-EXTERNAL-ID": str(secrets.randbelow(10**30)),
            "CHANNEL-ID": self.partner.channel_id,
        }
        response = send_request(self.name, "POST", str(url), content=content, headers=headers)
        return parse_reply(self.name, response)


def get_snap_client(name: SnapPartnerName) -> SnapClient:
    clients: dict[str, SnapClient] = current_app.extensions.setdefault("snap_clients", {})
    return clients.setdefault(name, SnapClient(name, getattr(get_config(), name)))
