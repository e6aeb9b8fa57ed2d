"""Settings, read from the environment. Nested fields use two underscores: `QRIS__BASE_URL`."""

from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class SnapPartnerConfig(BaseModel):
    base_url: str
    client_id: str
    client_secret: SecretStr
    channel_id: str = "95221"


class ApiKeyPartnerConfig(BaseModel):
    base_url: str
    api_key: SecretStr


class SnapCallerConfig(BaseModel):
    """Credentials of a partner that calls this server's SNAP routes."""

    client_secret: SecretStr
    public_key: str


class SmtpConfig(BaseModel):
    host: str
    port: int = 587
    use_tls: bool = True
    username: str | None = None
    password: SecretStr | None = None
    sender: str


class Config(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__")

    database_url: str
    broker_url: str
    public_url: str
    upload_directory: Path
    trusted_proxy_count: int = Field(default=1, ge=0)
    log_level: str = "INFO"
    # Zero turns a timeout off.
    statement_timeout_seconds: int = Field(default=30, ge=0)
    lock_timeout_seconds: int = Field(default=10, ge=0)
    # Without it, `/metrics` refuses every request.
    metrics_token: SecretStr | None = None

    secret_key: SecretStr = Field(min_length=32)
    # The last pepper hashes new secrets. Earlier ones stay listed while stored hashes use them.
    peppers: list[Annotated[SecretStr, Field(min_length=16)]] = Field(min_length=1)
    hash_memory_kibibytes: int = 19 * 1024
    hash_iteration_count: int = 2

    bank_name: str = "Wafira"
    bank_code: str
    # The release app's 11-character SMS Retriever hash; without it Android does not fill in codes.
    android_app_hash: str | None = None

    partner_timeout_seconds: float = 10
    snap_private_key: SecretStr
    snap_callers: dict[str, SnapCallerConfig]
    qris: SnapPartnerConfig
    interbank: SnapPartnerConfig
    billers: SnapPartnerConfig
    card_issuer: SnapPartnerConfig
    market_data: ApiKeyPartnerConfig
    sms_gateway: ApiKeyPartnerConfig
    smtp: SmtpConfig


def load_config() -> Config:
    """Read the environment, or exit naming each missing or invalid variable but never its value."""
    try:
        return Config()
    except ValidationError as error:
        problems = (
            f"{'__'.join(map(str, problem['loc'])).upper()} ({problem['msg']})"
            for problem in error.errors()
        )
        raise SystemExit(f"Invalid settings: {', '.join(problems)}") from None
