"""The mail transport: Flask-Mail, unless `create_app` is given another."""

from typing import Protocol, cast

from flask import Flask, current_app
from flask_mail import Mail, Message


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


def init_mailer(app: Flask, mailer: Mailer | None) -> None:
    smtp_mailer = Mail(app)
    app.extensions["mailer"] = mailer or smtp_mailer


def get_mailer() -> Mailer:
    return cast(Mailer, current_app.extensions["mailer"])
