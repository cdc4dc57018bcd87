from collections.abc import AsyncIterable, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from festoon import limits
from festoon.db.models import Event, ThankYou, ThankYouPhoto, User
from festoon.enums import EventStatus
from festoon.errors import ConflictError, NotFoundError, PlanLimitError
from festoon.schemas import thank_yous as schemas
from festoon.services.documents import get_document
from festoon.services.event_status import get_event_status
from festoon.services.photos import encode_upload


async def load_photos(session: AsyncSession, event: Event) -> Sequence[ThankYouPhoto]:
    photos = await session.scalars(
        select(ThankYouPhoto)
        .where(ThankYouPhoto.event_id == event.id)
        .order_by(ThankYouPhoto.position)
    )
    return photos.all()


async def load_thank_you(session: AsyncSession, event: Event) -> schemas.ThankYou:
    thank_you = await session.get(ThankYou, event.id)
    photos = await load_photos(session, event)
    return schemas.ThankYou(
        message=thank_you.message if thank_you else "",
        photos=[schemas.ThankYouPhoto.model_validate(photo) for photo in photos],
        sent_at=thank_you.sent_at if thank_you else None,
    )


def check_event_past(event: Event) -> None:
    if get_event_status(event) is not EventStatus.PAST:
        raise ConflictError("You can say thanks once the event has ended.", code="event_not_ended")


async def save_thank_you(
    session: AsyncSession, event: Event, request: schemas.SaveThankYouRequest
) -> None:
    check_event_past(event)
    await session.execute(
        insert(ThankYou)
        .values(event_id=event.id, message=request.message)
        .on_conflict_do_update(
            index_elements=[ThankYou.event_id], set_={"message": request.message}
        )
    )
    positions = {photo_id: position for position, photo_id in enumerate(request.photo_ids)}
    photos = sorted(
        await load_photos(session, event),
        key=lambda photo: positions.get(photo.id, limits.MAX_PHOTO_COUNT),
    )
    for position, photo in enumerate(photos):
        photo.position = position


async def add_photo(
    session: AsyncSession, user: User, event: Event, photo_id: UUID, upload: AsyncIterable[bytes]
) -> ThankYouPhoto:
    if not user.unlocked:
        raise PlanLimitError("Unlock All to add photos to your thank-you card.", code="photo_limit")
    check_event_past(event)
    # Neither a slow upload nor the decoder's queue may hold a connection or a lock.
    await session.commit()
    encoded = await encode_upload(upload)

    # Racing uploads are counted one at a time.
    await get_document(session, Event, user, event.id, lock=True)
    photos = await load_photos(session, event)
    for photo in photos:
        if photo.id == photo_id:
            return photo
    if len(photos) >= limits.MAX_PHOTO_COUNT:
        raise ConflictError(
            f"A thank-you card holds {limits.MAX_PHOTO_COUNT} photos.", code="too_many_photos"
        )

    photo = ThankYouPhoto(
        event_id=event.id,
        id=photo_id,
        position=photos[-1].position + 1 if photos else 0,
        width=encoded.width,
        height=encoded.height,
        jpeg=encoded.jpeg,
    )
    session.add(photo)
    return photo


async def load_photo_jpeg(connection: AsyncConnection, event_id: UUID, photo_id: UUID) -> bytes:
    jpeg = await connection.scalar(
        select(ThankYouPhoto.jpeg).where(
            ThankYouPhoto.event_id == event_id, ThankYouPhoto.id == photo_id
        )
    )
    if jpeg is None:
        raise NotFoundError
    return jpeg


async def delete_photo(session: AsyncSession, event: Event, photo_id: UUID) -> None:
    await session.execute(
        delete(ThankYouPhoto).where(
            ThankYouPhoto.event_id == event.id, ThankYouPhoto.id == photo_id
        )
    )
