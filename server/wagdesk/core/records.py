"""Loading, locking and saving of records."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any, TypeVar
from uuid import UUID

import psycopg
from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.exc import IntegrityError

from wagdesk.core.database import LocationRecord, Record, db
from wagdesk.core.errors import ApiError, NotFoundError

RecordT = TypeVar("RecordT", bound=Record)
LocationRecordT = TypeVar("LocationRecordT", bound=LocationRecord)


def get_record(
    model: type[LocationRecordT], location_id: UUID, record_id: UUID, *conditions: ColumnElement[bool]
) -> LocationRecordT:
    """Return the location's record that matches `conditions`, or raise `NotFoundError`."""
    return require_record(select_record(model, *conditions), location_id, record_id)


def select_record(model: type[LocationRecordT], *conditions: ColumnElement[bool]) -> Select[LocationRecordT]:
    """Return a query for `require_record`. Building one costs as much as running it, so hot paths keep it."""
    is_requested = (model.id == bindparam("record_id"), model.location_id == bindparam("location_id"))
    return select(model).where(*is_requested, *conditions)


def require_record(
    query: Select[LocationRecordT], location_id: UUID, record_id: UUID, **parameters: object
) -> LocationRecordT:
    record = db.session.scalar(query, {"location_id": location_id, "record_id": record_id, **parameters})
    if record is None:
        raise NotFoundError
    return record


def list_page(query: Select[RecordT], page: int, page_size: int) -> list[RecordT]:
    """Return the 1-based `page` of an ordered `query`."""
    return list(db.session.scalars(query.limit(page_size).offset((page - 1) * page_size)))


def lock_record(record: Record) -> None:
    """Lock the row of `record` until the transaction ends, and reload the record from that row."""
    model = type(record)
    # FOR NO KEY UPDATE lets other transactions insert rows that reference this one.
    db.session.execute(select(model.id).where(model.id == record.id).with_for_update(key_share=True))
    db.session.refresh(record)


def insert_record(record: RecordT) -> RecordT:
    db.session.add(record)
    db.session.flush()
    return record


def update_record(record: RecordT, changes: Mapping[str, Any]) -> RecordT:
    for attribute_name, value in changes.items():
        setattr(record, attribute_name, value)
    db.session.flush()
    return record


@contextmanager
def translate_constraint_errors(errors_by_constraint: Mapping[str, ApiError]) -> Iterator[None]:
    """Flush the block's writes, raising the mapped error if PostgreSQL reports one of the constraints."""
    try:
        yield
        db.session.flush()
    except IntegrityError as error:
        constraint_name = error.orig.diag.constraint_name if isinstance(error.orig, psycopg.Error) else None
        if constraint_name is None or constraint_name not in errors_by_constraint:
            raise
        raise errors_by_constraint[constraint_name] from None
