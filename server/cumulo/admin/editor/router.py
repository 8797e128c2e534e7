from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response
from pydantic import BaseModel, Json
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.admin.access import CurrentEditor
from cumulo.admin.editor import service
from cumulo.admin.editor.conflicts import Conflict, find_conflict
from cumulo.admin.editor.form import QuestionForm
from cumulo.admin.editor.preview import build_preview
from cumulo.admin.editor.values import FormValues, extract_stored_values, extract_submitted_values
from cumulo.admin.reports import list_question_reports
from cumulo.admin.responses import build_redirect, render_admin_page
from cumulo.content.blueprints import get_blueprint_of_question, load_blueprints
from cumulo.content.service import Origin, save_questions
from cumulo.dependencies import Database, Now
from cumulo.models import QuestionRow, UserRow
from cumulo.schemas import ContentId

NEW_QUESTION_VALUES = {"difficulty": "medium", "tier": "premium"}

router = APIRouter(prefix="/questions")


class HiddenFields(BaseModel):
    # What was stored when the form was rendered.
    original_values: Json[FormValues]


async def read_submitted_values(request: Request) -> FormValues:
    return extract_submitted_values(await request.form())


SubmittedValues = Annotated[FormValues, Depends(read_submitted_values)]


def build_new_form(values: FormValues) -> QuestionForm:
    return QuestionForm(values, load_blueprints(), published_keys=set())


async def build_edit_form(db: AsyncSession, question_id: str, values: FormValues) -> QuestionForm:
    published_keys = await service.get_published_option_keys(db, question_id)
    return QuestionForm(values, [get_blueprint_of_question(question_id)], published_keys)


def render_new_page(editor: UserRow, form: QuestionForm, status_code: int = 200) -> Response:
    return render_admin_page(
        "editor/new.html", status_code, editor=editor, form=form, preview=build_preview(form)
    )


async def render_edit_page(
    db: AsyncSession,
    editor: UserRow,
    question: QuestionRow,
    form: QuestionForm,
    status_code: int = 200,
    notice: str = "",
    conflict: Conflict | None = None,
) -> Response:
    return render_admin_page(
        "editor/edit.html",
        status_code,
        editor=editor,
        form=form,
        preview=build_preview(form),
        question=question,
        blueprint=get_blueprint_of_question(question.id),
        original_values=extract_stored_values(question),
        reports=await list_question_reports(db, question.id),
        notice=notice,
        conflict=conflict,
    )


def redirect_to_question(question_id: str, notice: str) -> Response:
    return build_redirect(f"/admin/questions/{question_id}", notice=notice)


@router.post("/preview")
async def preview_question(values: SubmittedValues) -> Response:
    form = build_new_form(values)
    return render_admin_page("editor/preview.html", form=form, preview=build_preview(form))


@router.get("/new")
async def show_new_question(editor: CurrentEditor) -> Response:
    return render_new_page(editor, build_new_form(NEW_QUESTION_VALUES))


@router.post("/new")
async def create_question(
    values: SubmittedValues, editor: CurrentEditor, db: Database, now: Now
) -> Response:
    form = build_new_form(values)
    draft = form.parse_question(question_id=form.task.data, retired=False)
    if draft is None:
        return render_new_page(editor, form, 422)
    return redirect_to_question(await service.add_question(db, draft, now), "added")


@router.get("/{question_id}")
async def show_question(
    question_id: ContentId, editor: CurrentEditor, db: Database, notice: str = ""
) -> Response:
    stored = await service.get_question(db, question_id)
    form = await build_edit_form(db, question_id, extract_stored_values(stored))
    return await render_edit_page(db, editor, stored, form, notice=notice)


@router.post("/{question_id}")
async def update_question(
    question_id: ContentId,
    values: SubmittedValues,
    hidden_fields: Annotated[HiddenFields, Form()],
    editor: CurrentEditor,
    db: Database,
    now: Now,
) -> Response:
    stored = await service.lock_question(db, question_id)
    conflict = find_conflict(hidden_fields.original_values, extract_stored_values(stored), values)
    if conflict:
        form = await build_edit_form(db, question_id, conflict.merged_values)
        return await render_edit_page(db, editor, stored, form, 409, conflict=conflict)

    form = await build_edit_form(db, question_id, values)
    question = form.parse_question(question_id, retired=stored.retired)
    if question is None:
        return await render_edit_page(db, editor, stored, form, 422)
    result = await save_questions(db, [question], Origin.EDITOR, now)
    return redirect_to_question(question_id, "saved" if result.changed_ids else "unchanged")


@router.post("/{question_id}/retire")
async def retire_question(question_id: ContentId, db: Database, now: Now) -> Response:
    await service.set_retired(db, question_id, now, retired=True)
    return build_redirect(f"/admin/questions/{question_id}")


@router.post("/{question_id}/restore")
async def restore_question(question_id: ContentId, db: Database, now: Now) -> Response:
    await service.set_retired(db, question_id, now, retired=False)
    return redirect_to_question(question_id, "restored")
