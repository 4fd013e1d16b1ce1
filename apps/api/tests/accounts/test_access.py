"""Walks openapi.yaml, so an operation is private unless PUBLIC_OPERATIONS lists it."""

from uuid import UUID

import pytest

from tests.operations import OPERATIONS

PUBLIC_OPERATIONS = {
    "GET /auth/providers",
    "GET /health",
    "GET /logos/{file_name}",
    "GET /ping",
    "POST /auth/email-codes",
    "POST /auth/nonces",
    "POST /auth/refresh",
    "POST /auth/sessions",
    "POST /auth/sign-out",
    "POST /auth/social-sessions",
    "POST /auth/two-factor-sessions",
}


def fill_path_parameters(path, operation):
    values = {
        parameter["name"]: UUID(int=1) if parameter["schema"].get("format") == "uuid" else 1
        for parameter in operation.get("parameters", [])
    }
    return path.format(**values)


@pytest.mark.parametrize("name", sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS))
def test_private_operation_refuses_a_request_without_a_token(anonymous_client, name):
    method, path = name.split()

    response = anonymous_client.generic(method, fill_path_parameters(path, OPERATIONS[name]))

    assert response.status_code == 401


def test_schema_declares_the_same_operations_as_public():
    declared_names = {
        name
        for name, operation in OPERATIONS.items()
        if {"jwtAuth": []} not in operation.get("security", [])
    }

    assert declared_names == PUBLIC_OPERATIONS
