"""The SQLAlchemy extension and the base classes of all models."""

import enum
from datetime import datetime
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BindParameter, DateTime, Enum, ForeignKey, MetaData, Text, Uuid, bindparam, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from wagdesk.core.local_time import get_now

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

# Stored as text: a native PostgreSQL enum type would outlive a downgrade.
ENUM_TYPE = Enum(
    enum.StrEnum,
    native_enum=False,
    length=32,
    values_callable=lambda members: [member.value for member in members],
)

# The current time in a query that is built once.
NOW_PARAMETER = bindparam("now", type_=DateTime(timezone=True))


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            enum.StrEnum: ENUM_TYPE,
            list[str]: ARRAY(Text()),
            list[UUID]: ARRAY(Uuid()),
        },
    )


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=1)


class LocationRecord(Record):
    """A record that belongs to one location and is invisible to all others."""

    __abstract__ = True

    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"), sort_order=-1)


# With the connection in UTC, differences between loaded timestamps are elapsed time across clock changes.
CONNECTION_ARGUMENTS = {"options": "-c timezone=UTC", "connect_timeout": 5}

db = SQLAlchemy(metadata=Base.metadata, engine_options={"connect_args": CONNECTION_ARGUMENTS})


def inline_status(status: enum.StrEnum) -> BindParameter[str]:
    """Render `status` as a literal: a prepared statement cannot match a parameter to a partial index."""
    return literal(status.value, literal_execute=True)
