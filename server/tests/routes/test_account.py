from datetime import timedelta

import pytest

from festoon.db import models
from festoon.services.signed_tokens import sign_token
from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.factories import build_dish
from tests.fixtures.host import (
    PASSWORD,
    get_error,
    get_field_errors,
    log_in,
    read_json,
    sign_up,
    try_log_in,
)

NEW_PASSWORD = "a new password"
RECEIPT = {"store": "dev", "receipt": "dev-1"}


def try_change_password(host, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return host.put("/me/password", json=body)


def is_verified(host):
    return read_json(host.get("/me"))["emailVerified"]


def test_opening_the_verification_link_changes_nothing(client, inbox, host):
    page = client.get(inbox.find_link("/verify-email/"))

    assert '<form method="post">' in page.text
    assert not is_verified(host)


def test_confirming_on_the_page_verifies_the_email(client, inbox, host):
    page = client.post(inbox.find_link("/verify-email/"))

    assert "is confirmed" in page.text
    assert is_verified(host)


def test_expired_verification_link_returns_410(client, settings, host):
    token = sign_token(settings, "verify-email", host.user["id"], timedelta(seconds=-1))

    assert client.post(f"/verify-email/{token}").status_code == 410


def test_verification_mail_can_be_sent_again(inbox, host):
    host.post("/me/verification-mail")

    assert [mail.subject for mail in inbox.mails] == ["Confirm your email for Festoon"] * 2


def test_changed_password_replaces_the_old_one(client, host):
    try_change_password(host)

    responses = [try_log_in(client, host.user["email"], text) for text in (PASSWORD, NEW_PASSWORD)]

    assert [response.status_code for response in responses] == [401, 200]


def test_changing_the_password_revokes_only_other_sessions(client, host):
    second_device = log_in(client, host.user["email"])

    try_change_password(host)

    assert [device.get("/me").status_code for device in (host, second_device)] == [200, 401]


@pytest.mark.parametrize("current_password", ["wrong password", None])
def test_wrong_current_password_returns_403(host, current_password):
    response = try_change_password(host, current_password)

    assert get_error(response) == (403, "wrong_password")
    assert list(get_field_errors(response)) == ["currentPassword"]


def test_account_deletion_leaves_no_personal_row(client, host, database):
    event = host.create_past_event(dishes=[build_dish()])
    host.record_reply(event.id, event.guest_ids[0])
    host.upload_photo(event.id)
    host.create_list()
    host.delete_event(host.create_event()["id"])
    client.post("/auth/magic", json={"email": host.user["email"]})

    host.delete("/me")

    tables = models.Base.metadata.sorted_tables
    assert [table.name for table in tables if database.count_rows(table)] == ["rate_limit_counters"]


def test_deleted_accounts_session_and_links_stop_working(client, host):
    event = host.create_sent_event()

    host.delete("/me")

    assert host.get("/me").status_code == 401
    assert client.get(f"/g/{event.tokens[0]}").status_code == 410


def test_account_deletion_leaves_other_accounts(host, free_host):
    event = free_host.create_event()

    host.delete("/me")

    assert read_json(free_host.get("/events")) == {"events": [event]}


def test_unlock_follows_the_account_to_another_device(client, free_host):
    free_host.post("/purchase/verify", json=RECEIPT)

    assert log_in(client, free_host.user["email"]).user["unlocked"] is True


def test_restored_purchase_keeps_its_date(free_host):
    expected_user = read_json(free_host.post("/purchase/verify", json=RECEIPT))

    assert read_json(free_host.post("/purchase/verify", json=RECEIPT)) == expected_user


def test_invalid_receipt_leaves_the_free_plan(free_host):
    response = free_host.post("/purchase/verify", json=RECEIPT | {"receipt": "invalid"})

    assert get_error(response) == (422, "invalid_receipt")
    assert read_json(free_host.get("/me"))["unlocked"] is False


def test_one_receipt_unlocks_one_of_concurrent_accounts(client):
    hosts = [sign_up(client, f"host{index}@example.com") for index in range(3)]

    responses = run_concurrently(lambda host: host.post("/purchase/verify", json=RECEIPT), hosts)

    assert get_sorted_status_codes(responses) == [200, 409, 409]
    assert sum(read_json(host.get("/me"))["unlocked"] for host in hosts) == 1


def test_account_deletion_releases_the_purchase(host, free_host):
    host.post("/purchase/verify", json=RECEIPT)
    host.delete("/me")

    assert read_json(free_host.post("/purchase/verify", json=RECEIPT))["unlocked"] is True


def test_privacy_page_names_the_contact_address(client):
    assert 'href="mailto:hello@example.com"' in client.get("/privacy").text
