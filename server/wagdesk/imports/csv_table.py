"""Reading of a CSV file's bytes as a header and numbered rows."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from http import HTTPStatus
from itertools import islice

from wagdesk.imports.columns import Column, match_columns
from wagdesk.imports.errors import ImportFileError

MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 1_000
MAX_HEADER_LINE_NUMBER = 50
DELIMITERS = ",;\t|"

# Whitespace, and the zero-width and direction marks that come along with pasted text.
PADDING_CHARACTERS = " \t\r\n\xa0\u2007\u202f\u3000\u200b\u200e\u200f\u202a\u202c\u202d\u2060\ufeff"
# Exports write ="0123" or '+123 to keep a spreadsheet from evaluating a cell.
ESCAPED_CELL = re.compile(r"""="(.*)"|'([-+=@(\d].*)""")


class FileTooLargeError(ImportFileError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self) -> None:
        super().__init__(
            "file_too_large", f"This file is over {MAX_FILE_MEGABYTES} MB. Split it into smaller files."
        )


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    cells: list[str]
    indexes: dict[Column, int]

    def get_name(self, column: Column) -> str:
        return clean_cell(self.cells[self.indexes[column]]) if column in self.indexes else ""


@dataclass(frozen=True, slots=True)
class Row:
    line_number: int
    cells: list[str]
    header: Header

    def get_text(self, column: Column) -> str:
        """Return the cell of `column`, or "" if the file or this row lacks it."""
        index = self.header.indexes.get(column)
        return "" if index is None or index >= len(self.cells) else clean_cell(self.cells[index])


@dataclass(frozen=True)
class Table:
    """Iterating parses `text` again, so that a large file's cells are never all in memory."""

    text: str
    header: Header
    row_count: int

    def __iter__(self) -> Iterator[Row]:
        return iterate_rows(self.text, self.header)


def read_table(content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    text = decode_content(content)
    header = find_header(text)
    row_count = sum(1 for _ in islice(iterate_rows(text, header), MAX_ROW_COUNT + 1))
    if row_count > MAX_ROW_COUNT:
        raise ImportFileError(
            "too_many_rows", f"This file has over {MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )
    if row_count == 0:
        raise ImportFileError("no_rows", "This file has column names, but no customers under them.")
    return Table(text, header, row_count)


def decode_content(content: bytes) -> str:
    refusal = ImportFileError(
        "unsupported_encoding",
        "This file isn't saved as CSV UTF-8. Open it in your spreadsheet, "
        "choose Save As, pick “CSV UTF-8” and try again.",
    )
    # NUL is valid UTF-8, but PostgreSQL cannot store it.
    if b"\0" in content:
        raise refusal
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise refusal from None


def find_header(text: str) -> Header:
    """Return the leading row that, split at one of `DELIMITERS`, names the most known columns."""
    header = max(iterate_header_candidates(text), key=lambda candidate: len(candidate.indexes), default=None)
    if header is None or not header.indexes:
        raise ImportFileError(
            "missing_columns",
            "We couldn't find the column names. Start the file with a row like "
            "“First name, Last name, Phone, E-mail, Pet name”.",
        )
    for alternatives in ([Column.FIRST_NAME, Column.FULL_NAME], [Column.PHONE]):
        if header.indexes.keys().isdisjoint(alternatives):
            raise ImportFileError(
                "missing_columns",
                f"Line {header.line_number} has no column called “{alternatives[0]}”. "
                "Add it, or rename the column that holds it.",
            )
    return header


def iterate_header_candidates(text: str) -> Iterator[Header]:
    lines = list(islice(io.StringIO(text, newline=None), MAX_HEADER_LINE_NUMBER))
    for delimiter in DELIMITERS:
        reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
        try:
            for all_cells in reader:
                cells = all_cells[:MAX_COLUMN_COUNT]
                yield Header(reader.line_num, delimiter, cells, match_columns(cells))
        except csv.Error:
            # Under the wrong delimiter, a cell can exceed the reader's size limit.
            continue


def iterate_rows(text: str, header: Header) -> Iterator[Row]:
    """Yield the rows below `header`, without empty rows and repeats of the header."""
    lines = islice(io.StringIO(text, newline=None), header.line_number, None)
    # Without `strict`, an unclosed quote would merge all later rows into one cell.
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for cells in reader:
            if cells != header.cells and has_text(cells):
                yield Row(line_number, cells, header)
            line_number = header.line_number + reader.line_num + 1
    except csv.Error:
        raise ImportFileError(
            "malformed_csv",
            f'Line {line_number} has a stray quotation mark (") or a cell that is far too long. '
            "Correct that line and try again.",
        ) from None


def has_text(cells: list[str]) -> bool:
    return bool("".join(cells).strip(PADDING_CHARACTERS))


def clean_cell(cell: str) -> str:
    text = cell.strip(PADDING_CHARACTERS)
    match = ESCAPED_CELL.fullmatch(text)
    return (match[1] or match[2] or "") if match else text
