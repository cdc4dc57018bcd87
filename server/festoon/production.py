from fastapi import FastAPI
from pydantic import ValidationError

from festoon.app import create_app
from festoon.config import ProcessSettings, Settings, StoreSettings
from festoon.server import run_server
from festoon.services.receipts.stores import create_store_verifier


def create_production_app() -> FastAPI:
    return create_app(Settings(), create_store_verifier(StoreSettings()))


def describe_settings_error(error: ValidationError) -> str:
    problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
    return "\n  ".join(["Invalid settings (see docs/deployment.md):", *problems])


def check_configuration() -> ProcessSettings:
    """Exit with the cause before any worker starts, since Uvicorn restarts one that fails."""
    try:
        settings = Settings()
        create_store_verifier(StoreSettings())
        process_settings = ProcessSettings()
    except ValidationError as error:
        raise SystemExit(describe_settings_error(error)) from None
    except ValueError as error:
        raise SystemExit(str(error)) from None
    if not (settings.guest_page_directory / "manifest.json").is_file():
        raise SystemExit(
            f"GUEST_PAGE_DIRECTORY={settings.guest_page_directory} has no manifest.json. "
            "Build the guest page first (see docs/deployment.md)."
        )
    return process_settings


def run_production_server() -> None:
    process_settings = check_configuration()
    run_server(
        "festoon.production:create_production_app",
        host=process_settings.host,
        port=process_settings.port,
        worker_count=process_settings.worker_count,
    )
