"""Reads a registrar's CSV file as spreadsheets save it."""

import csv
import io
import unicodedata
from dataclasses import dataclass

from pydantic import ValidationError

from chiron.core.errors import InvalidRequestError
from chiron.core.text import normalize_text
from chiron.rosters.schemas import RosterEntry

DELIMITERS = ",;\t"
MAX_HEADER_ROW_NUMBER = 30
MAX_REPORTED_ROW_COUNT = 10

# By field, as `normalize_header` returns them.
HEADER_NAMES = {
    "email": {
        *("email", "mail", "emailaddress", "studentemail", "institutionalemail"),
        *("ηλεκτρονικοταχυδρομειο", "ηλταχυδρομειο", "ηλεκτρονικηδιευθυνση", "ηλδιευθυνση"),
        *("διευθυνσηemail", "διευθυνσηηλεκτρονικουταχυδρομειου", "ιδρυματικοemail"),
        *("ακαδημαικοemail", "emailφοιτητη"),
    },
    "full_name": {"fullname", "studentname", "displayname", "ονοματεπωνυμο", "πληρεσονομα"},
    "name": {"name", "firstname", "givenname", "ονομα"},
    "surname": {"surname", "lastname", "familyname", "επωνυμο", "επιθετο"},
}
FIELDS_BY_HEADER = {name: field for field, names in HEADER_NAMES.items() for name in names}


class InvalidRosterError(InvalidRequestError):
    code = "invalid_roster"


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: list[str]
    email_index: int
    name_indexes: list[int]


def parse_roster(content: bytes) -> list[RosterEntry]:
    """Return one entry per distinct email, or raise an error that names the invalid rows."""
    text = decode_roster(content)
    for delimiter in DELIMITERS:
        rows = split_rows(text, delimiter)
        if header := find_header(rows):
            return read_entries(rows, header)
    raise InvalidRosterError(
        "No header row was found. The file needs an email column and a name (Ονοματεπώνυμο) "
        "column, separated by commas, semicolons or tabs, and saved as CSV UTF-8."
    )


def decode_roster(content: bytes) -> str:
    try:
        return unicodedata.normalize("NFC", content.decode("utf-8-sig"))
    except UnicodeDecodeError as error:
        raise InvalidRosterError(
            'The file is not UTF-8 text. In Excel, choose Save As and the type "CSV UTF-8".'
        ) from error


def split_rows(text: str, delimiter: str) -> list[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    try:
        return [[cell.strip() for cell in row] for row in reader]
    except csv.Error as error:
        raise InvalidRosterError(f"Line {reader.line_num} is not valid CSV: {error}.") from error


def normalize_header(cell: str) -> str:
    return "".join(filter(str.isalnum, normalize_text(cell)))


def find_header(rows: list[list[str]]) -> Header | None:
    for row_number, cells in enumerate(rows[:MAX_HEADER_ROW_NUMBER], start=1):
        fields = [FIELDS_BY_HEADER.get(normalize_header(cell)) for cell in cells]
        name_fields = ["full_name"] if "full_name" in fields else ["name", "surname"]
        name_indexes = [fields.index(field) for field in name_fields if field in fields]
        if "email" not in fields or not name_indexes:
            continue
        for field in ["email", *name_fields]:
            if fields.count(field) > 1:
                raise InvalidRosterError(f"Row {row_number} has several {field} columns. Keep one.")
        return Header(row_number, cells, fields.index("email"), name_indexes)
    return None


def read_entries(rows: list[list[str]], header: Header) -> list[RosterEntry]:
    entries_by_email: dict[str, RosterEntry] = {}
    row_errors: list[str] = []
    for row_number, cells in enumerate(rows[header.row_number :], start=header.row_number + 1):
        # A paginated report repeats its header.
        if not any(cells) or cells == header.cells:
            continue
        try:
            entry = read_entry(cells, header)
            require_same_name(entries_by_email.setdefault(entry.email, entry), entry)
        except ValueError as error:
            row_errors.append(f"Row {row_number}: {error}.")
        if len(row_errors) == MAX_REPORTED_ROW_COUNT:
            break
    if row_errors:
        raise InvalidRosterError(f"{' '.join(row_errors)} Nothing was imported.")
    if not entries_by_email:
        raise InvalidRosterError(f"No student follows the header in row {header.row_number}.")
    return list(entries_by_email.values())


def read_entry(cells: list[str], header: Header) -> RosterEntry:
    column_count = len(header.cells)
    if any(cells[column_count:]):
        raise ValueError("it has more cells than the header; quote a value that holds a separator")
    padded_cells = cells + [""] * (column_count - len(cells))
    email = padded_cells[header.email_index]
    name = " ".join(padded_cells[index] for index in header.name_indexes)
    # An unclosed quote makes the following rows part of one cell.
    if any("\n" in cell and "@" in cell for cell in cells):
        raise ValueError("a cell runs into the next rows; close its quotation mark")
    try:
        return RosterEntry(email=email, name=name)
    except ValidationError as error:
        detail = error.errors()[0]
        raise ValueError(f"{detail['input'][:80]!r} is not a valid {detail['loc'][0]}") from error


def require_same_name(first_entry: RosterEntry, entry: RosterEntry) -> None:
    if normalize_text(first_entry.name) != normalize_text(entry.name):
        raise ValueError(f"{entry.email} is listed as both {first_entry.name!r} and {entry.name!r}")
