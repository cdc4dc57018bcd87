from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response

from festoon import limits
from festoon.routes.dependencies import SessionDep
from festoon.routes.host_dependencies import EventDep, LockedEventDep, UserDep
from festoon.schemas.errors import document_errors
from festoon.schemas.thank_yous import SaveThankYouRequest, ThankYou, ThankYouPhoto
from festoon.services import thank_yous

router = APIRouter(
    prefix="/events/{eventId}/thank-you",
    tags=["thank-you"],
    responses=document_errors(401, 404, 410),
)

PhotoId = Annotated[UUID, Path(alias="photoId")]
JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}


@router.get("")
async def get_thank_you(session: SessionDep, event: EventDep) -> ThankYou:
    """An empty card until the host saves one."""
    return await thank_yous.load_thank_you(session, event)


@router.put("", responses=document_errors(409))
async def save_thank_you(
    request: SaveThankYouRequest, session: SessionDep, event: LockedEventDep
) -> ThankYou:
    """Guests see the card from the first sent record of kind `thankYou`. 409 `event_not_ended`."""
    await thank_yous.save_thank_you(session, event, request)
    return await thank_yous.load_thank_you(session, event)


@router.put(
    "/photos/{photoId}",
    max_body_size=limits.MAX_PHOTO_BYTES,
    responses=document_errors(402, 409),
    openapi_extra={"requestBody": {"required": True, "content": JPEG_CONTENT}},
)
async def upload_photo(
    photo_id: PhotoId, request: Request, session: SessionDep, user: UserDep, event: EventDep
) -> ThankYouPhoto:
    """The body is the JPEG or PNG file itself.

    Codes: 402 `photo_limit`; 409 `too_many_photos` and `event_not_ended`; 422 `invalid_photo` and
    `photo_too_large`.
    """
    photo = await thank_yous.add_photo(session, user, event, photo_id, request.stream())
    return ThankYouPhoto.model_validate(photo)


@router.get(
    "/photos/{photoId}", response_class=Response, responses={200: {"content": JPEG_CONTENT}}
)
async def download_photo(photo_id: PhotoId, session: SessionDep, event: EventDep) -> Response:
    jpeg = await thank_yous.load_photo_jpeg(await session.connection(), event.id, photo_id)
    headers = {"Cache-Control": "private, max-age=86400", "Vary": "Authorization"}
    return Response(jpeg, media_type="image/jpeg", headers=headers)


@router.delete("/photos/{photoId}", status_code=204)
async def delete_photo(photo_id: PhotoId, session: SessionDep, event: LockedEventDep) -> None:
    await thank_yous.delete_photo(session, event, photo_id)
