from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.production import find_free_port


class Inbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipients = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if envelope.rcpt_tos[0].startswith("refused@"):
            return f"550 No mailbox {envelope.rcpt_tos[0]}"
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_last_body(self, subtype):
        return self.messages[-1].get_body([subtype]).get_content()


@contextmanager
def run_smtp_server(**options):
    inbox = Inbox()
    controller = Controller(inbox, "127.0.0.1", inbox.port, ready_timeout=30, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
