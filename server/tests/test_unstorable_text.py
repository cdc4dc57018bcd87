"""Puts text that PostgreSQL cannot store in each string of each valid request in turn."""

import json

import pytest

from tests.fixtures.factories import build_dish, build_guest, create_id
from tests.fixtures.workload import run_account_workload, run_event_workload, run_list_workload

PHONE = "+12025550142"


def generate_variants(value, suffix):
    """Yield copies of `value` with `suffix` on one string. Only a list's first two items vary."""
    if isinstance(value, str):
        yield value + suffix
    elif isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: variant} for variant in generate_variants(item, suffix))
    elif isinstance(value, list):
        for index, item in enumerate(value[:2]):
            for variant in generate_variants(item, suffix):
                yield [*value[:index], variant, *value[index + 1 :]]


@pytest.fixture(params=["\x00", "\ud83c"], ids=["nul", "lone_surrogate"])
def send(request, host):
    def send_variants_then_original(name, method, path, body=None):
        for variant in generate_variants(body, request.param):
            content = json.dumps(variant)
            headers = {"Content-Type": "application/json"}
            response = host.request(method, path, content=content, headers=headers)
            assert response.status_code == 422, f"{name}: {content}"
        return host.send(method, path, body)

    return send_variants_then_original


def test_event_calls_refuse_it(send, database):
    run_event_workload(send, database.execute, guest_count=20)


def test_list_calls_refuse_it(send):
    run_list_workload(send, entry_count=2)


def test_account_calls_refuse_it(send, inbox):
    run_account_workload(send, inbox)


def test_guest_calls_refuse_it(send, host):
    dish = build_dish()
    event = host.create_invited_event([build_guest(phone=PHONE)], dishes=[dish])
    host.record_sent(event.id, event.guest_ids, groupText=True)
    path = f"/g/{event.tokens[0]}"
    match = {"idempotencyKey": create_id(), "phone": PHONE}
    join = match | {"name": "Rosa", "email": "rosa@example.com"}
    reply = {"status": "yes", "partySize": 2, "companionNames": ["Joel"], "noteToHost": "Hi"}

    send("reply", "PUT", f"{path}/reply", reply)
    send("claim", "POST", f"{path}/claims", {"claims": [{"dishId": dish["id"], "quantity": 1}]})
    send("join", "POST", f"/g/{event.group_token}/join", join)
    send("match", "POST", f"/t/{event.group_text_token}/match", match)


@pytest.mark.parametrize("text", ["%00", "%ED%A0%BC"], ids=["nul", "lone_surrogate"])
@pytest.mark.parametrize(
    ("method", "path", "expected_status_code"),
    [
        ("GET", "/g/{}", 410),
        ("GET", "/t/{}", 410),
        ("GET", "/g/{}/ics", 410),
        ("POST", "/g/{}/opened", 410),
        ("POST", "/verify-email/{}", 410),
        ("POST", "/stop-reminders/{}", 410),
        ("GET", "/magic-link?email=ann@example.com&code={}", 410),
        ("GET", "/assets/{}.js", 404),
    ],
)
def test_url_with_it_is_refused(client, method, path, text, expected_status_code):
    assert client.request(method, path.format(text)).status_code == expected_status_code
