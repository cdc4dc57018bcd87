import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from festoon.db import models
from festoon.db.engine import create_database_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=models.User.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


def get_database_url() -> str:
    database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
    if not database_url:
        raise SystemExit("Set DATABASE_URL, for example to postgresql://localhost/festoon.")
    return str(database_url)


asyncio.run(migrate_database(get_database_url()))
