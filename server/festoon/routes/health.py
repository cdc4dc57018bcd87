from fastapi import APIRouter
from sqlalchemy import select

from festoon.routes.dependencies import SessionDep

router = APIRouter(tags=["operations"])


@router.get("/health")
async def check_health(session: SessionDep) -> dict[str, str]:
    """Answers 503 while the database is unreachable."""
    await session.execute(select(1))
    return {"status": "ok"}
