import base64
import hashlib
import hmac

from dev.config import get_private_key, get_public_key
from wafira.partners.snap_signatures import (
    sign_service_request,
    sign_token_request,
    verify_token_request,
)

TIMESTAMP = "2026-01-05T10:00:00+07:00"


def test_service_signature_covers_method_path_token_body_hash_and_timestamp():
    message = f"POST:/v1.0/x:token:{hashlib.sha256(b'{}').hexdigest()}:{TIMESTAMP}"
    expected = hmac.new(b"secret", message.encode(), hashlib.sha512).digest()

    signature = sign_service_request("secret", "/v1.0/x", "token", b"{}", TIMESTAMP)

    assert base64.b64decode(signature) == expected


def test_token_signature_verifies_only_for_its_client():
    signature = sign_token_request(get_private_key(), "client", TIMESTAMP)

    assert verify_token_request(get_public_key(), "client", TIMESTAMP, signature)
    assert not verify_token_request(get_public_key(), "other", TIMESTAMP, signature)
