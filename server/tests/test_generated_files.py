from alembic import command

from dev.database import create_alembic_config
from festoon.openapi import OPENAPI_PATH, format_openapi


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == format_openapi(), "run npm run generate:api"


def test_migrations_match_the_models(database_url):
    """`check` raises when autogenerate finds a difference."""
    command.check(create_alembic_config(database_url))
