from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select, update

from festoon.db.models import RateLimitCounter, User, UserSession
from festoon.services.sessions import SESSION_LIFETIME
from tests.fixtures.concurrency import get_sorted_status_codes, run_concurrently
from tests.fixtures.host import (
    PASSWORD,
    get_error,
    get_field_errors,
    get_token,
    log_in,
    read_json,
    sign_up,
    try_log_in,
)


def try_sign_up(client, email="ann@example.com", password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def test_signup_signs_in_to_a_free_unverified_account(client):
    user = read_json(sign_up(client, "ann@example.com").get("/me"))

    assert user["email"] == "ann@example.com"
    assert (user["unlocked"], user["emailVerified"], user["hasPassword"]) == (False, False, True)


def test_email_ignores_case_and_surrounding_spaces(client):
    user_id = sign_up(client, " Ann@Example.COM\n").user["id"]

    assert log_in(client, "ANN@example.com ").user["id"] == user_id


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"email": "ann@"}, {"email": "Enter an email address like name@example.com."}),
        ({"password": "short"}, {"password": "Use at least 8 characters."}),
    ],
)
def test_invalid_signup_names_the_field(client, fields, expected_errors):
    assert get_field_errors(try_sign_up(client, **fields)) == expected_errors


def test_signup_with_a_taken_email_returns_409(client, host):
    assert get_error(try_sign_up(client, "Priya@example.com")) == (409, "email_taken")


def test_concurrent_signups_create_one_account(client):
    responses = run_concurrently(lambda _: try_sign_up(client), range(4))

    assert get_sorted_status_codes(responses) == [200, 409, 409, 409]


def test_signup_succeeds_while_smtp_fails(client, inbox):
    inbox.failure_reply = "451 Try again later"

    assert try_sign_up(client).status_code == 200


def test_password_is_stored_as_a_bcrypt_hash(host, database):
    assert database.execute(select(User.password_hash)).scalar().startswith("$bcrypt-sha256$")


def test_every_character_of_a_long_password_counts(client):
    prefix = "🎉" * 100
    try_sign_up(client, password=prefix + "a")

    responses = [try_log_in(client, "ann@example.com", prefix + suffix) for suffix in "ab"]

    assert [response.status_code for response in responses] == [200, 401]


def test_wrong_password_and_unknown_account_return_the_same_401(client, host):
    wrong_password = try_log_in(client, host.user["email"], "wrong password")
    unknown_account = try_log_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_account.json() == wrong_password.json()


@pytest.fixture
def exhausted_logins(client, host):
    for _ in range(10):
        try_log_in(client, host.user["email"], "wrong password")


def test_eleventh_login_returns_429(client, host, exhausted_logins):
    response = try_log_in(client, host.user["email"])

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_login_limit_is_per_account(client, free_host, exhausted_logins):
    assert try_log_in(client, free_host.user["email"]).status_code == 200


def test_login_limit_resets_after_its_window(client, host, database, exhausted_logins):
    database.execute(update(RateLimitCounter).values(expires_at=func.now()))

    assert try_log_in(client, host.user["email"]).status_code == 200


def test_logout_revokes_only_that_session(client, host):
    second_device = log_in(client, host.user["email"])

    host.post("/auth/logout")

    assert [device.get("/me").status_code for device in (host, second_device)] == [401, 200]


def test_expired_session_returns_401(host, database):
    database.execute(update(UserSession).values(expires_at=func.now()))

    assert get_error(host.get("/me")) == (401, "unauthorized")


def test_use_extends_the_session(host, database):
    database.execute(update(UserSession).values(expires_at=func.now() + timedelta(hours=1)))

    host.get("/me")

    remaining_time = database.execute(select(UserSession.expires_at - func.now())).scalar()
    assert remaining_time.days == SESSION_LIFETIME.days - 1


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another secret" * 3, "HS256"), None), (None, "none")]
)
def test_token_without_our_signature_returns_401(host, key, algorithm):
    claims = jwt.decode(host.token, options={"verify_signature": False})
    host.token = jwt.encode(claims, key, algorithm)

    assert host.get("/me").status_code == 401


def test_verification_token_is_not_a_session(host, inbox):
    host.token = get_token(inbox.find_link("/verify-email/"))

    assert host.get("/me").status_code == 401
