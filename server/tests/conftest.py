"""Tests run against a scratch PostgreSQL database that the migrations build, with real commits.

DATABASE_URL names the server; its own database is never touched.
"""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from dev.app import create_dev_settings
from dev.database import create_scratch_database
from dev.receipts import verify_dev_receipt
from festoon.app import create_app
from festoon.db.models import MagicCode, RateLimitCounter, ReminderOptOut, User
from festoon.services.passwords import password_context
from tests.fixtures.database import Database
from tests.fixtures.host import sign_up
from tests.fixtures.inbox import FailingInbox

MIN_BCRYPT_ROUNDS = 4
ONE_DAY_SECONDS = 86_400

password_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_scratch_database("test") as database_url:
            yield database_url
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def running_inbox():
    inbox = FailingInbox()
    with inbox.run():
        yield inbox


@pytest.fixture
def inbox(running_inbox):
    running_inbox.reset()
    return running_inbox


@pytest.fixture(scope="session")
def settings(database_url, running_inbox):
    settings = create_dev_settings(
        running_inbox,
        database_url=database_url,
        public_url="https://festoon.example.com",
        rate_limit_multiplier=1,
        # Tests call the scheduled jobs themselves.
        reminder_interval_seconds=ONE_DAY_SECONDS,
    )
    if not (settings.guest_page_directory / "manifest.json").is_file():
        pytest.exit("The guest page is not built. Run `npm run build`.", returncode=1)
    return settings


@pytest.fixture(scope="session")
def running_client(settings):
    with TestClient(create_app(settings, verify_dev_receipt)) as client:
        yield client


@pytest.fixture
def database(running_client):
    database = Database(running_client)
    for model in (User, MagicCode, RateLimitCounter, ReminderOptOut):
        database.execute(delete(model))
    return database


@pytest.fixture
def client(running_client, database, inbox):
    """A client with no session, on an empty database."""
    return running_client


@pytest.fixture
def host(client):
    """A signed-in host who has bought Unlock All."""
    host = sign_up(client, "priya@example.com")
    host.unlock()
    return host


@pytest.fixture
def free_host(client):
    return sign_up(client, "sam@example.com")
