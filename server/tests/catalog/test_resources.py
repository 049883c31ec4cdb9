from tests.factories import AddOnFactory, RoomFactory, ServiceFactory, StaffFactory


def get_warning_codes(record):
    return [warning["code"] for warning in record["warnings"]]


def test_inactive_staff_and_archived_rooms_cannot_serve_a_service(admin_client, location):
    ServiceFactory(location=location)
    StaffFactory(location=location, active=False)
    RoomFactory(location=location, archived=True)

    [service] = admin_client.get("/admin/services").json

    assert get_warning_codes(service) == ["no_staff", "no_room"]


def test_service_without_a_skill_needs_no_staff(admin_client, location):
    ServiceFactory(location=location, skill_tag=None)

    [service] = admin_client.get("/admin/services").json

    assert get_warning_codes(service) == ["no_room"]


def test_add_on_has_its_own_warnings(admin_client, location):
    StaffFactory(location=location)
    AddOnFactory(service__location=location, skill_tag="dental", room_type=None)

    [service] = admin_client.get("/admin/services").json

    assert get_warning_codes(service["addOns"][0]) == ["no_staff"]


def test_tags_match_regardless_of_case_and_spacing(admin_client, location):
    StaffFactory(location=location, skill_tags=["hand stripping"])
    admin_client.post("/admin/rooms", json={"name": "Back", "roomType": "Wet Room", "capacity": 1})
    tags = {"roomType": " wet   ROOM ", "skillTag": "Hand  Stripping"}

    response = admin_client.patch(f"/admin/services/{ServiceFactory(location=location).id}", json=tags)

    assert response.json["warnings"] == []


def test_tags_in_use_are_listed_once_in_order(admin_client, location):
    StaffFactory(location=location, skill_tags=["grooming", "bathing"])
    RoomFactory(location=location, room_type="tub")
    AddOnFactory(service__location=location, skill_tag="dental", room_type=None)

    assert admin_client.get("/admin/tags").json == {
        "skillTags": ["bathing", "dental", "grooming"],
        "roomTypes": ["table", "tub"],
    }


def test_tags_of_archived_records_and_other_locations_are_not_listed(admin_client, location):
    ServiceFactory(location=location, archived=True)
    ServiceFactory()

    assert admin_client.get("/admin/tags").json == {"skillTags": [], "roomTypes": []}
