from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.inbox import SMTP_HOST, Inbox
from dev.receipts import verify_dev_receipt
from dev.routes import create_dev_router
from festoon.app import create_app
from festoon.config import Settings

# Fixed, so that sessions survive a restart.
DEV_SECRET_KEY = "festoon-development-secret-key-0123456789"  # noqa: S105


def create_dev_settings(inbox: Inbox, **values: object) -> Settings:
    """Mail goes to `inbox`, whatever SMTP server the environment names."""
    stand_in_values = {
        "secret_key": DEV_SECRET_KEY,
        "smtp_host": SMTP_HOST,
        "smtp_port": inbox.port,
        "smtp_security": "none",
        "smtp_username": None,
        "mail_from": "Festoon <hello@example.com>",
    }
    return Settings.model_validate(stand_in_values | values)


def create_dev_app(settings: Settings, inbox: Inbox) -> FastAPI:
    app = create_app(settings, verify_dev_receipt)
    app.include_router(create_dev_router(inbox))
    # The app's browser preview is served from another port. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
