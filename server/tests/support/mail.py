import asyncio
import re

from plantroom.mail.delivery import send_queued_mail
from plantroom.worker.runner import run_task


class Mailbox:
    """A mailer that keeps what it is given, or fails while `is_available` is false."""

    def __init__(self, settings):
        self.settings = settings
        self.is_available = True
        self.mails = []

    async def send_mail(self, mail):
        if not self.is_available:
            raise ConnectionRefusedError
        self.mails.append(mail)

    def run_task(self, task):
        asyncio.run(run_task(task, settings=self.settings, mailer=self))

    def receive_mails(self, email):
        """Send the mail that is due, and return all that `email` has received."""
        self.run_task(send_queued_mail)
        return [mail for mail in self.mails if mail.recipient == email]

    def receive_code(self, email):
        return re.search(r"^ +(\w{4}-\w{4})$", self.receive_mails(email)[-1].text, re.M)[1]
