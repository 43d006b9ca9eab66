"""Generates requests from openapi.json. Every run generates the same ones."""

import json
import os
from collections import defaultdict
from pathlib import Path

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode

# For a longer search: CONTRACT_EXAMPLE_COUNT=100 pytest tests/contract --timeout 0
EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "3"))


def rewrite_uniform_tuple(schema):
    """Schemathesis rejects `prefixItems` in a response schema. This form is equivalent."""
    match schema:
        case {"prefixItems": [first, second], "maxItems": 2, **keywords} if first == second:
            return {**keywords, "items": first, "maxItems": 2}
    return schema


def load_operations_by_tag():
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    path = Path(__file__).parents[2] / "openapi.json"
    document = json.loads(path.read_text(), object_hook=rewrite_uniform_tuple)
    schema = schemathesis.openapi.from_dict(document, config=config)
    operations_by_tag = defaultdict(list)
    for result in schema.get_all_operations():
        operation = result.ok()
        operations_by_tag[operation.tags[0]].append(operation)
    return operations_by_tag


def generate_cases(
    operation, modes=tuple(GenerationMode), path_parameters=None, count_per_mode=EXAMPLE_COUNT
):
    """Return a list, because Hypothesis cannot run a test on the event loop of the fixtures."""
    cases = []
    strategy = strategies.one_of(
        operation.as_strategy(mode, path_parameters=path_parameters) for mode in modes
    )

    @settings(
        derandomize=True,
        max_examples=count_per_mode * len(modes),
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases
