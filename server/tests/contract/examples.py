"""A valid request for any operation, built from its schema and the ids of real records."""

import io
from uuid import uuid4

from werkzeug.datastructures import FileStorage

from tests.contract.operations import resolve_schema
from tests.factories import ADMIN_PIN
from tests.support import DEFAULT_DAY, parse_local_time
from wagdesk.core.casing import to_camel_case
from wagdesk.core.qr_codes import render_qr_png

CLIENT_GENERATED_ID_NAMES = {"idempotencyKey", "eventId"}
VALUES_BY_NAME = {
    "pin": ADMIN_PIN,
    "adminPin": ADMIN_PIN,
    "cardPin": ADMIN_PIN,
    "lastFour": "0123",
    "phone": "+12025550100",
    "email": "ada@example.com",
    "timezone": "America/New_York",
    "currency": "USD",
    "country": "US",
    "clockIn": parse_local_time("07:00").isoformat(),
    "clockOut": parse_local_time("08:00").isoformat(),
}
VALUES_BY_FORMAT = {
    "decimal": "5.00",
    "date": DEFAULT_DAY,
    "date-time": parse_local_time("12:00").isoformat(),
}

# Fields that a schema marks optional although a rule requires them together: one group per alternative.
FIELD_GROUPS_BY_OPERATION = {
    "quotePayment": [{"visitIds"}, {"planId", "petIds"}],
    "createPayment": [{"visitIds", "savedCardId", "cardPin"}, {"planId", "petIds", "newCard"}],
    "reassignAppointment": [{"roomId"}, {"staffId"}],
    "correctTimeEntry": [{"clockIn"}],
    "resolveRejectedEvent": [{"clockIn", "clockOut"}],
}
CHECKED_IN_OPERATION_IDS = {"getAddOnMenu", "assignAddOn", "removeAddOn"}


def get_id_name(field_name):
    """Return the key of a field in the salon's ids: `petId` for `pet_id`, `petId` and `petIds`."""
    return to_camel_case(field_name).removesuffix("s")


def select_ids(operation, ids):
    if operation.id in CHECKED_IN_OPERATION_IDS:
        return {**ids, "appointmentId": ids["checkedInAppointmentId"]}
    return ids


def build_request(operation, ids, included_names=()):
    """Return the parts of a request with the required fields and the optional ones in `included_names`."""
    groups = FIELD_GROUPS_BY_OPERATION.get(operation.id, [set()])
    group = next((group for group in groups if group.intersection(included_names)), groups[0])
    return build_value("", operation.request_schema, ids, group.union(included_names))


def build_value(name, schema, ids, included_names):
    schema = resolve_schema(schema)
    if "properties" in schema:
        return {
            key: build_value(key, property_schema, ids, included_names)
            for key, property_schema in schema["properties"].items()
            if key in included_names or key in schema.get("required", [])
        }
    if "items" in schema:
        return [build_value(name, schema["items"], ids, included_names)]
    if schema.get("format") == "uuid":
        return str(uuid4() if name in CLIENT_GENERATED_ID_NAMES else ids[get_id_name(name)])
    if schema.get("format") == "binary":
        return FileStorage(io.BytesIO(render_qr_png("photo")), "photo.png")
    if "enum" in schema:
        return schema["enum"][0]
    if "integer" in schema["type"]:
        return schema["minimum"]
    if "boolean" in schema["type"]:
        return True
    return VALUES_BY_NAME.get(name) or VALUES_BY_FORMAT.get(schema.get("format"), "Text")


def send_request(client, operation, request):
    return client.open(
        operation.path.format(**request.get("path", {})),
        method=operation.method,
        query_string=request.get("query"),
        json=request.get("json"),
        data=request.get("form"),
    )
