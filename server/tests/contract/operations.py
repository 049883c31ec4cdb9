"""The operations of openapi.json."""

import json
from dataclasses import dataclass

from tests.support import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
PART_NAMES_BY_MEDIA_TYPE = {"application/json": "json", "multipart/form-data": "form"}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    scope: str | None
    # An object whose properties are the parts of a request: "path", "query", "json" and "form".
    request_schema: dict

    def __str__(self):
        return self.id


def list_operations():
    for path, path_item in DOCUMENT["paths"].items():
        for method in sorted(path_item.keys() - {"parameters"}):
            definition = path_item[method]
            schema = build_request_schema(path_item.get("parameters", []), definition)
            yield Operation(
                definition["operationId"], method.upper(), path, definition.get("x-scope"), schema
            )


def build_request_schema(path_parameters, definition):
    parts = {}
    for parameter in path_parameters + definition.get("parameters", []):
        part = parts.setdefault(parameter["in"], {"properties": {}, "required": []})
        part["properties"][parameter["name"]] = parameter["schema"]
        if parameter.get("required"):
            part["required"].append(parameter["name"])
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        parts[PART_NAMES_BY_MEDIA_TYPE[media_type]] = content["schema"]
    return {"properties": parts, "required": list(parts)}


def resolve_schema(schema):
    return DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]] if "$ref" in schema else schema


def list_fields(schema, field_path=()):
    """Yield the path and schema of every value in `schema`. The items of a list share the list's path."""
    schema = resolve_schema(schema)
    yield field_path, schema
    for name, property_schema in schema.get("properties", {}).items():
        yield from list_fields(property_schema, (*field_path, name))
    for keyword in ("allOf", "anyOf", "oneOf"):
        for subschema in schema.get(keyword, []):
            yield from list_fields(subschema, field_path)
    if "items" in schema:
        yield from list_fields(schema["items"], field_path)


OPERATIONS = list(list_operations())
