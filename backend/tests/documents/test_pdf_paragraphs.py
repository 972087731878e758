import pytest

from tests.documents.pdf_factory import BODY_Y, LINE_HEIGHT, Text, build_pdf, stack_lines

FULL_LINE = "The usual starting dose for an adult with normal renal function is"
SENTENCE = "Warfarin prevents clots in patients with atrial fibrillation."


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (f"{FULL_LINE}\ngiven once daily.", f"{FULL_LINE} given once daily."),
        (f"{FULL_LINE}\n5 mg once daily.", f"{FULL_LINE} 5 mg once daily."),
        (f"{FULL_LINE}\nINR dependent.", f"{FULL_LINE} INR dependent."),
        (f"{FULL_LINE} admin-\nistered daily.", f"{FULL_LINE} administered daily."),
        (f"{FULL_LINE} 5-\n10 mg.", f"{FULL_LINE} 5-10 mg."),
        (f"{FULL_LINE} anti-\nXa guided.", f"{FULL_LINE} anti-Xa guided."),
    ],
)
def test_wrapped_lines_are_joined(extract_pdf, lines, expected):
    assert extract_pdf(build_pdf(lines)) == [expected]


@pytest.mark.parametrize(
    "runs",
    [
        pytest.param(stack_lines(["Anticoagulants", SENTENCE]), id="short-heading"),
        pytest.param(stack_lines(["Blood gases", f"pH falls. {SENTENCE}"]), id="heading-before-pH"),
        pytest.param([Text(FULL_LINE, y=BODY_Y - 16, size=14), Text(SENTENCE)], id="large-heading"),
        pytest.param(
            [Text(FULL_LINE, y=BODY_Y - 14, style="B"), Text(SENTENCE)], id="bold-heading"
        ),
        pytest.param(stack_lines([f"• {FULL_LINE}", "• check the INR"]), id="bullets"),
        pytest.param(stack_lines([f"1. {FULL_LINE}", "2. check the INR"]), id="numbered-items"),
        pytest.param(stack_lines([f"{FULL_LINE}:", "low", "oral", SENTENCE]), id="drawn-bullets"),
    ],
)
def test_headings_and_list_items_keep_their_own_lines(extract_pdf, runs):
    [page] = extract_pdf(build_pdf(runs))

    assert page.splitlines() == [run.content for run in runs]


def test_value_that_wraps_with_its_unit_is_joined(extract_pdf):
    lines = [FULL_LINE, "halved when the blood pressure has dropped below", "100/60 mmHg."]

    assert extract_pdf(build_pdf(stack_lines(lines))) == [" ".join(lines)]


def test_table_rows_keep_their_own_lines(extract_pdf):
    second_y = BODY_Y + LINE_HEIGHT
    first_row = [Text("Adult"), Text("60", x=400)]
    second_row = [Text("Infant", y=second_y), Text("100", x=400, y=second_y)]

    assert extract_pdf(build_pdf(first_row + second_row)) == ["Adult 60\nInfant 100"]


def test_two_columns_are_read_in_order(extract_pdf):
    left_column = stack_lines(["Warfarin is taken", "by mouth."])
    right_column = stack_lines(["Heparin is given", "by injection."], x=320)

    pages = extract_pdf(build_pdf(left_column + right_column))

    assert pages == ["Warfarin is taken by mouth.\nHeparin is given by injection."]


def test_margin_note_does_not_interrupt_its_sentence(extract_pdf):
    first_line, second_line = stack_lines([FULL_LINE, "given once daily."])
    note = Text("See the formulary", x=450, size=8)

    pages = extract_pdf(build_pdf([first_line, note, second_line]))

    assert pages == [f"{FULL_LINE} given once daily.\nSee the formulary"]
