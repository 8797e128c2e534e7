"""Each certification's exam format, domains and tasks, from `certifications.yaml`."""

from functools import cache
from importlib.resources import files

import yaml
from pydantic import BaseModel, TypeAdapter

CONTENT_DIRECTORY = files("cumulo.content")


class DomainBlueprint(BaseModel):
    id: str
    name: str
    weight_pct: int
    target_question_count: int
    task_name_by_id: dict[str, str]


class Blueprint(BaseModel):
    id: str
    code: str
    name: str
    question_id_prefix: str
    pass_mark_pct: int
    time_limit_min: int
    full_length: int
    domains: list[DomainBlueprint]

    @property
    def domain_id_by_task_id(self) -> dict[str, str]:
        return {task_id: domain.id for domain in self.domains for task_id in domain.task_name_by_id}


@cache
def load_blueprints() -> list[Blueprint]:
    data = yaml.safe_load((CONTENT_DIRECTORY / "certifications.yaml").read_bytes())
    return TypeAdapter(list[Blueprint]).validate_python(data)


def get_blueprint_of_question(question_id: str) -> Blueprint:
    """Return the blueprint that the prefix of `question_id` names, or raise ValueError."""
    blueprints = {blueprint.question_id_prefix: blueprint for blueprint in load_blueprints()}
    prefix, _, remainder = question_id.partition("-")
    if prefix not in blueprints or not remainder:
        raise ValueError(f"must have the form <{'|'.join(blueprints)}>-<task id>-<number>")
    return blueprints[prefix]
