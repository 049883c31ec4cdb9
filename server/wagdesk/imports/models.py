from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagdesk.core.database import LocationRecord
from wagdesk.core.local_time import get_now
from wagdesk.imports.options import DateOrder, WeightUnit
from wagdesk.locations.models import Location


class ImportStatus(StrEnum):
    UPLOADED = "uploaded"
    PREVIEWING = "previewing"
    PREVIEW_FAILED = "preview_failed"
    READY = "ready"
    IMPORTING = "importing"
    IMPORT_FAILED = "import_failed"
    COMPLETED = "completed"


class ImportErrorCode(StrEnum):
    DATE_ORDER_REQUIRED = "date_order_required"
    WEIGHT_UNIT_REQUIRED = "weight_unit_required"
    INTERRUPTED = "interrupted"


class OwnerImport(LocationRecord):
    """An uploaded customer list on its way through preview and import."""

    __tablename__ = "owner_imports"

    file_name: Mapped[str]
    # Stored in the database so that any worker can read it. None once the import has completed.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    row_count: Mapped[int]
    date_order: Mapped[DateOrder | None]
    weight_unit: Mapped[WeightUnit | None]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.UPLOADED)
    # Set while a job is queued or running. A job writes only while its id is here.
    job_id: Mapped[UUID | None] = mapped_column(unique=True)
    progress_percent: Mapped[int] = mapped_column(default=0)
    # As dumped by `ImportReportSchema`.
    report: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    error_code: Mapped[ImportErrorCode | None]
    error_message: Mapped[str | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    location: Mapped[Location] = relationship()
