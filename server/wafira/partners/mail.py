import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from wafira.config import SmtpConfig
from wafira.context import get_config
from wafira.errors import PartnerUnavailableError
from wafira.text_input import collapse_whitespace


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = get_config()
        smtp = config.smtp
        host = smtplib.SMTP(smtp.host, smtp.port, timeout=config.partner_timeout_seconds)
        if smtp.use_tls:
            host.starttls(context=ssl.create_default_context())
        if smtp.username and smtp.password:
            host.login(smtp.username, smtp.password.get_secret_value())
        return host


def configure_mail(app: Flask, smtp: SmtpConfig) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = smtp.sender
    Mail(app)


def send_email(recipient: str, subject: str, text: str) -> None:
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(
                Message(collapse_whitespace(subject), recipients=[recipient], body=text)
            )
    except OSError as error:
        raise PartnerUnavailableError(f"SMTP failed with {type(error).__name__}") from None
