from fastapi import FastAPI

from festoon import limits
from festoon.config import Settings
from festoon.context import AppContext
from festoon.db.engine import create_database_engine, create_session_factory
from festoon.middleware.error_handlers import add_error_handlers
from festoon.middleware.requests import RequestMiddleware
from festoon.routes.guest_site import add_guest_site
from festoon.services.rate_limits import RateLimiter


def create_app(settings: Settings) -> FastAPI:
    engine = create_database_engine(
        str(settings.database_url), pool_size=settings.database_pool_size
    )
    counter_engine = create_database_engine(
        str(settings.database_url), pool_size=4, autocommit=True
    )
    app = FastAPI(title="Festoon", max_body_size=limits.MAX_JSON_BODY_BYTES, openapi_url=None)
    app.state.context = AppContext(
        settings, engine, create_session_factory(engine), RateLimiter(counter_engine, settings)
    )
    app.add_middleware(RequestMiddleware)
    add_error_handlers(app)
    add_guest_site(app, settings)
    return app
