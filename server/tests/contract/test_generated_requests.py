"""Requests that schemathesis generates from openapi.json, with valid tokens and the ids of real records."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.contract.examples import VALUES_BY_NAME, build_request, get_id_name, select_ids, send_request
from tests.contract.operations import OPENAPI_PATH, OPERATIONS
from wagdesk.core.fields import DecimalString

EXAMPLE_COUNT = 10
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
OPERATIONS_WITH_INPUT = [
    operation for operation in OPERATIONS if operation.request_schema["properties"].keys() - {"path"}
]


@pytest.fixture(scope="module")
def api_schema():
    schemathesis.openapi.format("decimal", strategies.from_regex(DecimalString.PATTERN, fullmatch=True))
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.config.generation.update(with_security_parameters=False)
    return schema


def replace_strings(value, values_by_name, name=""):
    """Put real values into a generated `value`, so that the request gets past lookups and format checks."""
    if isinstance(value, dict):
        return {key: replace_strings(item, values_by_name, key) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_strings(item, values_by_name, name) for item in value]
    return str(values_by_name.get(get_id_name(name), value)) if isinstance(value, str) else value


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_response_to_a_valid_request_matches_its_schema(operation, api_schema, salon, clients_by_scope):
    request = build_request(operation, select_ids(operation, salon.ids))
    case = api_schema[operation.path][operation.method].Case(path_parameters=request.get("path"))

    response = send_request(clients_by_scope[operation.scope], operation, request)

    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("mode", GenerationMode)
@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=str)
def test_response_to_a_generated_request_matches_its_schema(
    operation, mode, app, api_schema, salon, clients_by_scope
):
    ids = select_ids(operation, salon.ids)
    path_parameters = build_request(operation, ids).get("path")
    cases = api_schema[operation.path][operation.method].as_strategy(mode, path_parameters=path_parameters)

    @given(cases, strategies.sampled_from([ids | VALUES_BY_NAME, ids]))
    @settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    def check_case(case, values_by_name):
        case.query = replace_strings(case.query, values_by_name)
        case.body = replace_strings(case.body, values_by_name)
        response = case.call(app=app, session=clients_by_scope[operation.scope])
        case.validate_response(response, checks=CHECKS)

    check_case()
