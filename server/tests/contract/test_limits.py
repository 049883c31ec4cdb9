from tests.contract.operations import OPERATIONS, list_fields


def list_fields_without_keywords(json_type, keywords):
    return [
        ".".join([operation.id, *field_path])
        for operation in OPERATIONS
        for field_path, schema in list_fields(operation.request_schema)
        if json_type in schema.get("type", []) and not keywords & schema.keys()
    ]


def test_every_text_in_a_request_states_its_limit():
    assert list_fields_without_keywords("string", {"maxLength", "pattern", "enum", "format"}) == []


def test_every_list_in_a_request_states_its_limit():
    assert list_fields_without_keywords("array", {"maxItems"}) == []
