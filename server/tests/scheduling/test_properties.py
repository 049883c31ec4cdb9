"""Generated days, checked against a model that counts occupancy minute by minute."""

from collections import Counter
from datetime import timedelta
from itertools import pairwise
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from tests.scheduling.builders import build_requirement
from tests.support import parse_local_time
from wagdesk.scheduling.assignment import advance_add_ons
from wagdesk.scheduling.day_schedule import DaySchedule, Interval, Resource, Slot
from wagdesk.scheduling.slot_search import find_earliest_slot

MINUTE = timedelta(minutes=1)
OPENING = parse_local_time("08:00")
CLOSING_MINUTE = 300
SKILL_TAGS = st.sampled_from(["grooming", "bathing"])
OPTIONAL_SKILL_TAGS = SKILL_TAGS | st.none()
ROOM_TYPES = st.sampled_from(["table", "tub"])


@st.composite
def generate_schedule(draw):
    skill_sets = draw(st.lists(st.sets(SKILL_TAGS, min_size=1), min_size=1, max_size=4))
    room_types = ["table", "tub", *draw(st.lists(ROOM_TYPES, max_size=2))]
    staff = [Resource(UUID(int=100 + index), f"Staff {index}", tags) for index, tags in enumerate(skill_sets)]
    rooms = [
        Resource(UUID(int=200 + index), f"Room {index}", [room_type], capacity=draw(st.integers(1, 3)))
        for index, room_type in enumerate(room_types)
    ]
    return DaySchedule(Interval(OPENING, OPENING + CLOSING_MINUTE * MINUTE), staff, rooms)


@st.composite
def generate_request(draw, add_on_room_types):
    """Draw the `service`, `add_ons` and `now` of one slot search."""
    pet_id = UUID(int=draw(st.integers(1, 8)))
    service = build_requirement(
        draw(st.integers(10, 90)), draw(OPTIONAL_SKILL_TAGS), draw(ROOM_TYPES), pet_id
    )
    add_ons = [
        build_requirement(draw(st.integers(5, 30)), draw(SKILL_TAGS), draw(add_on_room_types), pet_id)
        for _ in range(draw(st.integers(0, 3)))
    ]
    return service, add_ons, OPENING + draw(st.integers(-30, CLOSING_MINUTE)) * MINUTE


REQUESTS = st.lists(generate_request(ROOM_TYPES | st.none()), min_size=8, max_size=20)
SEQUENTIAL_REQUESTS = st.lists(generate_request(ROOM_TYPES), min_size=8, max_size=20)


def book_requests(schedule, requests, remove_first_add_on=False):
    """Book the earliest slot of each request in turn. A request with no slot yields None."""
    for service, add_ons, now in requests:
        slot = find_earliest_slot(schedule, service, add_ons, now)
        if slot and remove_first_add_on:
            slot = Slot(slot.service, slot.add_ons[1:])
            slot = advance_add_ons(schedule.add_assignments(list_assignments([slot])), slot, add_ons[1:], now)
        schedule = schedule.add_assignments(list_assignments([slot]))
        yield slot


def list_assignments(slots):
    return [assignment for slot in slots if slot for assignment in (slot.service, *slot.add_ons)]


def count_occupancy(slots):
    """Count assignments by `(participant_id, minute)`. A pet is occupied by staffed assignments only."""
    occupancy = Counter()
    for assignment in list_assignments(slots):
        pet_id = assignment.pet_id if assignment.staff_id else None
        minutes = range((assignment.start - OPENING) // MINUTE, (assignment.end - OPENING) // MINUTE)
        for participant_id in {pet_id, assignment.staff_id, assignment.room_id} - {None}:
            occupancy.update((participant_id, minute) for minute in minutes)
    return occupancy


def list_overbooked_names(resources, slots):
    occupancy = count_occupancy(slots)
    return [
        resource.name
        for resource in resources
        if any(occupancy[resource.id, minute] > resource.capacity for minute in range(CLOSING_MINUTE))
    ]


def can_assign(schedule, occupancy, requirement, minutes):
    def is_free(participant_id, capacity=1):
        return all(occupancy[participant_id, minute] < capacity for minute in minutes)

    has_room = any(
        requirement.room_type in room.tags and is_free(room.id, room.capacity) for room in schedule.rooms
    )
    has_staff = any(requirement.skill_tag in staff.tags and is_free(staff.id) for staff in schedule.staff)
    return has_room and (requirement.skill_tag is None or (has_staff and is_free(requirement.pet_id)))


def can_assign_in_sequence(schedule, occupancy, requirements, start_minute):
    for requirement in requirements:
        minutes = range(start_minute, start_minute + requirement.duration // MINUTE)
        if minutes.stop > CLOSING_MINUTE or not can_assign(schedule, occupancy, requirement, minutes):
            return False
        start_minute = minutes.stop
    return True


def find_start_by_brute_force(schedule, occupancy, requirements, now):
    for minute in range(0, CLOSING_MINUTE, 15):
        start = OPENING + minute * MINUTE
        if start >= now and can_assign_in_sequence(schedule, occupancy, requirements, minute):
            return start
    return None


@given(generate_schedule(), REQUESTS, st.booleans())
def test_no_staff_member_is_double_booked(schedule, requests, remove_first_add_on):
    assert list_overbooked_names(schedule.staff, book_requests(schedule, requests, remove_first_add_on)) == []


@given(generate_schedule(), REQUESTS, st.booleans())
def test_no_room_is_over_capacity(schedule, requests, remove_first_add_on):
    assert list_overbooked_names(schedule.rooms, book_requests(schedule, requests, remove_first_add_on)) == []


@given(generate_schedule(), REQUESTS)
def test_no_pet_has_two_staffed_services_at_once(schedule, requests):
    services = [slot.service for slot in book_requests(schedule, requests) if slot and slot.service.staff_id]
    for first, second in pairwise(sorted(services, key=lambda service: (service.pet_id, service.start))):
        assert first.pet_id != second.pet_id or first.end <= second.start


@given(generate_schedule(), REQUESTS, st.booleans())
def test_every_assignment_lies_between_now_and_closing(schedule, requests, remove_first_add_on):
    for (_, _, now), slot in zip(
        requests, book_requests(schedule, requests, remove_first_add_on), strict=True
    ):
        for assignment in list_assignments([slot]):
            assert max(now, OPENING) <= assignment.start < assignment.end <= schedule.opening_hours.end


@given(generate_schedule(), SEQUENTIAL_REQUESTS)
def test_earliest_slot_equals_brute_force_search(schedule, requests):
    occupancy = Counter()
    for (service, add_ons, now), slot in zip(requests, book_requests(schedule, requests), strict=True):
        expected_start = find_start_by_brute_force(schedule, occupancy, [service, *add_ons], now)
        assert (slot.service.start if slot else None) == expected_start
        occupancy.update(count_occupancy([slot]))
