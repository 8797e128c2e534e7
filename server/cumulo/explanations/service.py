import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.bulk_statements import match_any
from cumulo.entitlements import service as entitlements
from cumulo.errors import (
    AiFailedError,
    AiUnavailableError,
    InvalidOptionError,
    NotFoundError,
    PremiumRequiredError,
)
from cumulo.explanations import quota
from cumulo.explanations.prompts import build_prompt
from cumulo.explanations.schemas import AiExplanation, AiExplanationRequest
from cumulo.integrations import Integrations
from cumulo.integrations.ai import GenerationError, Prompt
from cumulo.models import AiExplanationRow, AnswerRow, QuestionRow, QuestionVersionRow, UserRow
from cumulo.rate_limits import consume_rate_limit

logger = logging.getLogger(__name__)


async def list_explanations(
    db: AsyncSession, user_id: UUID, question_ids: list[str]
) -> list[AiExplanation]:
    rows = await db.scalars(
        select(AiExplanationRow)
        .where(
            AiExplanationRow.user_id == user_id,
            match_any(AiExplanationRow.question_id, question_ids),
        )
        .order_by(AiExplanationRow.created_at)
    )
    return [AiExplanation.model_validate(row) for row in rows]


async def get_or_generate_explanation(
    db: AsyncSession, integrations: Integrations, user: UserRow, request: AiExplanationRequest
) -> AiExplanation:
    now = integrations.clock.now()
    question = await get_readable_question(db, user.id, request.question_id, now)
    await validate_selection(db, question.id, request.selected_keys)
    locale = request.locale or user.locale
    primary_key = {
        "user_id": user.id,
        "question_id": question.id,
        "question_version": question.version,
        "selection": "".join(sorted(request.selected_keys)),
        "locale": locale,
    }
    if stored := await db.get(AiExplanationRow, primary_key):
        return AiExplanation.model_validate(stored)

    prompt = build_prompt(question, request.selected_keys, locale)
    text = await generate_counted_text(db, integrations, user.id, prompt, now)
    row = await db.scalar(
        insert(AiExplanationRow)
        .values(**primary_key, text=text, created_at=now)
        .on_conflict_do_nothing()
        .returning(AiExplanationRow)
    )
    if row is None:
        # A simultaneous request stored this explanation first, and was counted for it.
        await quota.refund_quota(db, user.id, now)
        row = await db.get_one(AiExplanationRow, primary_key)
    return AiExplanation.model_validate(row)


async def get_readable_question(
    db: AsyncSession, user_id: UUID, question_id: str, now: datetime
) -> QuestionRow:
    question = await db.get(QuestionRow, question_id)
    if question is None:
        raise NotFoundError(f"questionId: {question_id} does not exist")
    is_in_own_attempt = exists().where(
        AnswerRow.user_id == user_id, AnswerRow.question_id == question_id
    )
    if (
        question.is_free
        or (await entitlements.get_entitlement(db, user_id, now)).is_premium
        or await db.scalar(select(is_in_own_attempt))
    ):
        return question
    raise PremiumRequiredError(f"questionId: {question_id} requires premium")


async def validate_selection(db: AsyncSession, question_id: str, selected_keys: list[str]) -> None:
    # Any version counts, since a past answer can hold an option that was removed later.
    has_matching_version = exists().where(
        QuestionVersionRow.question_id == question_id,
        QuestionVersionRow.option_keys.contains(selected_keys),
    )
    if not await db.scalar(select(has_matching_version)):
        raise InvalidOptionError(f"selectedKeys: must be among the option keys of {question_id}")


async def generate_counted_text(
    db: AsyncSession, integrations: Integrations, user_id: UUID, prompt: Prompt, now: datetime
) -> str:
    """Call the model against the user's quota. A failed call is not counted."""
    if integrations.explanation_client is None:
        raise AiUnavailableError("This server has no AI model configured.")
    await consume_rate_limit(db, integrations.rate_limits.ai_requests, user_id, now)
    await quota.consume_quota(db, user_id, now)
    # Committing releases the connection for the duration of the model call.
    await db.commit()
    try:
        return await integrations.explanation_client.generate_text(prompt)
    except GenerationError as error:
        logger.warning("AI explanation failed: %s", error)
        await quota.refund_quota(db, user_id, now)
        await db.commit()
        raise AiFailedError("The AI model failed or timed out. The call was not counted.") from None
