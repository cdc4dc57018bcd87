"""Drops the database that DATABASE_URL names: `python -m dev.drop_database`."""

import os

from dev.database import drop_database

if __name__ == "__main__":
    # There is no default, so that a missing variable cannot drop the development database.
    if not os.environ.get("DATABASE_URL"):
        raise SystemExit("Set DATABASE_URL to the database to drop.")
    drop_database(os.environ["DATABASE_URL"])
