class ApplicationError(Exception):
    """A failure that the app explains to the user.

    The app translates `code` and interpolates `params`. `message` is for developers.
    """

    status_code = 400

    def __init__(self, code: str, message: str, **params: str | float) -> None:
        super().__init__(message)
        self.code = code
        self.params = params


class ConflictError(ApplicationError):
    status_code = 409


class LockedError(ApplicationError):
    status_code = 429


class UnavailableError(ApplicationError):
    status_code = 503
