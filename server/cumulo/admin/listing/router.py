from typing import Annotated

from fastapi import APIRouter, Query, Response

from cumulo.admin.access import CurrentEditor
from cumulo.admin.listing.search import QuestionQuery, search_questions
from cumulo.admin.responses import render_admin_page
from cumulo.content.blueprints import load_blueprints
from cumulo.dependencies import Database

router = APIRouter()


@router.get("/questions")
async def list_questions(
    query: Annotated[QuestionQuery, Query()], editor: CurrentEditor, db: Database
) -> Response:
    return render_admin_page(
        "listing/page.html",
        editor=editor,
        blueprints=load_blueprints(),
        query=query,
        page=await search_questions(db, query),
    )
