"""Hashes of short secrets (PINs, OTPs, passwords): argon2id over a peppered HMAC.

A six-digit secret falls to brute force whatever the hash, so the pepper, which is not in the
database, is what protects a stolen table. A stored hash is `<pepper index>:<argon2 hash>`.
"""

import hashlib
import hmac
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from passlib.context import CryptContext

from wafira.context import get_config

# Each thread that hashes keeps the hash's memory, so a process hashes on one thread only.
HASHING_THREAD = ThreadPoolExecutor(max_workers=1)


@cache
def create_crypt_context(memory_kibibytes: int, iteration_count: int) -> CryptContext:
    context = CryptContext(
        schemes=["argon2"],
        argon2__type="ID",
        argon2__memory_cost=memory_kibibytes,
        argon2__rounds=iteration_count,
        argon2__parallelism=1,
    )
    context.handler().get_backend()
    return context


def get_crypt_context() -> CryptContext:
    config = get_config()
    return create_crypt_context(config.hash_memory_kibibytes, config.hash_iteration_count)


def apply_pepper(pepper_index: int, owner_id: object, secret: str) -> str:
    pepper = get_config().peppers[pepper_index].get_secret_value()
    return hmac.new(pepper.encode(), f"{owner_id}:{secret}".encode(), "sha256").hexdigest()


def hash_secret(owner_id: object, secret: str) -> str:
    """Hash `secret` so that it verifies only for the row `owner_id`."""
    pepper_index = len(get_config().peppers) - 1
    peppered_secret = apply_pepper(pepper_index, owner_id, secret)
    argon2_hash = HASHING_THREAD.submit(get_crypt_context().hash, peppered_secret).result()
    return f"{pepper_index}:{argon2_hash}"


def verify_secret(owner_id: object, secret: str, stored_hash: str) -> bool:
    pepper_index, _, argon2_hash = stored_hash.partition(":")
    peppered_secret = apply_pepper(int(pepper_index), owner_id, secret)
    return HASHING_THREAD.submit(get_crypt_context().verify, peppered_secret, argon2_hash).result()


def hash_token(token: str) -> str:
    """Digest a value for look-up. Only a high-entropy `token` stays secret this way."""
    return hashlib.sha256(token.encode()).hexdigest()
