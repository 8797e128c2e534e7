import sys
from typing import Annotated

from fastapi import APIRouter, Depends, Header, HTTPException, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from cumulo.admin.access import CurrentEditor
from cumulo.admin.listing.search import QuestionQuery, list_matching_questions
from cumulo.admin.responses import render_admin_page
from cumulo.admin.transfer.download import dump_questions
from cumulo.admin.transfer.upload import InvalidUploadError, import_files
from cumulo.content.blueprints import load_blueprints
from cumulo.content.question_files import QuestionFile
from cumulo.content.service import extract_content
from cumulo.dependencies import Database, Now
from cumulo.models import UserRow
from cumulo.templating import PAGE_HEADERS

MAX_UPLOAD_BYTES = 20_000_000

router = APIRouter(prefix="/files")


def render_files_page(editor: UserRow, status_code: int = 200, **context: object) -> Response:
    return render_admin_page(
        "transfer/page.html", status_code, editor=editor, blueprints=load_blueprints(), **context
    )


async def read_uploaded_files(
    request: Request, content_length: Annotated[int, Header()]
) -> list[QuestionFile]:
    if content_length > MAX_UPLOAD_BYTES:
        raise HTTPException(413)
    async with request.form() as form_data:
        return [
            QuestionFile(file.filename, await file.read())
            for file in form_data.getlist("files")
            if isinstance(file, UploadFile) and file.filename
        ]


@router.get("")
async def show_files_page(editor: CurrentEditor) -> Response:
    return render_files_page(editor)


# FastAPI's own limit answers in plain text. `read_uploaded_files` applies one that has a page.
@router.post("", max_body_size=sys.maxsize)
async def upload_questions(
    editor: CurrentEditor,
    files: Annotated[list[QuestionFile], Depends(read_uploaded_files)],
    db: Database,
    now: Now,
) -> Response:
    if not files:
        return render_files_page(editor, 422, is_file_missing=True)
    try:
        return render_files_page(editor, result=await import_files(db, files, now))
    except InvalidUploadError as error:
        return render_files_page(editor, 422, faults=error.faults)


@router.get("/download")
async def download_questions(
    query: Annotated[QuestionQuery, Query()], db: Database, now: Now
) -> Response:
    rows = await list_matching_questions(db, query)
    text = await run_in_threadpool(dump_questions, [extract_content(row) for row in rows])
    certification_ids = sorted({row.certification_id for row in rows})
    file_name = "-".join(["cumulo", *certification_ids, f"{now:%Y-%m-%d}.yaml"])
    headers = PAGE_HEADERS | {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(text, headers=headers, media_type="application/yaml")
