from mimetypes import guess_type

from starlette.datastructures import Headers
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

PRECOMPRESSED_EXTENSIONS = (".css", ".js", ".json", ".svg")
SUFFIX_BY_ENCODING = {"br": ".br", "gzip": ".gz"}


def choose_encoding(path: str, scope: Scope) -> str | None:
    if not path.endswith(PRECOMPRESSED_EXTENSIONS):
        return None
    header = Headers(scope=scope).get("Accept-Encoding", "")
    accepted_encodings = {encoding.strip() for encoding in header.split(",")}
    return next((name for name in SUFFIX_BY_ENCODING if name in accepted_encodings), None)


class HashedAssets(StaticFiles):
    """Serves files whose names hold a content hash, in the variants that the build compressed."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        encoding = choose_encoding(path, scope)
        if encoding is None:
            response = await super().get_response(path, scope)
        else:
            response = await super().get_response(path + SUFFIX_BY_ENCODING[encoding], scope)
            response.headers["Content-Encoding"] = encoding
        # Python 3.11 knows WebP only where the operating system lists it.
        if media_type := "image/webp" if path.endswith(".webp") else guess_type(path)[0]:
            response.headers["Content-Type"] = media_type
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        response.headers["Vary"] = "Accept-Encoding"
        return response
