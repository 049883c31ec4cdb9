"""Rendering of every failure as `{code, message, details}`."""

import logging
from http import HTTPStatus

from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from wagdesk.core.errors import ApiError
from wagdesk.core.logs import describe_exception

logger = logging.getLogger(__name__)

HTTP_ERROR_MESSAGES: dict[int | None, str] = {
    HTTPStatus.NOT_FOUND: "We couldn't find that.",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "That's too large to send.",
    HTTPStatus.INTERNAL_SERVER_ERROR: "Something went wrong on our side. Please try again.",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(OperationalError, render_database_error)
    app.register_error_handler(PoolTimeoutError, render_database_error)


def render_api_error(error: ApiError) -> Response:
    response = jsonify(code=error.code, message=error.message, details=error.details)
    response.status_code = error.status
    return response


def render_http_error(error: HTTPException) -> tuple[Response, int, list[tuple[str, str]]]:
    code = error.name.lower().replace(" ", "_")
    message = HTTP_ERROR_MESSAGES.get(error.code, error.description or error.name)
    headers = [(name, value) for name, value in error.get_headers() if name != "Content-Type"]
    return render_api_error(ApiError(code, message)), error.code or HTTPStatus.BAD_REQUEST, headers


def render_database_error(error: OperationalError | PoolTimeoutError) -> Response:
    logger.error("Database is unavailable: %s", describe_exception(error.__cause__ or error))
    refusal = ApiError("service_unavailable", "We can't reach our records right now. Please try again.")
    response = render_api_error(refusal)
    response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    return response
