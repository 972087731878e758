import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.rosters.parser import InvalidRosterError, parse_roster

EXPECTED = [("eleni@example.edu", "Ελένη Παππά"), ("alex@example.edu", "Alex Morgan")]
CLEAN = "email,name\neleni@example.edu,Ελένη Παππά\nalex@example.edu,Alex Morgan\n"


def parse_text(text):
    return [(entry.email, entry.name) for entry in parse_roster(text.encode())]


SAVED_FORMS = {
    "clean": CLEAN,
    "semicolons": CLEAN.replace(",", ";"),
    "tabs": CLEAN.replace(",", "\t"),
    "byte order mark": "\ufeff" + CLEAN,
    "CRLF": CLEAN.replace("\n", "\r\n"),
    "CR": CLEAN.replace("\n", "\r"),
    "Greek headers": CLEAN.replace("email,name", "Ηλ. ταχυδρομείο,ΟΝΟΜΑΤΕΠΩΝΥΜΟ"),
    "header spelling": CLEAN.replace("email,name", " E-Mail Address , Full_Name"),
    "title": "Nursing, year 1; winter\n\n" + CLEAN,
    "separator hint": "sep=;\n" + CLEAN.replace(",", ";"),
    "empty rows": CLEAN.replace("\n", "\n,\n\n"),
    "trailing separators": CLEAN.replace("\n", ",,\n"),
    "spaces and capitals": CLEAN.replace("alex@example.edu", " Alex@Example.EDU\u00a0"),
    "duplicate": CLEAN + "ELENI@example.edu,ΕΛΕΝΗ ΠΑΠΠΑ\n",
    "repeated header": CLEAN.replace("alex@", "email,name\nalex@"),
    "order and extra columns": (
        "ΑΜ,Name,Year,Email\n7,Ελένη Παππά,1,eleni@example.edu\n8,Alex Morgan,,alex@example.edu"
    ),
    "split name": (
        "Επώνυμο;Όνομα;Email\nΠαππά;Ελένη;eleni@example.edu\nMorgan;Alex;alex@example.edu"
    ),
}


@pytest.mark.parametrize("text", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_a_saved_form_reads_like_the_clean_file(text):
    assert parse_text(text) == EXPECTED


@pytest.mark.parametrize("encoding", ["cp1253", "utf-16"])
def test_another_encoding_is_refused_with_how_to_save_it(encoding):
    with pytest.raises(InvalidRosterError, match="CSV UTF-8"):
        parse_roster(CLEAN.encode(encoding))


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row"),
        ("alex@example.edu,Alex Morgan", "No header row"),
        ("email,name\n", "No student follows the header in row 1"),
        ("email,name,e-mail\n", "Row 1 has several email columns"),
        ("Title\n\n" + CLEAN + "maria,Maria", "Row 6: 'maria' is not a valid email"),
        (CLEAN + "maria@example.edu", "Row 4: '' is not a valid name"),
        (CLEAN + "maria@example.edu,Ma\0ria", "Row 4: .* is not a valid name"),
        (CLEAN + "maria@example.edu,Dima, Maria", "Row 4: it has more cells than the header"),
        (CLEAN + "alex@example.edu,Maria Dima", "Row 4: alex@example.edu is listed as both"),
        (CLEAN.replace("Ελένη", '"Ελένη'), "Row 2: a cell runs into the next rows"),
    ],
)
def test_an_invalid_file_is_refused_with_its_cause(text, expected_message):
    with pytest.raises(InvalidRosterError, match=expected_message):
        parse_text(text)


@given(
    names=st.lists(st.text("abΩά,;'\"-", min_size=1, max_size=12), min_size=1, max_size=8),
    delimiter=st.sampled_from(",;\t"),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_any_written_roster_reads_back_unchanged(names, delimiter, quoting):
    rows = [(f"student{index}@example.edu", name) for index, name in enumerate(names)]
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter, quoting=quoting).writerows([("email", "name"), *rows])

    assert parse_text(output.getvalue()) == rows
