from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "detail", "attr"],
    "properties": {
        "code": {"type": "string"},
        "detail": {"type": "string"},
        "attr": {"type": "string", "nullable": True},
        "params": {
            "type": "object",
            "additionalProperties": {"oneOf": [{"type": "string"}, {"type": "number"}]},
        },
    },
}
ERROR_RESPONSE_SCHEMA = {
    "type": "object",
    "required": ["type", "errors"],
    "properties": {
        "type": {"type": "string", "enum": ["validation_error", "client_error", "server_error"]},
        "errors": {"type": "array", "items": ERROR_SCHEMA},
    },
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """drf-spectacular hook that declares the one error shape on every operation."""
    result["components"]["schemas"]["ErrorResponse"] = ERROR_RESPONSE_SCHEMA
    schema_reference = {"$ref": "#/components/schemas/ErrorResponse"}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": schema_reference}},
            }
    return result
