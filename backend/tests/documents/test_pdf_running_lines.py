from dataclasses import replace

import pytest

from tests.documents.pdf_factory import FOOTER_Y, HEADER_Y, Text, build_pdf, stack_lines

BODIES = [
    f"{drug} is described on this page, together with its common adverse effects."
    for drug in ("Warfarin", "Heparin", "Digoxin", "Insulin", "Morphine", "Aspirin")
]


def build_pdf_with_repeated_line(line):
    """Put `line` on every page, with "{number}" replaced by a printed page number."""
    return build_pdf(
        *(
            [replace(line, content=line.content.format(number=number)), Text(body)]
            for number, body in enumerate(BODIES, start=7)
        )
    )


@pytest.mark.parametrize(
    "line",
    [
        Text("Clinical Pharmacology", y=HEADER_Y, size=9),
        Text("School of Nursing 2027", y=FOOTER_Y),
        Text("{number}", y=FOOTER_Y),
        Text("- {number} -", y=FOOTER_Y),
        Text("Page {number} of 40", y=FOOTER_Y),
        Text("{number} Anticoagulants", y=HEADER_Y),
    ],
    ids=lambda line: line.content,
)
def test_running_line_is_removed(extract_pdf, line):
    assert extract_pdf(build_pdf_with_repeated_line(line)) == BODIES


def test_alternating_headers_are_removed(extract_pdf):
    headers = [Text("Pharmacology", y=HEADER_Y), Text("Drug profiles", y=HEADER_Y)]
    pdf = build_pdf(*([headers[index % 2], Text(body)] for index, body in enumerate(BODIES)))

    assert extract_pdf(pdf) == BODIES


def test_page_with_only_a_running_header_has_no_text(extract_pdf):
    header = Text("Pharmacology", y=HEADER_Y)
    pdf = build_pdf(*([header, Text(body)] for body in BODIES), [header])

    assert extract_pdf(pdf) == [*BODIES, ""]


@pytest.mark.parametrize(
    "line",
    [
        pytest.param(Text("Drug safety", y=HEADER_Y, size=28), id="slide-title"),
        pytest.param(Text("Case {number}", y=HEADER_Y, size=16), id="numbered-title"),
        pytest.param(Text("Check for allergies", y=150), id="body-line"),
        pytest.param(Text("Maximum 4 g a day", y=FOOTER_Y, size=9), id="dose-in-footer"),
    ],
)
def test_repeated_content_stays_on_every_page(extract_pdf, line):
    pages = extract_pdf(build_pdf_with_repeated_line(line))

    assert [len(page.splitlines()) for page in pages] == [2] * len(BODIES)


def test_repeated_table_header_stays_on_every_page(extract_pdf):
    pdf = build_pdf(*(stack_lines(["Drug and notes", *[body] * 8], y=60) for body in BODIES))

    assert {page.splitlines()[0] for page in extract_pdf(pdf)} == {"Drug and notes"}


def test_warning_in_every_footer_stays_on_its_first_page(extract_pdf):
    warning = "Never give potassium as a bolus."

    pages = extract_pdf(build_pdf_with_repeated_line(Text(warning, y=FOOTER_Y)))

    assert pages == [f"{warning}\n{BODIES[0]}", *BODIES[1:]]
