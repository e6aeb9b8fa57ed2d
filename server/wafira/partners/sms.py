from wafira.context import get_config
from wafira.errors import PartnerUnavailableError
from wafira.partners.http import send_request


def send_sms(recipient: str, text: str) -> None:
    gateway = get_config().sms_gateway
    response = send_request(
        "sms_gateway",
        "POST",
        f"{gateway.base_url}/messages",
        json={"to": recipient, "text": text},
        headers={"Authorization": f"Bearer {gateway.api_key.get_secret_value()}"},
    )
    if not response.is_success:
        raise PartnerUnavailableError(f"sms_gateway answered {response.status_code}")
