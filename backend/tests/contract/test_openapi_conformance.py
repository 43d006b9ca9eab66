"""Sends Schemathesis's requests to the in-process app: no 5xx, and no undocumented response."""

import pytest
import requests
from schemathesis import GenerationMode, checks

from tests.contract.case_generation import generate_cases, load_operations_by_tag
from tests.contract.valid_values import create_valid_values
from tests.support.phone import Phone

OPERATIONS_BY_TAG = load_operations_by_tag()
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]
# It succeeds only with a code from an identity provider, which tests/accounts has.
SIGN_IN_LABEL = "POST /auth/sso"


async def send_and_validate(caller, case):
    """Return the status code. Schemathesis serializes a case as arguments for `requests`."""
    request = requests.Request(**case.as_transport_kwargs(str(caller.base_url))).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    response = await caller.request(
        request.method, request.url, headers=headers, content=request.body
    )
    case.validate_response(response, checks=CHECKS)
    return response.status_code


def apply_valid_values(case, values):
    case.path_parameters = {name: values.path[name] for name in case.path_parameters}
    if isinstance(values.body, bytes):
        case.body = values.body
    elif isinstance(case.body, dict):
        case.body = case.body | values.body


@pytest.fixture
def app(app):
    # No listener runs without a server, and /health/ready would correctly answer 503.
    app.state.listener.is_listening = True
    return app


@pytest.fixture
def create_phone(create_user, other_employee, clock):
    async def create_phone():
        return Phone(await create_user(roles=["administrator"]), other_employee, clock)

    return create_phone


async def send_valid_cases(operation, create_phone):
    """Each case gets a new user and new records, so that no earlier case makes it a conflict."""
    placeholders = {parameter.name: "placeholder" for parameter in operation.path_parameters}
    status_codes = []
    for case in generate_cases(operation, [GenerationMode.POSITIVE], placeholders):
        phone = await create_phone()
        apply_valid_values(case, await create_valid_values(operation, phone))
        status_codes.append(await send_and_validate(phone.caller, case))
    return status_codes


async def send_arbitrary_cases(operation, phone):
    """Send valid and invalid cases as generated, to generated paths and to an existing record."""
    cases = generate_cases(operation, count_per_mode=1) if operation.path_parameters else []
    if operation.body or operation.query or operation.headers:
        values = await create_valid_values(operation, phone)
        path = {item.name: values.path[item.name] for item in operation.path_parameters}
        cases += generate_cases(operation, path_parameters=path)
    for case in cases:
        await send_and_validate(phone.caller, case)


# One test for each tag: an app and a database engine for each operation would be slower.
@pytest.mark.parametrize("tag", OPERATIONS_BY_TAG)
async def test_responses_conform_to_the_openapi_file(tag, create_phone, subtests):
    for operation in OPERATIONS_BY_TAG[tag]:
        with subtests.test(operation.label):
            status_codes = await send_valid_cases(operation, create_phone)
            await send_arbitrary_cases(operation, await create_phone())

            # Without one success, only the error schema would have been checked.
            assert min(status_codes) < 400 or operation.label == SIGN_IN_LABEL
