"""Uses the back office as a browser without JavaScript does."""

import html
import re
from html.parser import HTMLParser

import yaml

from tests.support.authenticator import PUBLIC_URL

EDITOR_EMAIL = "editor@example.com"


class FormParser(HTMLParser):
    """Collects the values that the controls of a page would submit."""

    def __init__(self):
        super().__init__()
        self.fields = {}
        self.control_name = None
        self.is_in_textarea = False

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        self.is_in_textarea = tag == "textarea"
        if tag in ("textarea", "select"):
            self.control_name = attributes["name"]
            self.fields[self.control_name] = ""
        elif tag == "option" and "selected" in attributes:
            self.fields[self.control_name] = attributes["value"]
        elif tag == "input" and attributes.get("type") == "checkbox":
            if "checked" in attributes:
                self.fields.setdefault(attributes["name"], []).append(attributes["value"])
        elif tag == "input" and (attributes.get("type") != "radio" or "checked" in attributes):
            self.fields[attributes["name"]] = attributes.get("value", "")

    def handle_endtag(self, tag):
        self.is_in_textarea = False

    def handle_data(self, data):
        if self.is_in_textarea:
            self.fields[self.control_name] = data.removeprefix("\r\n").replace("\n", "\r\n")


def extract_fields(page):
    parser = FormParser()
    parser.feed(page.text)
    return parser.fields


def extract_field_errors(page):
    matches = re.findall(r'class="field-error" id="([\w-]+)-note">(.+?)<', page.text)
    return {name: html.unescape(message) for name, message in matches}


def extract_text(page):
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", page.text)).split())


def extract_question_ids(page):
    return re.findall(r'href="/admin/questions/((?:clf|saa)-.+?)"', page.text)


class Browser:
    def __init__(self, client, origin=PUBLIC_URL):
        self.client = client
        self.origin = origin

    def get(self, path, **params):
        return self.client.get(f"{self.origin}/admin{path}", params=params or None)

    def post(self, path, data=None, headers=None, **options):
        headers = {"Origin": self.origin} if headers is None else headers
        return self.client.post(f"{self.origin}/admin{path}", data=data, headers=headers, **options)

    def sign_in(self, mail_sender, email=EDITOR_EMAIL, **fields):
        page = self.post("/sign-in", {"email": email, **fields})
        return self.submit_code(page, mail_sender.get_last_code())

    def submit_code(self, page, code):
        return self.post("/sign-in/verify", extract_fields(page) | {"code": code})

    def open_question(self, question_id):
        return self.get(f"/questions/{question_id}")

    def submit_form(self, page, changes=None):
        return self.post(
            page.url.path.removeprefix("/admin"), extract_fields(page) | (changes or {})
        )

    def save_question(self, question_id, changes=None):
        return self.submit_form(self.open_question(question_id), changes)

    def upload_files(self, *contents):
        files = [("files", (f"bank-{index}.yaml", data)) for index, data in enumerate(contents)]
        return self.post("/files", files=files)

    def upload_entries(self, *entries):
        return self.upload_files(yaml.safe_dump(list(entries)))
