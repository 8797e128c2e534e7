from fastapi import APIRouter

from cumulo import errors
from cumulo.auth.dependencies import SESSION_ERRORS, CurrentUser
from cumulo.dependencies import AppIntegrations, Database, Now
from cumulo.explanations import quota, service
from cumulo.explanations.schemas import AiExplanationRequest, AiExplanationResult, AiUsage

router = APIRouter(prefix="/ai", tags=["ai"], responses=SESSION_ERRORS)


@router.post(
    "/explain",
    responses=errors.document_errors(
        errors.PremiumRequiredError,
        errors.NotFoundError,
        errors.InvalidOptionError,
        errors.AiQuotaExceededError,
        errors.RateLimitedError,
        errors.AiFailedError,
        errors.AiUnavailableError,
    ),
)
async def explain_question(
    body: AiExplanationRequest, user: CurrentUser, db: Database, integrations: AppIntegrations
) -> AiExplanationResult:
    """Return the stored explanation, which is free, or generate one and count it."""
    explanation = await service.get_or_generate_explanation(db, integrations, user, body)
    usage = await quota.get_usage(db, user.id, integrations.clock.now())
    return AiExplanationResult(explanation=explanation, usage=usage)


@router.get("/usage")
async def get_ai_usage(user: CurrentUser, db: Database, now: Now) -> AiUsage:
    return await quota.get_usage(db, user.id, now)
