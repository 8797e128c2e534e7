from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

NO_STORE_HEADERS = {"Cache-Control": "no-store"}


class NoStoreMiddleware:
    """Forbids caching of every response whose path does not start with `cacheable_prefix`.

    The HTTP clients of iOS and Android cache to disk, where data would outlive a deleted account.
    """

    def __init__(self, app: ASGIApp, cacheable_prefix: str) -> None:
        self._app = app
        self._cacheable_prefix = cacheable_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(self._cacheable_prefix):
            await self._app(scope, receive, send)
            return

        async def send_with_no_store(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(NO_STORE_HEADERS)
            await send(message)

        await self._app(scope, receive, send_with_no_store)
