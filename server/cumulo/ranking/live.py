"""The ranking WebSocket. It polls the database, so it sees uploads to every worker."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from cumulo.auth.sessions import authenticate_session
from cumulo.database import CONNECTION_ERRORS, SessionFactory
from cumulo.errors import DatabaseUnavailableError, UnauthorizedError
from cumulo.integrations.clock import Clock
from cumulo.ranking.schemas import RankingSubscription
from cumulo.ranking.service import get_ranking

UNAUTHORIZED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408
SUBSCRIPTION_TIMEOUT_SECONDS = 10


async def stream_ranking(
    websocket: WebSocket, session_factory: SessionFactory, clock: Clock, poll_seconds: float
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            session_token = await receive_session_token(websocket)
            sent_ranking = None
            while True:
                async with session_factory() as db:
                    user = await authenticate_session(db, session_token, clock.now())
                    ranking = await get_ranking(db, user, clock.now())
                if ranking != sent_ranking:
                    await websocket.send_text(ranking.model_dump_json(by_alias=True))
                    sent_ranking = ranking
                await wait_for_next_poll(websocket, poll_seconds)
        except UnauthorizedError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except TimeoutError:
            # Not 4401: a slow network must not sign the user out.
            await websocket.close(TIMEOUT_CLOSE_CODE)
        except CONNECTION_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, DatabaseUnavailableError.code)


async def receive_message_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, this accepts a binary message, as empty text."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def receive_session_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
        text = await receive_message_text(websocket)
    try:
        return RankingSubscription.model_validate_json(text).session_token
    except ValidationError:
        raise UnauthorizedError("The first message must be JSON with sessionToken.") from None


async def wait_for_next_poll(websocket: WebSocket, poll_seconds: float) -> None:
    """Read and discard messages, since only a read notices that the client disconnected."""
    with suppress(TimeoutError):
        async with asyncio.timeout(poll_seconds):
            while True:
                await receive_message_text(websocket)
