from html.parser import HTMLParser

from tests.fixtures.factories import create_id
from tests.fixtures.host import read_json


class ParsedPage(HTMLParser):
    """A page as a browser reads it, so that escaped markup counts as text."""

    def __init__(self, html):
        super().__init__()
        self.elements = []
        self.text_parts = []
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self.elements.append((tag, dict(attrs)))

    def handle_data(self, data):
        self.text_parts.append(data)

    @property
    def text(self):
        return " ".join("".join(self.text_parts).split())

    def find_attributes(self, tag):
        return [attributes for name, attributes in self.elements if name == tag]

    def get_preview_tags(self):
        tags = self.find_attributes("meta")
        return {tag["property"]: tag["content"] for tag in tags if "property" in tag}


def open_page(client, token, prefix="/g"):
    response = client.get(f"{prefix}/{token}")
    assert response.status_code == 200
    return ParsedPage(response.text)


def try_reply(client, token, status="yes", **fields):
    return client.put(f"/g/{token}/reply", json={"status": status} | fields)


def send_reply(client, token, status="yes", **fields):
    read_json(try_reply(client, token, status, **fields))


def try_claim(client, token, *dishes, quantity=1):
    claims = [{"dishId": dish["id"], "quantity": quantity} for dish in dishes]
    return client.post(f"/g/{token}/claims", json={"claims": claims})


def reply_and_claim(client, token, dish, **reply_fields):
    send_reply(client, token, **reply_fields)
    read_json(try_claim(client, token, dish))


def try_join(client, event, **fields):
    body = {"idempotencyKey": create_id(), "name": "Rosa"} | fields
    return client.post(f"/g/{event.group_token}/join", json=body)


def try_match(client, event, phone, idempotency_key=None):
    body = {"idempotencyKey": idempotency_key or create_id(), "phone": phone}
    return client.post(f"/t/{event.group_text_token}/match", json=body)
