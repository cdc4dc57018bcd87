from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from festoon.enums import ChangeSubject
from festoon.schemas.base import Schema


class LiveReady(Schema):
    """Changes made before this message may have been missed."""

    type: Literal["ready"]


class LivePing(Schema):
    type: Literal["ping"]


class LiveChange(Schema):
    """`id` is the event's for `event`, `guests` and `replies`, else the list's or the user's."""

    type: Literal["changed"]
    subject: ChangeSubject
    id: UUID
    revision: int | None = Field(
        description="The document's new revision, or null when the change raised none."
    )


class LiveMessage(
    RootModel[Annotated[LiveReady | LivePing | LiveChange, Field(discriminator="type")]]
):
    """A message from the server on the `/live` WebSocket."""
