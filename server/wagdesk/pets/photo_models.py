import base64
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wagdesk.core.database import LocationRecord


class PhotoKind(StrEnum):
    PORTRAIT = "portrait"
    VACCINE_CERTIFICATE = "vaccine_certificate"


class PetPhoto(LocationRecord):
    """A JPEG that never changes: a replacement is a new row, so an id always names the same image."""

    __tablename__ = "pet_photos"
    __table_args__ = (UniqueConstraint("pet_id", "kind"),)

    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id"))
    kind: Mapped[PhotoKind]
    width: Mapped[int]
    height: Mapped[int]
    content: Mapped[bytes] = mapped_column(deferred=True)

    @property
    def data_uri(self) -> str:
        return f"data:image/jpeg;base64,{base64.b64encode(self.content).decode()}"
