from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from festoon.db.models import ThankYou, ThankYouPhoto
from festoon.errors import NotFoundError
from festoon.services.guest_page.views import GuestView, ThankYouView
from festoon.services.thank_yous import load_photo_jpeg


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
    if await find_thank_you(connection, view) is None:
        raise NotFoundError
    return await load_photo_jpeg(connection, view.event.id, photo_id)
