"""Records combined with computed values, for a response schema to dump as one object."""

from dataclasses import dataclass
from typing import Any, Generic

from wagdesk.core.records import RecordT


@dataclass(frozen=True)
class RecordView(Generic[RecordT]):
    """Subclasses add computed fields; every other attribute is read from `record`."""

    record: RecordT

    def __getattr__(self, name: str) -> Any:
        return getattr(self.record, name)
