"""The SMS gateway and the mail server, which collect what the bank sends."""

from dataclasses import asdict, dataclass, field
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, request
from flask.typing import ResponseReturnValue

from dev.config import API_KEY
from dev.simulator.core import Simulator, get_simulator, simulate_outage

blueprint = Blueprint("messaging", __name__)
BLUEPRINTS = [blueprint]


@dataclass(frozen=True)
class SentMessage:
    channel: str
    recipient: str
    text: str


@dataclass
class Outbox:
    messages: list[SentMessage] = field(default_factory=list)


@dataclass
class MailHandler:
    simulator: Simulator

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text = message.get_content().strip()
        self.simulator.get_state(Outbox).messages.append(
            SentMessage("email", envelope.rcpt_tos[0], text)
        )
        return "250 OK"


@blueprint.post("/sms_gateway/messages")
def receive_sms() -> ResponseReturnValue:
    if outage_reply := simulate_outage("sms_gateway"):
        return outage_reply
    if request.headers.get("Authorization") != f"Bearer {API_KEY}":
        return {}, 401
    body = request.get_json()
    get_simulator().get_state(Outbox).messages.append(SentMessage("sms", body["to"], body["text"]))
    return {}, 202


@blueprint.get("/control/messages")
def list_messages() -> ResponseReturnValue:
    return [asdict(message) for message in get_simulator().get_state(Outbox).messages]
