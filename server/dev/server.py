from types import FrameType

import uvicorn


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # Under `npm run dev` one Ctrl-C arrives twice, which Uvicorn would take as a forced exit.
        self.should_exit = True
