import re
from datetime import UTC, datetime, timedelta

from cumulo.integrations.ai import GenerationError
from cumulo.integrations.mail import MailDeliveryError

# A Wednesday.
START_TIME = datetime(2027, 1, 6, 12, tzinfo=UTC)
NEXT_MONDAY = datetime(2027, 1, 11, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.time = START_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


class RecordingMailSender:
    def __init__(self):
        self.mails = []
        self.is_failing = False

    async def send_mail(self, mail):
        if self.is_failing:
            raise MailDeliveryError("SMTPConnectError")
        self.mails.append(mail)

    def get_last_code(self):
        return extract_code(self.mails[-1].text)

    def get_wrong_code(self):
        return f"{(int(self.get_last_code()) + 1) % 1_000_000:06}"

    def get_last_link_token(self):
        return extract_link_token(self.mails[-1].text)


def extract_code(mail_text):
    return re.search(r"^(\d{6})\s*$", mail_text, re.MULTILINE)[1]


def extract_link_token(mail_text):
    return re.search(r"/auth/link\?token=(\S+)", mail_text)[1]


class RecordingExplanationClient:
    def __init__(self):
        self.prompts = []
        self.is_failing = False
        self.on_call = None

    async def generate_text(self, prompt):
        self.prompts.append(prompt)
        text = f"Explanation {len(self.prompts)}"
        if self.on_call:
            await self.on_call()
        if self.is_failing:
            raise GenerationError("TimeoutError")
        return text
