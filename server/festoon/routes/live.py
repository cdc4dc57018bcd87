import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from festoon.context import AppContext
from festoon.enums import ChangeSubject
from festoon.errors import UnauthorizedError
from festoon.middleware.requests import is_database_outage
from festoon.routes.dependencies import get_app_context
from festoon.schemas.live import LiveChange, LivePing, LiveReady
from festoon.services.live import MessageQueue
from festoon.services.sessions import authenticate

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 25
CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_UNAUTHORIZED = 4401
CLOSE_TOKEN_TIMEOUT = 4408


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    """The token is the first message and not a query parameter, which proxies would log."""
    context = get_app_context(websocket)
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await asyncio.wait_for(receive_text(websocket), TOKEN_TIMEOUT_SECONDS)
        except TimeoutError:
            await websocket.close(CLOSE_TOKEN_TIMEOUT)
            return
        try:
            with context.change_listener.subscribe(await get_user_id(context, token)) as queue:
                await relay_until_disconnected(websocket, token, queue)
        except UnauthorizedError:
            await websocket.close(CLOSE_UNAUTHORIZED)
        except Exception as error:
            if not is_database_outage(error):
                raise
            await websocket.close(CLOSE_TRY_AGAIN_LATER)


async def receive_text(websocket: WebSocket) -> str:
    """Returns an empty string for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return str(message.get("text") or "")


async def get_user_id(context: AppContext, token: str) -> UUID:
    async with context.session_factory() as session:
        authentication = await authenticate(session, context.settings, token)
    return authentication.user.id


async def relay_until_disconnected(websocket: WebSocket, token: str, queue: MessageQueue) -> None:
    tasks = [
        asyncio.create_task(discard_incoming_messages(websocket)),
        asyncio.create_task(send_messages(websocket, token, queue)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*finished_tasks)
    finally:
        for task in tasks:
            task.cancel()


async def discard_incoming_messages(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


def may_follow_revocation(message: LiveChange | LiveReady | LivePing) -> bool:
    """Revoking a session is announced as a change of the account, which a gap can hide."""
    if isinstance(message, LiveChange):
        return message.subject is ChangeSubject.ACCOUNT
    return isinstance(message, LiveReady)


async def send_messages(websocket: WebSocket, token: str, queue: MessageQueue) -> None:
    while True:
        message: LiveChange | LiveReady | LivePing
        try:
            message = await asyncio.wait_for(queue.get(), PING_INTERVAL_SECONDS)
        except TimeoutError:
            message = LivePing(type="ping")
        if may_follow_revocation(message):
            await get_user_id(get_app_context(websocket), token)
        await websocket.send_text(message.model_dump_json())
