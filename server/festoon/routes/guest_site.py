from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from festoon.config import Settings
from festoon.routes.assets import HashedAssets

# Higher levels cost a page view much more time than they save bytes.
GZIP_LEVEL = 3


def add_guest_site(app: FastAPI, settings: Settings) -> None:
    """Serve the guest page's static files, and compress every other response."""
    # The directory may be absent, as when the OpenAPI file is generated before the first build.
    assets = HashedAssets(directory=settings.guest_page_directory / "assets", check_dir=False)
    app.mount("/assets", assets)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=GZIP_LEVEL)
