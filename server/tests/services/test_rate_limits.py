from datetime import timedelta

import pytest
from sqlalchemy import select

from festoon.db.models import RateLimitCounter
from festoon.errors import RateLimitError
from festoon.services.rate_limits import RateLimit, RateLimiter, get_subscriber_address
from tests.fixtures.concurrency import run_concurrently

LIMIT = RateLimit("test", 3, timedelta(minutes=1))


def is_allowed(database, rate_limiter):
    try:
        database.call(rate_limiter.enforce, LIMIT, "ann@example.com")
    except RateLimitError:
        return False
    return True


@pytest.mark.parametrize(("multiplier", "expected_count"), [(1, 3), (2, 6)])
def test_workers_share_one_allowance(database, settings, multiplier, expected_count):
    settings = settings.model_copy(update={"rate_limit_multiplier": multiplier})
    limiters = [RateLimiter(database.context.rate_limiter.engine, settings) for _ in range(10)]

    results = run_concurrently(lambda limiter: is_allowed(database, limiter), limiters)

    assert sum(results) == expected_count


def test_counter_key_does_not_hold_the_subject(database):
    is_allowed(database, database.context.rate_limiter)

    assert "example.com" not in database.execute(select(RateLimitCounter.key)).scalar_one()


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_addresses_are_grouped_by_subscriber(host, expected_address):
    assert get_subscriber_address(host) == expected_address
