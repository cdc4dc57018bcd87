import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func

from festoon.config import Settings
from festoon.db.engine import SessionFactory
from festoon.db.models import MagicCode, RateLimitCounter, UserSession
from festoon.log_format import format_exception_without_values
from festoon.services.reminders import send_due_reminders

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 3600


async def delete_expired_rows(session_factory: SessionFactory) -> None:
    for model in (UserSession, MagicCode, RateLimitCounter):
        async with session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at <= func.now()))


async def run_job(job: Callable[..., Awaitable[None]], *arguments: object) -> None:
    """APScheduler would log the exception's message, which can quote a guest's details."""
    try:
        await job(*arguments)
    except Exception as error:
        logger.error("job=%s %s", job.__name__, format_exception_without_values(error))


@contextmanager
def run_scheduled_jobs(session_factory: SessionFactory, settings: Settings) -> Iterator[None]:
    """Every worker runs every job, so a job must tolerate concurrent runs."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        run_job,
        "interval",
        args=(send_due_reminders, session_factory, settings),
        seconds=settings.reminder_interval_seconds,
    )
    scheduler.add_job(
        run_job,
        "interval",
        args=(delete_expired_rows, session_factory),
        seconds=CLEANUP_INTERVAL_SECONDS,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
