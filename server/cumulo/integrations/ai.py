import asyncio
from dataclasses import dataclass
from typing import Protocol

from openai import AsyncOpenAI, OpenAIError
from pydantic import BaseModel, Field

from cumulo.schemas import WITHOUT_NUL
from cumulo.settings import AiSettings

# Under the app's 15 s timeout, so that a call that the app gave up on is never counted.
DEADLINE_SECONDS = 12
MAX_TEXT_LENGTH = 20_000


@dataclass(frozen=True)
class Prompt:
    instructions: str
    content: str


class GenerationError(Exception):
    """The message is safe to log: it holds nothing from the provider's response."""


class ExplanationClient(Protocol):
    async def generate_text(self, prompt: Prompt) -> str:
        """Return non-empty text, or raise GenerationError."""


class CompletionMessage(BaseModel, str_strip_whitespace=True):
    content: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH, pattern=WITHOUT_NUL)


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    """The part of a response that is used. The openai package does not validate responses."""

    choices: list[CompletionChoice] = Field(min_length=1)


class ChatCompletionsClient:
    """A client for any provider of the OpenAI-compatible Chat Completions protocol."""

    def __init__(
        self, base_url: str, api_key: str, model: str, deadline_seconds: float = DEADLINE_SECONDS
    ) -> None:
        self._client = AsyncOpenAI(base_url=base_url, api_key=api_key, max_retries=0)
        self._model = model
        self._deadline_seconds = deadline_seconds

    async def generate_text(self, prompt: Prompt) -> str:
        try:
            # The client's own timeout applies to each read, so a slow response would outlast it.
            async with asyncio.timeout(self._deadline_seconds):
                # Providers disagree on the name of the token limit, so the prompt sets the length.
                response = await self._client.chat.completions.create(
                    model=self._model,
                    messages=[
                        {"role": "system", "content": prompt.instructions},
                        {"role": "user", "content": prompt.content},
                    ],
                )
            completion = Completion.model_validate(response, from_attributes=True)
        except (OpenAIError, TimeoutError, ValueError) as error:
            raise GenerationError(type(error).__name__) from None
        return completion.choices[0].message.content


def create_explanation_client(settings: AiSettings) -> ExplanationClient | None:
    if not (settings.ai_base_url and settings.ai_api_key and settings.ai_model):
        return None
    return ChatCompletionsClient(
        str(settings.ai_base_url), settings.ai_api_key.get_secret_value(), settings.ai_model
    )
