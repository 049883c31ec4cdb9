"""Every id in every path, query and body. An id field with a new name fails until `Salon` has its record."""

import pytest

from tests.contract.examples import (
    CLIENT_GENERATED_ID_NAMES,
    build_request,
    get_id_name,
    select_ids,
    send_request,
)
from tests.contract.operations import OPERATIONS, list_fields
from tests.contract.salon import Salon
from tests.factories import OwnerFactory

LOCATION_SCOPES = {"device", "any_session", "owner", "staff", "desk", "admin"}
OWNER_SCOPES = {"any_session", "owner"}
CATALOG_ID_NAMES = {"serviceId", "addOnId", "planId", "questionId"}


def parametrize_id_fields(scopes, excluded_names=()):
    id_fields = [
        pytest.param(operation, field_path, id=".".join([operation.id, *field_path]))
        for operation in OPERATIONS
        for field_path, schema in list_fields(operation.request_schema)
        if operation.scope in scopes
        and schema.get("format") == "uuid"
        and get_id_name(field_path[-1]) not in {*CLIENT_GENERATED_ID_NAMES, *excluded_names}
    ]
    return pytest.mark.parametrize(("operation", "field_path"), id_fields)


@pytest.fixture(scope="module")
def other_location_ids(salon):
    return Salon().ids


@pytest.fixture(scope="module")
def other_owner_ids(salon):
    return salon.create_owner_records(OwnerFactory(location=salon.location))


@pytest.fixture
def send_with_id(operation, field_path, salon, clients_by_scope):
    """Return a function that sends the caller's own ids, except for one from `source_ids` at `field_path`."""

    def send_with_id_from(source_ids):
        id_name = get_id_name(field_path[-1])
        ids = {**select_ids(operation, salon.ids), id_name: select_ids(operation, source_ids)[id_name]}
        request = build_request(operation, ids, included_names=field_path)
        return send_request(clients_by_scope[operation.scope], operation, request)

    return send_with_id_from


@parametrize_id_fields(LOCATION_SCOPES)
def test_own_id_is_found(send_with_id, salon):
    """Shows that the 404 of the other tests comes from the one replaced id."""
    response = send_with_id(salon.ids)

    assert response.status_code not in {404, 422}, response.text


@parametrize_id_fields(LOCATION_SCOPES)
def test_id_of_another_location_is_not_found(send_with_id, other_location_ids):
    response = send_with_id(other_location_ids)

    assert response.status_code == 404, response.text


@parametrize_id_fields(OWNER_SCOPES, excluded_names=CATALOG_ID_NAMES)
def test_id_of_another_owner_is_not_found(send_with_id, other_owner_ids):
    response = send_with_id(other_owner_ids)

    assert response.status_code == 404, response.text
