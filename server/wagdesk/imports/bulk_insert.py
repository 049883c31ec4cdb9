"""Insertion of many owners and pets with PostgreSQL's COPY, in the session's transaction."""

from typing import Any, cast
from uuid import UUID, uuid4

import psycopg
from psycopg import sql

from wagdesk.core.database import db
from wagdesk.core.errors import ConflictError
from wagdesk.core.local_time import get_now
from wagdesk.core.qr_codes import generate_qr_token
from wagdesk.imports.matching import Household
from wagdesk.owners.models import Owner
from wagdesk.pets.models import Pet


class ConcurrentRegistrationError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "concurrent_registration",
            "An owner in this file registered during the import, so nothing was imported. Please try again.",
        )


def insert_households(location_id: UUID, households: list[Household]) -> None:
    """Insert the new owners and pets. COPY bypasses the models' defaults, so they are given here."""
    shared_values = {"location_id": location_id, "created_at": get_now()}
    owner_rows = [
        {
            **shared_values,
            **vars(household.owner),
            "id": household.owner_id,
            "owner_qr_token": generate_qr_token(),
        }
        for household in households
        if household.is_new
    ]
    pet_rows = [
        {**shared_values, **vars(pet), "id": uuid4(), "owner_id": household.owner_id, "archived": False}
        for household in households
        for pet in household.new_pets
    ]
    try:
        copy_rows(Owner.__tablename__, owner_rows)
    except psycopg.errors.UniqueViolation:
        # The driver's message holds the phone number, which must stay out of the logs.
        raise ConcurrentRegistrationError from None
    copy_rows(Pet.__tablename__, pet_rows)


def copy_rows(table_name: str, rows: list[dict[str, Any]]) -> None:
    """Insert `rows`, which all have the same keys in the same order."""
    if not rows:
        return
    column_names = sql.SQL(", ").join(map(sql.Identifier, rows[0]))
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(sql.Identifier(table_name), column_names)
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(list(row.values()))
