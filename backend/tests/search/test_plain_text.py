import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.search.plain_text import convert_to_plain_text


@pytest.mark.parametrize(
    ("markdown", "expected"),
    [
        ("## The **brachial** pulse", "The brachial pulse"),
        ("- *Rest* for _five_ `minutes`", "Rest for five minutes"),
        ("1. Give **5 mg** or **10 mg** [1][2].", "Give 5 mg or 10 mg."),
        ("> ***Never*** recap", "Never recap"),
        ("**Check *both* arms**", "Check both arms"),
        ("| Adult | **60–100** |", "Adult · 60–100"),
        ("|:---|---:|", ""),
        ("```text", ""),
        ("See [the guide](https://example.org/a).", "See the guide."),
    ],
)
def test_marks_are_removed(markdown, expected):
    assert convert_to_plain_text(markdown) == expected


@pytest.mark.parametrize(
    "text",
    [
        "2*3*4",
        "2 * 3 * 4",
        "2**3 and 4**2",
        "5~10 mg every 4~6 h",
        "Na <a and K >5",
        "> 38 °C is a fever",
        "-5 mmHg",
        "2.5 mg",
        "[Na+](mmol/L) [135-145]",
        "dose_per_kg",
    ],
)
def test_clinical_text_is_unchanged(text):
    assert convert_to_plain_text(text) == text


@given(st.text("a1*_`#>|-[]() \n\r"))
def test_line_count_is_preserved(markdown):
    assert convert_to_plain_text(markdown).count("\n") == markdown.count("\n")
