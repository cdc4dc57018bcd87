import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg

from festoon.db.engine import CONNECT_TIMEOUT_SECONDS, render_dsn
from festoon.schemas.live import LiveChange, LiveReady
from festoon.services.changes import CHANGES_CHANNEL, parse_change

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 20
MAX_QUEUE_SIZE = 1000
READY = LiveReady(type="ready")

MessageQueue = asyncio.Queue[LiveChange | LiveReady]


def enqueue_message(queue: MessageQueue, message: LiveChange | LiveReady) -> None:
    """A subscriber that has fallen behind gets one `ready`, which makes it refetch everything."""
    if queue.qsize() >= MAX_QUEUE_SIZE:
        while not queue.empty():
            queue.get_nowait()
        message = READY
    queue.put_nowait(message)


class ChangeListener:
    """A worker's one LISTEN connection, fanned out to its WebSockets by owner."""

    def __init__(self, database_url: str, on_reconnect: Callable[[], Awaitable[None]]) -> None:
        self._on_reconnect = on_reconnect
        self._has_connected = False
        self._dsn = render_dsn(database_url)
        self._queues: defaultdict[UUID, set[MessageQueue]] = defaultdict(set)
        self._is_listening = False

    @contextmanager
    def subscribe(self, owner_id: UUID) -> Iterator[MessageQueue]:
        """The queue receives `ready` as soon as the listener is connected, and after each gap."""
        queue: MessageQueue = asyncio.Queue()
        if self._is_listening:
            queue.put_nowait(READY)
        self._queues[owner_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[owner_id].remove(queue)
            if not self._queues[owner_id]:
                del self._queues[owner_id]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            # Any error that ended this task would silently stop the live updates for good.
            except Exception as error:
                logger.warning("LISTEN connection failed, retrying: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self._dsn, timeout=CONNECT_TIMEOUT_SECONDS)
        disconnected = asyncio.Event()
        try:
            connection.add_termination_listener(lambda _connection: disconnected.set())
            await connection.add_listener(CHANGES_CHANNEL, self._dispatch_change)
            if self._has_connected:
                await self._on_reconnect()
            self._has_connected = self._is_listening = True
            for queues in self._queues.values():
                for queue in queues:
                    enqueue_message(queue, READY)
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(disconnected.wait(), KEEPALIVE_INTERVAL_SECONDS)
                # Raises when the connection was closed or silently dropped.
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            self._is_listening = False
            connection.terminate()

    def _dispatch_change(
        self, _connection: object, _pid: int, _channel: str, payload: object
    ) -> None:
        owner_id, change = parse_change(str(payload))
        for queue in self._queues.get(owner_id, ()):
            enqueue_message(queue, change)
