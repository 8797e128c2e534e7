from fastapi import APIRouter, Response

from cumulo.admin import reports
from cumulo.admin.access import CurrentEditor
from cumulo.admin.coverage import list_coverage
from cumulo.admin.responses import render_admin_page
from cumulo.dependencies import Database

SHOWN_REPORT_COUNT = 5

router = APIRouter()


@router.get("/")
async def show_overview(editor: CurrentEditor, db: Database) -> Response:
    return render_admin_page(
        "overview.html",
        editor=editor,
        banks=await list_coverage(db),
        open_report_count=await reports.count_open_reports(db),
        latest_reports=await reports.list_latest_open_reports(db, SHOWN_REPORT_COUNT),
    )
