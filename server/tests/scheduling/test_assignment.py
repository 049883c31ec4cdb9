from uuid import uuid4

from tests.scheduling.builders import (
    DANA,
    LEE,
    PET_ID,
    TABLE,
    build_assignment,
    build_requirement,
    build_schedule,
)
from tests.scheduling.support import format_local_time
from tests.support import parse_local_time
from wagdesk.scheduling.assignment import Conflict, assign_resources, assign_slot
from wagdesk.scheduling.day_schedule import Resource

START = parse_local_time("10:00")
GROOM = build_requirement()
DAYCARE = build_requirement(skill_tag=None)
NAIL_TRIM = build_requirement(15)
TEETH_BRUSHING = build_requirement(10, room_type=None)
FACIAL = build_requirement(10, room_type=None)


def list_add_on_starts(slot):
    return [format_local_time(add_on.start) for add_on in slot.add_ons]


def test_staff_member_with_fewest_minutes_is_chosen():
    schedule = build_schedule(
        build_assignment("08:00", "09:00", staff_id=DANA.id),
        build_assignment("08:00", "08:30", staff_id=LEE.id),
    )
    assert assign_resources(schedule, GROOM, START).staff_id == LEE.id


def test_room_with_fewest_minutes_is_chosen():
    unused_table = Resource(uuid4(), "Window table", ["table"])
    schedule = build_schedule(
        build_assignment("08:00", "09:00", room_id=TABLE.id), rooms=[TABLE, unused_table]
    )
    assert assign_resources(schedule, GROOM, START).room_id == unused_table.id


def test_remaining_tie_goes_by_name():
    assert assign_resources(build_schedule(staff=[LEE, DANA]), GROOM, START).staff_id == DANA.id


def test_staff_member_without_the_skill_is_not_chosen():
    schedule = build_schedule(staff=[Resource(uuid4(), "Abe", ["bathing"]), LEE])
    assert assign_resources(schedule, GROOM, START).staff_id == LEE.id


def test_service_without_skill_tag_needs_no_staff():
    assignment = assign_resources(build_schedule(staff=[]), DAYCARE, START)
    assert (assignment.staff_id, assignment.room_id) == (None, TABLE.id)


def test_back_to_back_assignments_do_not_conflict():
    schedule = build_schedule(
        build_assignment("09:00", "10:00", staff_id=DANA.id),
        build_assignment("11:00", "12:00", staff_id=DANA.id),
        staff=[DANA],
    )
    assert assign_resources(schedule, GROOM, START).staff_id == DANA.id


def test_consecutive_bookings_occupy_one_unit_of_capacity():
    schedule = build_schedule(
        build_assignment("10:00", "10:30", room_id=TABLE.id),
        build_assignment("10:30", "11:00", room_id=TABLE.id),
    )
    assert assign_resources(schedule, GROOM, START).room_id == TABLE.id


def test_room_at_capacity_for_one_minute_is_full():
    schedule = build_schedule(
        build_assignment("10:00", "10:31", room_id=TABLE.id),
        build_assignment("10:30", "11:00", room_id=TABLE.id),
    )
    assert assign_resources(schedule, GROOM, START) is Conflict.ROOM_FULL


def test_pet_cannot_have_two_staffed_services_at_once():
    schedule = build_schedule(build_assignment("10:30", "11:30", pet_id=PET_ID, staff_id=LEE.id))
    assert assign_resources(schedule, GROOM, START) is Conflict.PET_BUSY


def test_pet_cannot_have_one_unstaffed_service_twice_at_once():
    schedule = build_schedule(
        build_assignment("08:00", "17:00", pet_id=PET_ID, catalog_id=DAYCARE.catalog_id)
    )
    assert assign_resources(schedule, DAYCARE, START) is Conflict.PET_BUSY


def test_pet_in_daycare_can_be_groomed():
    schedule = build_schedule(build_assignment("08:00", "17:00", pet_id=PET_ID))
    assert assign_resources(schedule, GROOM, START).staff_id == DANA.id


def test_add_ons_with_rooms_run_back_to_back_after_the_service():
    slot = assign_slot(build_schedule(), GROOM, [NAIL_TRIM, build_requirement(30)], START, START)
    assert list_add_on_starts(slot) == ["11:00", "11:15"]


def test_add_on_without_room_runs_in_parallel_with_another_staff_member():
    slot = assign_slot(build_schedule(), GROOM, [TEETH_BRUSHING], START, START)
    assert (slot.service.staff_id, slot.add_ons[0].staff_id) == (DANA.id, LEE.id)
    assert list_add_on_starts(slot) == ["10:00"]


def test_parallel_add_ons_do_not_overlap_each_other():
    schedule = build_schedule(staff=[DANA, LEE, Resource(uuid4(), "Noor", ["grooming"])])
    slot = assign_slot(schedule, GROOM, [TEETH_BRUSHING, FACIAL], START, START)
    assert list_add_on_starts(slot) == ["10:00", "10:10"]


def test_parallel_add_on_starts_when_another_staff_member_becomes_free():
    schedule = build_schedule(build_assignment("09:30", "10:25", staff_id=LEE.id))
    assert list_add_on_starts(assign_slot(schedule, GROOM, [TEETH_BRUSHING], START, START)) == ["10:25"]


def test_add_on_without_room_follows_the_service_of_the_only_groomer():
    slot = assign_slot(build_schedule(staff=[DANA]), GROOM, [TEETH_BRUSHING], START, START)
    assert list_add_on_starts(slot) == ["11:00"]


def test_parallel_add_on_does_not_start_in_the_past():
    slot = assign_slot(build_schedule(), GROOM, [TEETH_BRUSHING], START, now=parse_local_time("10:20:30"))
    assert list_add_on_starts(slot) == ["10:21"]
