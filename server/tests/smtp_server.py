from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support import find_free_port


class SmtpServer:
    """An SMTP server on loopback that keeps its mail in `messages` and refuses `refused_recipients`."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.envelope_senders = []
        self.refused_recipients = set()
        self.controller = None

    def start(self, **options):
        self.controller = Controller(self, "127.0.0.1", self.port, ready_timeout=60, **options)
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  # aiosmtpd names its hooks.
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return f"550 No mailbox for {envelope.rcpt_tos[0]}"
        self.envelope_senders.append(envelope.mail_from)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
