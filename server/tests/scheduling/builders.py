"""Values for the tests of the pure scheduling rules."""

from datetime import timedelta
from uuid import uuid4

from tests.support import parse_local_time
from wagdesk.scheduling.day_schedule import Assignment, DaySchedule, Interval, Requirement, Resource

DANA = Resource(uuid4(), "Dana", ["grooming"])
LEE = Resource(uuid4(), "Lee", ["grooming"])
TABLE = Resource(uuid4(), "Table", ["table"], capacity=2)
PET_ID = uuid4()


def build_schedule(*assignments, staff=(DANA, LEE), rooms=(TABLE,)):
    opening_hours = Interval(parse_local_time("08:00"), parse_local_time("18:00"))
    return DaySchedule(opening_hours, staff, rooms).add_assignments(assignments)


def build_requirement(duration_min=60, skill_tag="grooming", room_type="table", pet_id=PET_ID):
    return Requirement(uuid4(), pet_id, timedelta(minutes=duration_min), skill_tag, room_type)


def build_assignment(start, end, **attributes):
    defaults = {"catalog_id": uuid4(), "pet_id": uuid4(), "staff_id": None, "room_id": None}
    return Assignment(parse_local_time(start), parse_local_time(end), **defaults | attributes)
