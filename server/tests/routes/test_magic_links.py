import html
import re

import pytest
from sqlalchemy import func, select, update

from festoon.db.models import MagicCode, UserSession
from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.host import Host, get_error, log_in, read_json, try_log_in

EMAIL = "ann+party@example.com"


def try_request_link(client, email=EMAIL):
    return client.post("/auth/magic", json={"email": email})


def try_redeem(client, code, email=EMAIL):
    return client.post("/auth/magic/verify", json={"email": email, "code": code})


def sign_in_by_mail(client, inbox, email):
    try_request_link(client, email)
    return Host(client, read_json(try_redeem(client, inbox.find_code(), email)))


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(client, inbox):
    try_request_link(client)
    return inbox.find_code()


def test_response_does_not_reveal_whether_the_account_exists(client, host):
    responses = [try_request_link(client, email) for email in (host.user["email"], EMAIL)]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 2


def test_mail_has_the_code_and_link_in_both_parts(inbox, code):
    [mail] = inbox.mails
    link = inbox.find_link("/magic-link")

    assert (mail.to, mail.subject) == (EMAIL, f"{code} is your Festoon sign-in code")
    assert f">{code}<" in mail.html
    assert link in html.unescape(mail.html)


def test_code_creates_a_verified_account_without_a_password(client, code):
    user = read_json(try_redeem(client, code))["user"]

    assert (user["email"], user["emailVerified"], user["hasPassword"]) == (EMAIL, True, False)


def test_code_may_be_typed_with_separators(client, code):
    assert try_redeem(client, f" {code[:3]}-{code[3:]} ").status_code == 200


def test_landing_page_deep_links_without_using_the_code(client, inbox, code):
    page = client.get(inbox.find_link("/magic-link"))

    deep_link = html.unescape(re.search(r'href="(festoon:[^"]+)"', page.text)[1])
    assert deep_link == f"festoon://magic-link?email=ann%2Bparty%40example.com&code={code}"
    assert try_redeem(client, code).status_code == 200


@pytest.mark.parametrize(
    "params", [{}, {"email": EMAIL, "code": "<b>"}, {"email": "Call 555-0100", "code": "123456"}]
)
def test_malformed_landing_link_returns_410(client, params):
    assert client.get("/magic-link", params=params).status_code == 410


def test_code_works_once_under_concurrent_requests(client, code):
    responses = run_concurrently(lambda _: try_redeem(client, code), range(4))

    assert get_sorted_status_codes(responses) == [200, 401, 401, 401]


def test_code_is_bound_to_its_email(client, host, code):
    assert try_redeem(client, code, host.user["email"]).status_code == 401


def test_expired_code_returns_401(client, database, code):
    database.execute(update(MagicCode).values(expires_at=func.now()))

    assert get_error(try_redeem(client, code)) == (401, "code_expired")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status_code"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, code, wrong_attempt_count, expected_status_code):
    for _ in range(wrong_attempt_count):
        assert get_error(try_redeem(client, get_wrong_code(code))) == (401, "invalid_code")

    assert try_redeem(client, code).status_code == expected_status_code


def test_code_is_stored_hashed(database, code):
    assert re.fullmatch("[0-9a-f]{64}", database.execute(select(MagicCode.code_hash)).scalar())


def test_sixth_request_returns_429(client):
    status_codes = [try_request_link(client).status_code for _ in range(6)]

    assert status_codes == [202] * 5 + [429]


def test_smtp_failure_returns_503_and_logs_no_address(client, inbox, caplog):
    inbox.failure_reply = f"451 Cannot deliver to {EMAIL}"

    assert get_error(try_request_link(client)) == (503, "mail_unavailable")
    assert "SMTPDataError" in caplog.text
    assert EMAIL not in caplog.text


def test_unverified_account_loses_its_password_and_sessions(client, inbox, host):
    owner = sign_in_by_mail(client, inbox, host.user["email"])

    assert owner.user["id"] == host.user["id"]
    assert host.get("/me").status_code == 401
    assert try_log_in(client, host.user["email"]).status_code == 401


@pytest.fixture
def verified_host(client, inbox, host):
    client.post(inbox.find_link("/verify-email/"))
    return host


def test_verified_account_keeps_its_password_and_sessions(client, inbox, verified_host):
    sign_in_by_mail(client, inbox, verified_host.user["email"])

    assert verified_host.get("/me").status_code == 200
    assert try_log_in(client, verified_host.user["email"]).status_code == 200


def test_forgotten_password_can_be_replaced_after_a_magic_link(client, inbox, verified_host):
    device = sign_in_by_mail(client, inbox, verified_host.user["email"])

    device.put("/me/password", json={"newPassword": "a new password"})

    assert log_in(client, device.user["email"], "a new password").user == device.user


def test_password_reset_window_expires(client, inbox, database, verified_host):
    device = sign_in_by_mail(client, inbox, verified_host.user["email"])
    database.execute(update(UserSession).values(password_reset_expires_at=func.now()))

    response = device.put("/me/password", json={"newPassword": "a new password"})

    assert get_error(response) == (403, "wrong_password")


def test_account_without_a_password_can_set_one_at_any_time(client, inbox, database):
    device = sign_in_by_mail(client, inbox, EMAIL)
    database.execute(update(UserSession).values(password_reset_expires_at=func.now()))

    user = read_json(device.put("/me/password", json={"newPassword": "a new password"}))

    assert user["hasPassword"] is True
