from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_NESTING_DEPTH = 20


class OrjsonParser(JSONParser):
    """Refuses lone surrogates, non-finite numbers and deep nesting."""

    def parse(self, stream: IO[bytes], *args: Any, **kwargs: Any) -> Any:
        try:
            data = orjson.loads(stream.read())
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The body is not valid JSON: {error.msg}.") from error
        check_nesting(data, depth=0)
        return data


def check_nesting(value: Any, depth: int) -> None:
    if depth > MAX_NESTING_DEPTH:
        raise ParseError(f"The body is nested deeper than {MAX_NESTING_DEPTH} levels.")
    if isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            check_nesting(child, depth + 1)
