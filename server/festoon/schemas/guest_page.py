from typing import Annotated
from uuid import UUID

from pydantic import Field

from festoon.schemas.base import Schema
from festoon.schemas.replies import Claims
from festoon.schemas.types import STORABLE, NormalizedEmail, RequiredName

IdempotencyKey = Annotated[
    str,
    Field(min_length=8, max_length=100, description="Random, and kept secret by the browser."),
    STORABLE,
]
TypedPhone = Annotated[str, Field(max_length=60, description="In any format."), STORABLE]


class ClaimsRequest(Schema):
    claims: Claims = Field(description="The guest's whole set.")


class DishAvailability(Schema):
    id: UUID
    available_quantity: int = Field(description="What is needed, less other guests' claims.")


class JoinRequest(Schema):
    idempotency_key: IdempotencyKey
    name: RequiredName
    phone: TypedPhone | None = None
    email: NormalizedEmail | None = None


class JoinResponse(Schema):
    token: str


class MatchRequest(Schema):
    idempotency_key: IdempotencyKey
    phone: TypedPhone


class MatchResponse(Schema):
    token: str
    name: str
