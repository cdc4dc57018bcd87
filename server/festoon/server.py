import uvicorn
from fastapi import FastAPI

# A /live client sends only its token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 15

LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"festoon": {"level": "INFO"}},
}


def run_server(app: FastAPI | str, *, host: str, port: int, worker_count: int = 1) -> None:
    """With several workers, `app` is the import path of a function that creates the app."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=worker_count,
        log_config=LOGGING_CONFIG,
        # Uvicorn's access log holds paths, and so guest tokens. RequestMiddleware replaces it.
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
