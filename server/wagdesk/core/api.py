"""flask-smorest configuration: request parsing and the OpenAPI document."""

from collections.abc import Callable, Iterator
from typing import Any, NoReturn

import flask_smorest
from flask import Flask
from marshmallow import ValidationError, fields
from webargs.flaskparser import FlaskParser

from wagdesk.core.casing import to_camel_case
from wagdesk.core.errors import InvalidFieldsError
from wagdesk.core.schemas import ApiErrorSchema

SESSION_TOKEN_HEADER = "X-Session-Token"


class RequestParser(FlaskParser):
    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under the argument location ("json", "query").
        [messages] = error.messages_dict.values()
        raise InvalidFieldsError(dict(flatten_messages(messages)))


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield the dotted path and the first message of each invalid field."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    else:
        yield ".".join(path), messages[0]


class Blueprint(flask_smorest.Blueprint):
    """Uses each view's name as its `operationId`, which names the app's generated client function."""

    ARGUMENTS_PARSER = RequestParser()

    def route(self, rule: str, **options: Any) -> Callable[..., Any]:
        register_view = super().route(rule, **options)

        def decorate_view(view: Callable[..., Any]) -> Any:
            return register_view(self.doc(operationId=to_camel_case(view.__name__))(view))

        return decorate_view


class Api(flask_smorest.Api):
    ERROR_SCHEMA: Any = ApiErrorSchema


def create_api(app: Flask) -> Api:
    api = Api(app, spec_kwargs={"title": "Wagdesk API", "version": "1", "openapi_version": "3.1.0"})
    api.register_field(fields.Decimal, "string", "decimal")
    api.register_field(fields.Enum, "string", None)
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    api.spec.components.security_scheme(
        "sessionToken", {"type": "apiKey", "in": "header", "name": SESSION_TOKEN_HEADER}
    )
    return api
