"""Local settings and secrets. None of them is used outside development and tests."""

import json
import os
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Any

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from pydantic import SecretStr

from wafira.config import Config
from wafira.database import to_sqlalchemy_url
from wafira.partners.snap_signatures import load_private_key

HOST = "127.0.0.1"
STATE_DIRECTORY = Path(__file__).parent / ".state"
SNAP_PARTNER_NAMES = ("qris", "interbank", "billers", "card_issuer")
SNAP_CLIENT_ID = "wafira-dev"
API_KEY = "dev-api-key"


@dataclass(frozen=True)
class Ports:
    api: int = int(os.environ.get("DEV_API_PORT", 8000))
    live: int = int(os.environ.get("DEV_LIVE_PORT", 8001))
    simulator: int = int(os.environ.get("DEV_SIMULATOR_PORT", 8002))
    smtp: int = int(os.environ.get("DEV_SMTP_PORT", 8025))


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///wafira_dev")


def get_client_secret(partner_name: str) -> str:
    return f"dev-{partner_name}-secret"


@cache
def get_private_key() -> str:
    """One key pair, generated on first use, serves the bank and every simulated partner."""
    key_path = STATE_DIRECTORY / "snap-key.pem"
    if not key_path.exists():
        STATE_DIRECTORY.mkdir(exist_ok=True)
        temporary_path = key_path.with_suffix(f".{os.getpid()}")
        temporary_path.write_bytes(
            rsa.generate_private_key(public_exponent=65537, key_size=2048).private_bytes(
                serialization.Encoding.PEM,
                serialization.PrivateFormat.PKCS8,
                serialization.NoEncryption(),
            )
        )
        temporary_path.replace(key_path)
    return key_path.read_text()


@cache
def get_public_key() -> str:
    public_key = load_private_key(get_private_key()).public_key()
    return public_key.public_bytes(
        serialization.Encoding.PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    ).decode()


def create_dev_config(database_url: str, ports: Ports, **overrides: Any) -> Config:
    simulator_url = f"http://{HOST}:{ports.simulator}"
    sqlalchemy_url = to_sqlalchemy_url(database_url)
    values: dict[str, Any] = {
        "database_url": database_url,
        "broker_url": f"sqla+{sqlalchemy_url.render_as_string(hide_password=False)}",
        "public_url": f"http://{HOST}:{ports.api}",
        "upload_directory": STATE_DIRECTORY / "uploads" / str(sqlalchemy_url.database),
        "trusted_proxy_count": 0,
        "log_level": "WARNING",
        "secret_key": "development-secret-key-of-32-characters",
        "peppers": ["development-pepper"],
        "bank_code": "999",
        "snap_private_key": get_private_key(),
        "snap_callers": {
            name: {"client_secret": get_client_secret(name), "public_key": get_public_key()}
            for name in SNAP_PARTNER_NAMES
        },
        **{
            name: {
                "base_url": f"{simulator_url}/{name}",
                "client_id": SNAP_CLIENT_ID,
                "client_secret": get_client_secret(name),
            }
            for name in SNAP_PARTNER_NAMES
        },
        "market_data": {"base_url": f"{simulator_url}/market_data", "api_key": API_KEY},
        "sms_gateway": {"base_url": f"{simulator_url}/sms_gateway", "api_key": API_KEY},
        "smtp": {
            "host": HOST,
            "port": ports.smtp,
            "use_tls": False,
            "sender": "dev@wafira.example",
        },
    }
    return Config(**(values | overrides))


def to_environment(config: Config) -> dict[str, str]:
    """Return the variables from which a production entry point reads the same settings."""

    def reveal_value(value: object) -> str:
        return value.get_secret_value() if isinstance(value, SecretStr) else str(value)

    return {
        name.upper(): json.dumps(value, default=reveal_value)
        if isinstance(value, dict | list)
        else reveal_value(value)
        for name, value in config.model_dump(exclude_none=True).items()
    }
