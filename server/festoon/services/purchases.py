from collections.abc import Callable

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.db.models import Purchase, User
from festoon.errors import ApiError, ConflictError
from festoon.services.documents import lock_user
from festoon.services.sessions import notify_account_change

UNLOCK_PRODUCT_ID = "unlock_all"

# Takes the store's name and its receipt; returns the transaction ID or raises InvalidReceiptError.
ReceiptVerifier = Callable[[str, str], str]


class InvalidReceiptError(ApiError):
    status_code = 422
    code = "invalid_receipt"
    message = "We couldn't confirm that purchase. If you were charged, try Restore."


async def record_purchase(
    session: AsyncSession, user: User, store: str, transaction_id: str
) -> None:
    await lock_user(session, user)
    await session.execute(
        insert(Purchase)
        .values(store=store, transaction_id=transaction_id, user_id=user.id)
        .on_conflict_do_nothing()
    )
    owner_id = await session.scalar(
        select(Purchase.user_id).where(
            Purchase.store == store, Purchase.transaction_id == transaction_id
        )
    )
    if owner_id != user.id:
        raise ConflictError(
            "This purchase belongs to another Festoon account. Sign in to that one to use it.",
            code="purchase_in_use",
        )
    if not user.unlocked:
        user.unlock_purchased_at = get_current_time()
        await notify_account_change(session, user.id)
