from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from festoon.db.models import ThankYou, ThankYouPhoto
from festoon.errors import NotFoundError
from festoon.services.guest_page.views import GuestView, ThankYouView


async def find_thank_you(connection: AsyncConnection, view: GuestView) -> ThankYouView | None:
    """The card is private until the event has ended and the host has sent it."""
    if not view.event.has_ended:
        return None
    result = await connection.execute(
        select(ThankYou.message, ThankYouPhoto.id)
        .outerjoin(ThankYouPhoto, ThankYouPhoto.event_id == ThankYou.event_id)
        .where(ThankYou.event_id == view.event.id, ThankYou.sent_at.is_not(None))
        .order_by(ThankYouPhoto.position)
    )
    rows = result.all()
    if not rows:
        return None
    return ThankYouView(rows[0].message.strip(), [row.id for row in rows if row.id is not None])


async def load_photo(connection: AsyncConnection, view: GuestView, photo_id: UUID) -> bytes:
    jpeg = None
    if await find_thank_you(connection, view):
        jpeg = await connection.scalar(
            select(ThankYouPhoto.jpeg).where(
                ThankYouPhoto.event_id == view.event.id, ThankYouPhoto.id == photo_id
            )
        )
    if jpeg is None:
        raise NotFoundError
    return jpeg
