import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from festoon import limits
from festoon.config import Settings
from festoon.context import create_app_context
from festoon.middleware.error_handlers import add_error_handlers
from festoon.middleware.requests import RequestMiddleware
from festoon.routes import account_pages
from festoon.routes.api import api_router
from festoon.routes.guest_site import add_guest_site
from festoon.services.jobs import run_scheduled_jobs
from festoon.services.purchases import ReceiptVerifier


def create_app(settings: Settings, receipt_verifier: ReceiptVerifier) -> FastAPI:
    context = create_app_context(settings, receipt_verifier)

    @asynccontextmanager
    async def run_worker(_app: FastAPI) -> AsyncIterator[None]:
        # A full collection would otherwise scan every imported object, and stall all requests.
        gc.freeze()
        async with context.change_listener.run_in_background():
            with run_scheduled_jobs(context.session_factory, settings):
                yield
        await context.close_pools()

    app = FastAPI(
        lifespan=run_worker,
        max_body_size=limits.MAX_JSON_BODY_BYTES,
        # Also turns off /docs, which loads scripts from third-party hosts.
        openapi_url=None,
    )
    app.state.context = context
    app.add_middleware(RequestMiddleware)
    add_error_handlers(app)
    app.include_router(api_router)
    app.include_router(account_pages.router)
    add_guest_site(app, settings)
    return app
