import signal
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

from dev.server import DevServer


def test_a_repeated_sigint_still_shuts_the_app_down():
    events = []

    @asynccontextmanager
    async def interrupt_twice(app):
        signal.raise_signal(signal.SIGINT)
        signal.raise_signal(signal.SIGINT)
        yield
        events.append("shutdown")

    DevServer(uvicorn.Config(FastAPI(lifespan=interrupt_twice), port=0, log_config=None)).run()

    assert events == ["shutdown"]
