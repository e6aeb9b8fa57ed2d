from flask import Flask
from flask_mail import Mail, Message

from wafira.config import SmtpConfig
from wafira.errors import PartnerUnavailableError

mail = Mail()


def configure_mail(app: Flask, smtp: SmtpConfig) -> None:
    app.config.update(
        MAIL_SERVER=smtp.host,
        MAIL_PORT=smtp.port,
        MAIL_USE_TLS=smtp.use_tls,
        MAIL_USERNAME=smtp.username,
        MAIL_PASSWORD=smtp.password.get_secret_value() if smtp.password else None,
        MAIL_DEFAULT_SENDER=smtp.sender,
    )
    mail.init_app(app)


def send_email(recipient: str, subject: str, text: str) -> None:
    try:
        mail.send(Message(" ".join(subject.split()), recipients=[recipient], body=text))
    except OSError as error:
        raise PartnerUnavailableError(f"SMTP failed with {type(error).__name__}") from None
