"""Typed refusals. The app shows `message` inline, so it is worded for the person at the screen."""

from http import HTTPStatus

from wagdesk.core.casing import to_camel_case


class ApiError(Exception):
    """Rendered as `{code, message, details}`; keyword arguments become the camelCase keys of `details`."""

    status: int = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, **details: object) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.details = {to_camel_case(name): value for name, value in details.items()}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN

    def __init__(self, message: str = "You don't have access to this.") -> None:
        super().__init__("forbidden", message)


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str = "We couldn't find that. It may have been removed.") -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    """A business rule refuses a well-formed request."""

    status = HTTPStatus.CONFLICT


class InvalidFieldsError(ApiError):
    """`messages_by_field` maps the request's camelCase field paths to the text shown under each field."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, messages_by_field: dict[str, str]) -> None:
        super().__init__("validation_failed", "Please check what you entered.", fields=messages_by_field)


class LockedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_sec: int) -> None:
        super().__init__("locked", "Too many tries.", retry_after_sec=retry_after_sec)
