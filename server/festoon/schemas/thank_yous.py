from uuid import UUID

from pydantic import Field

from festoon import limits
from festoon.schemas.base import Schema
from festoon.schemas.types import Instant, Message


class SaveThankYouRequest(Schema):
    message: Message
    photo_ids: list[UUID] = Field(
        default_factory=list,
        max_length=limits.MAX_PHOTO_COUNT,
        description="The order of the photos. Unlisted ones follow; none is deleted.",
    )


class ThankYouPhoto(Schema):
    id: UUID
    width: int
    height: int


class ThankYou(Schema):
    message: str
    photos: list[ThankYouPhoto]
    sent_at: Instant | None
