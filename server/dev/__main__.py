"""The development entry point: `python -m dev`."""

import asyncio

from dev.app import create_dev_app, create_dev_settings
from dev.database import DEFAULT_DATABASE_URL, prepare_database
from dev.inbox import Inbox
from dev.network import find_lan_address
from dev.sample_data import SAMPLE_EMAIL, SAMPLE_PASSWORD, seed_sample_data
from festoon.config import DatabaseUrl, EnvironmentSettings
from festoon.server import run_server

ALL_INTERFACES = "0.0.0.0"  # noqa: S104


class DevOptions(EnvironmentSettings):
    host: str = ALL_INTERFACES
    port: int = 8000
    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    public_url: str | None = None
    sample_data: bool = True
    rate_limit_multiplier: int = 1000

    def get_public_url(self) -> str:
        host = (find_lan_address() or "localhost") if self.host == ALL_INTERFACES else self.host
        return self.public_url or f"http://{host}:{self.port}"


def run_dev_server() -> None:
    options = DevOptions()
    prepare_database(options.database_url)
    inbox = Inbox()
    with inbox.run():
        settings = create_dev_settings(
            inbox,
            database_url=options.database_url,
            public_url=options.get_public_url(),
            rate_limit_multiplier=options.rate_limit_multiplier,
        )
        print(f"API docs:   {settings.build_public_url('/docs')}")
        print(f"Dev inbox:  {settings.build_public_url('/dev/inbox')}", flush=True)
        if options.sample_data:
            asyncio.run(seed_sample_data(settings))
            print(f"Test login: {SAMPLE_EMAIL} / {SAMPLE_PASSWORD}", flush=True)
        run_server(create_dev_app(settings, inbox), host=options.host, port=options.port)


if __name__ == "__main__":
    run_dev_server()
