"""Compares each domain's share of the live questions with its weight in the exam."""

from collections import Counter
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cumulo.content.blueprints import Blueprint, DomainBlueprint, load_blueprints
from cumulo.models import QuestionRow

TOLERANCE_PCT = 2


@dataclass(frozen=True)
class DomainCoverage:
    blueprint: DomainBlueprint
    question_count: int
    share_pct: int

    @property
    def is_below_weight(self) -> bool:
        return self.share_pct < self.blueprint.weight_pct - TOLERANCE_PCT


@dataclass(frozen=True)
class BankCoverage:
    blueprint: Blueprint
    question_count: int
    free_count: int
    domains: list[DomainCoverage]


def calculate_coverage(
    blueprint: Blueprint, question_counts: Counter[str], free_counts: Counter[str]
) -> BankCoverage:
    """Both counters are keyed by domain id."""
    total_count = sum(question_counts[domain.id] for domain in blueprint.domains)
    free_count = sum(free_counts[domain.id] for domain in blueprint.domains)
    domains = []
    for domain in blueprint.domains:
        count = question_counts[domain.id]
        domains.append(DomainCoverage(domain, count, round(100 * count / max(total_count, 1))))
    return BankCoverage(blueprint, total_count, free_count, domains)


async def list_coverage(db: AsyncSession) -> list[BankCoverage]:
    rows = await db.execute(
        select(QuestionRow.domain_id, func.count(), func.count().filter(QuestionRow.is_free))
        .where(~QuestionRow.retired)
        .group_by(QuestionRow.domain_id)
    )
    question_counts, free_counts = Counter[str](), Counter[str]()
    for domain_id, question_count, free_count in rows:
        question_counts[domain_id] = question_count
        free_counts[domain_id] = free_count
    return [
        calculate_coverage(blueprint, question_counts, free_counts)
        for blueprint in load_blueprints()
    ]
