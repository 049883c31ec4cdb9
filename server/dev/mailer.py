import logging
from pathlib import Path

from flask_mail import Message

logger = logging.getLogger(__name__)


class LogMailer:
    """Appends the text part of each message to `log_path` instead of sending it."""

    def __init__(self, log_path: Path) -> None:
        self.log_path = log_path

    def send(self, message: Message) -> None:
        self.log_path.parent.mkdir(parents=True, exist_ok=True)
        with self.log_path.open("a", encoding="utf-8") as log_file:
            log_file.write(
                f"To: {message.recipients[0]}\nSubject: {message.subject}\n\n{message.body}\n-----\n"
            )
        logger.info("Wrote a mail to %s", self.log_path)
