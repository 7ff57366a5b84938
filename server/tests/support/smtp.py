"""A real SMTP server on the test's event loop."""

import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP

from dev.ports import find_free_port


class Mailbox:
    """`messages` holds what was accepted. While `is_stalled`, DATA gets no reply."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.recipients = []
        self.is_stalled = False
        self.stalled_count = 0
        self.reply = "250 OK"
        self._server = None

    @property
    def settings(self):
        return {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "mail_from": "Earshot <earshot@example.org>",
            "operator_email": "operator@example.org",
        }

    async def start(self):
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", self.port
        )

    def stop(self):
        self._server.close()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_stalled:
            self.stalled_count += 1
            # aiosmtpd cancels the handler when the client disconnects.
            await asyncio.Event().wait()
        if self.reply.startswith("250"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
            self.recipients += envelope.rcpt_tos
        return self.reply
