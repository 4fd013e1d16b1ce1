"""No message includes a URL or a response body, since either can hold an ID number."""


class DatadisError(Exception):
    """Datadis answered one query with an error. Other queries may succeed."""


class DatadisUnreachableError(DatadisError):
    """A request timed out or could not connect."""


class OperatorLoginError(Exception):
    """There is no token for the operator's account. No household is at fault."""


class AuthorizationError(Exception):
    """The holder does not authorize the operator to read the supply."""
