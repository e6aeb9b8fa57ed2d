"""The two signatures of SNAP, Bank Indonesia's open API standard."""

import base64
import hashlib
import hmac
from functools import cache

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import padding, rsa


@cache
def load_private_key(private_key_pem: str) -> rsa.RSAPrivateKey:
    key = serialization.load_pem_private_key(private_key_pem.encode(), password=None)
    assert isinstance(key, rsa.RSAPrivateKey)
    return key


def sign_token_request(private_key_pem: str, client_id: str, timestamp: str) -> str:
    message = f"{client_id}|{timestamp}".encode()
    signature = load_private_key(private_key_pem).sign(message, padding.PKCS1v15(), hashes.SHA256())
    return base64.b64encode(signature).decode()


def verify_token_request(
    public_key_pem: str, client_id: str, timestamp: str, signature: str
) -> bool:
    key = serialization.load_pem_public_key(public_key_pem.encode())
    assert isinstance(key, rsa.RSAPublicKey)
    message = f"{client_id}|{timestamp}".encode()
    try:
        key.verify(base64.b64decode(signature), message, padding.PKCS1v15(), hashes.SHA256())
    except (InvalidSignature, ValueError):
        return False
    return True


def sign_service_request(
    client_secret: str, path: str, access_token: str, minified_body: bytes, timestamp: str
) -> str:
    message = f"POST:{path}:{access_token}:{hashlib.sha256(minified_body).hexdigest()}:{timestamp}"
    return base64.b64encode(
        hmac.digest(client_secret.encode(), message.encode(), "sha512")
    ).decode()
