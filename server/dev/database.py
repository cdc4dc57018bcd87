"""Creates, migrates and drops the databases of the dev entry and the tests."""

import asyncio
import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from festoon.config import SERVER_DIRECTORY
from festoon.db.engine import CONNECT_TIMEOUT_SECONDS, render_dsn

DEFAULT_DATABASE_URL = "postgresql://localhost/festoon"


async def execute_on_server(database_url: str, statement_template: str) -> None:
    """Run `statement_template`, with the quoted database name for `{}`, from outside it."""
    url = make_url(database_url)
    connection = await asyncpg.connect(
        render_dsn(url.set(database="postgres")), timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        quoted_name = await connection.fetchval("SELECT quote_ident($1)", url.database)
        await connection.execute(statement_template.format(quoted_name))
    finally:
        await connection.close()


async def create_missing_database(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(
            render_dsn(database_url), timeout=CONNECT_TIMEOUT_SECONDS
        )
    except asyncpg.InvalidCatalogNameError:
        await execute_on_server(database_url, "CREATE DATABASE {} ENCODING UTF8 TEMPLATE template0")
    else:
        await connection.close()


def describe_connection_error(database_url: str, error: Exception) -> str:
    reason = error if isinstance(error, asyncpg.PostgresError) else "no server answered"
    return (
        f"Cannot use PostgreSQL at {make_url(database_url)} ({reason}). "
        "Start PostgreSQL, or set DATABASE_URL to a server and role that can create databases."
    )


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    try:
        asyncio.run(create_missing_database(database_url))
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(describe_connection_error(database_url, error)) from None
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    try:
        asyncio.run(execute_on_server(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)"))
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(describe_connection_error(database_url, error)) from None


@contextmanager
def create_scratch_database(purpose: str) -> Iterator[str]:
    """Yield the URL of a migrated, temporary database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    url = server_url.set(database=f"festoon_{purpose}_{secrets.token_hex(4)}")
    database_url = url.render_as_string(hide_password=False)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
