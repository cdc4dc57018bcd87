"""Writes server/openapi.json: `python -m festoon.openapi`."""

import json
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from festoon.config import SERVER_DIRECTORY
from festoon.routes.api import api_router
from festoon.schemas.events import EventFields
from festoon.schemas.live import LiveMessage

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
# Types that the app needs although no HTTP route returns them.
ADDITIONAL_MODELS = (EventFields, LiveMessage)


def build_openapi() -> dict[str, Any]:
    app = FastAPI(title="Festoon", version="1.0.0", separate_input_output_schemas=False)
    app.include_router(api_router)
    document = app.openapi()
    _, additional_schemas = models_json_schema(
        [(model, "validation") for model in ADDITIONAL_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    schemas = additional_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def format_openapi() -> str:
    return json.dumps(build_openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(format_openapi(), encoding="utf-8")
