"""Every operation in the OpenAPI document is covered, including those added later."""

import os
from collections import Counter

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings

from plantroom.app import create_openapi_document
from tests.fuzz.scenario import Scenario
from tests.fuzz.strategies import create_requests

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "20"))
PATH_EXAMPLE_COUNT = 6
SEED = int(os.environ.get("FUZZ_SEED", "1"))
DOCUMENT = create_openapi_document()
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_request_gives_no_server_error(client, workspace, method, path):
    scenario = Scenario(workspace)
    operation = DOCUMENT["paths"][path][method]
    has_query = any(parameter["in"] == "query" for parameter in operation.get("parameters", []))
    has_only_path_input = not has_query and "requestBody" not in operation
    status_counts = Counter()

    # Requests change the company, so a shrunk example would not meet the same state.
    @seed(SEED)
    @settings(
        max_examples=PATH_EXAMPLE_COUNT if has_only_path_input else EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(create_requests(operation, DOCUMENT))
    def check_request(request):
        url, options = scenario.encode_request(path, request)
        for user in scenario.users:
            options["headers"]["Authorization"] = f"Bearer {user.tokens['accessToken']}"
            response = client.request(method, url, **options)
            status_counts[response.status_code] += 1
            assert response.status_code < 500, response.text
            assert response.is_success or "code" in response.json()
            # A request that the route refuses for this role is repeated for the next one.
            if response.status_code not in (403, 404):
                break
        if response.is_success and method == "patch":
            scenario.refresh_versions()

    check_request()
    print(f"\n{method.upper()} {path}: {dict(sorted(status_counts.items()))}")
