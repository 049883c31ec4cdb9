"""The indexed terms of owners and pets, and the queries that match them by prefix.

Terms are split on `SEPARATORS` instead of by PostgreSQL's text parser, which drops `%` and `_`.
"""

import re
import unicodedata
from typing import Literal

from sqlalchemy import ColumnElement, Computed, Index, cast, func
from sqlalchemy.dialects.postgresql import TSQUERY, TSVECTOR
from sqlalchemy.orm import MappedColumn, mapped_column

# Python and PostgreSQL both evaluate these patterns.
SEPARATORS = r"[\s,\u0027\u2019-]+"
ACCENTS = r"[\u0300-\u036f]"

PENDING_LIST_LIMIT_KB = 256


def create_search_column(*text_expressions: str) -> MappedColumn[str]:
    """Return a generated column with the words of the SQL expressions, in lower case and without accents."""
    text = "||','||".join(text_expressions)
    folded_text = f"lower(regexp_replace(normalize({text},NFD),'{ACCENTS}','','g'))"
    terms = f"array_to_tsvector(array_remove(regexp_split_to_array({folded_text},'{SEPARATORS}'),''))"
    return mapped_column(TSVECTOR, Computed(terms, persisted=True), deferred=True)


def create_search_index() -> Index:
    # Each search scans the whole pending list (4 MB by default), but having none slows imports down.
    return Index(
        None,
        "search_terms",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": PENDING_LIST_LIMIT_KB},
    )


def split_terms(text: str) -> list[str]:
    unaccented_text = re.sub(ACCENTS, "", unicodedata.normalize("NFD", text))
    return [term for term in re.split(SEPARATORS, unaccented_text) if term]


def build_prefix_query(terms: list[str], operator: Literal["&", "|"]) -> ColumnElement[str]:
    """Return a tsquery for all (`&`) or any (`|`) of `terms`, which contain no `SEPARATORS`."""
    escaped_terms = [term.replace("\\", "\\\\") for term in terms]
    return cast(func.lower(operator.join(f"'{term}':*" for term in escaped_terms)), TSQUERY)
