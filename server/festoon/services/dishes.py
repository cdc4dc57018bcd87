from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.models import Dish, DishClaim, Event
from festoon.errors import InvalidInputError
from festoon.schemas import events as schemas
from festoon.schemas.replies import DishProgress

QUANTITY_CLAIMED = (
    select(func.coalesce(func.sum(DishClaim.quantity), 0))
    .where(DishClaim.event_id == Dish.event_id, DishClaim.dish_id == Dish.id)
    .scalar_subquery()
    .label("quantity_claimed")
)


async def load_dishes_by_event(
    session: AsyncSession, event_filter: ColumnElement[bool]
) -> defaultdict[UUID, list[DishProgress]]:
    rows = await session.execute(
        select(Dish.event_id, Dish.id, Dish.name, Dish.quantity_needed, QUANTITY_CLAIMED)
        .join(Event)
        .where(event_filter)
        .order_by(Dish.position)
    )
    dishes: defaultdict[UUID, list[DishProgress]] = defaultdict(list)
    for row in rows:
        dishes[row.event_id].append(DishProgress.model_validate(row))
    return dishes


def check_claims_fit(dishes: Sequence[schemas.Dish], claimed_quantities: dict[str, int]) -> None:
    fields = {}
    for index, dish in enumerate(dishes):
        claimed_count = claimed_quantities.get(str(dish.id), 0)
        if dish.quantity_needed < claimed_count:
            fields[f"dishes.{index}.quantityNeeded"] = (
                f"Guests are already bringing {claimed_count} of “{dish.name}”."
            )
    if fields:
        raise InvalidInputError(fields, code="quantity_below_claimed")


async def replace_dishes(
    session: AsyncSession, event_id: UUID, dishes: Sequence[schemas.Dish]
) -> None:
    """Dishes that keep their ID keep their claims."""
    kept_ids = [dish.id for dish in dishes]
    await session.execute(delete(Dish).where(Dish.event_id == event_id, Dish.id.not_in(kept_ids)))
    if not dishes:
        return
    upsert = insert(Dish)
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=[Dish.event_id, Dish.id],
            set_={name: upsert.excluded[name] for name in ("position", "name", "quantity_needed")},
        ),
        [
            {"event_id": event_id, "position": position, **dish.model_dump(by_alias=False)}
            for position, dish in enumerate(dishes)
        ],
    )
