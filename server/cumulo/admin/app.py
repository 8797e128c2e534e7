"""The back office is an app of its own, so that its errors are pages and not JSON."""

from fastapi import Depends, FastAPI
from starlette.datastructures import State

from cumulo.admin import overview, reports, sign_in
from cumulo.admin.access import get_current_editor, refuse_cross_origin_change
from cumulo.admin.editor import router as editor
from cumulo.admin.error_pages import register_error_pages
from cumulo.admin.listing import router as listing
from cumulo.admin.transfer import router as transfer


def create_admin_app(state: State) -> FastAPI:
    app = FastAPI(openapi_url=None, dependencies=[Depends(refuse_cross_origin_change)])
    app.state = state
    app.include_router(sign_in.router)
    for router in (overview.router, listing.router, editor.router, reports.router, transfer.router):
        app.include_router(router, dependencies=[Depends(get_current_editor)])
    register_error_pages(app)
    return app
