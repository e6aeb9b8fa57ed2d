"""Normalising text as people type or paste it."""

from email_validator import EmailNotValidError, validate_email


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def parse_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise ValueError("must be an e-mail address") from None
