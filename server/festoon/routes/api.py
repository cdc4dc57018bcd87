from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from festoon.routes import (
    account,
    auth,
    events,
    guest_actions,
    guest_pages,
    guests,
    health,
    lists,
    live,
    sending,
    thank_yous,
)
from festoon.schemas.errors import document_errors


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


api_router = APIRouter(
    responses=document_errors(400, 413, 422, 503), generate_unique_id_function=get_operation_id
)
# Routes are matched in order, and guests make most of the requests.
for module in (
    guest_pages,
    guest_actions,
    auth,
    account,
    events,
    guests,
    sending,
    thank_yous,
    lists,
    live,
    health,
):
    api_router.include_router(module.router)
