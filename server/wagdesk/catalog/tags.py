"""Skill tags and room types. They are stored in one form, so every comparison is plain equality."""

from typing import Any

from wagdesk.core.fields import Text


class Tag(Text):
    """A skill tag or room type, loaded in lower case with single spaces between its words."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(40, **kwargs)

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).lower()
