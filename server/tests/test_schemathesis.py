import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from otolog_server.application import generate_openapi

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
AUTHORIZATION = {"Authorization": f"Bearer {'schemathesis' * 3}"}

config = schemathesis.Config.from_dict(
    {"seed": 1, "generation": {"max-examples": 25, "deterministic": True}}
)
schema = schemathesis.openapi.from_dict(generate_openapi(), config=config)


@schema.parametrize()
def test_generated_requests_get_documented_responses(case, server_url):
    case.call_and_validate(base_url=server_url, headers=AUTHORIZATION, checks=CHECKS)
