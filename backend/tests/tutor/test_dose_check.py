import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.tutor.dose_check.verification import find_unverified_values

ENGLISH = "The usual value is {}."
GREEK = "Η συνήθης τιμή είναι {}."


def check_answer(answer_text, reference_text):
    return find_unverified_values(
        answer_text, reference_texts=[reference_text], default_locale="en"
    )


@pytest.mark.parametrize(
    ("answer_value", "source_value"),
    [
        ("50 mcg", "50 \u00b5g"),
        ("50 \u03bcg", "50 micrograms"),
        ("5000 units", "5,000 IU"),
        ("5000 IU", "5\u202f000 IU"),
        ("0.5 mg", ".50mg"),
        ("**5** mg", "a 5-mg tablet"),
        ("5–10 mg", "5 to 10 mg"),
        ("5~10 mg", "between 5 and 10 mg"),
        ("5 mg to 10 mg", "5-10 mg"),
        ("15 mg/kg", "15 mg per kilogram"),
        ("4 g/day", "4 g in 24 hours"),
        ("4 g", "4 g daily"),
        ("250 mg/5 mL", "250 mg in 5 ml"),
        ("60–100 bpm", "60 to 100 beats per minute"),
        ("12/min", "12 breaths a minute"),
        ("80 mmHg", "120/80 mm Hg"),
        ("38°C", "38.0 °C"),
        ("4–11 × 10⁹/L", "4 to 11×10⁹/L"),
    ],
)
def test_value_in_another_spelling_passes(answer_value, source_value):
    assert check_answer(ENGLISH.format(answer_value), "") != []
    assert check_answer(ENGLISH.format(answer_value), ENGLISH.format(source_value)) == []


@pytest.mark.parametrize(
    ("answer_value", "source_value"),
    [
        ("5 mg", "0.5 mg"),
        ("5 mg", ".5 mg"),
        ("5 mg", "25 mg"),
        ("5 mg", "5 mcg"),
        ("5 mg", "5 mg/kg"),
        ("5 mg/kg", "5 mg"),
        ("5 mg/kg/h", "5 mg/kg/day"),
        ("5 mg an hour", "5 mg a day"),
        ("2–10 mg", "5–10 mg"),
        ("7 mg", "5–10 mg"),
        ("2 tablets", "1/2 tablet"),
        ("1000 mg", "1 g"),
        ("250 mg/mL", "250 mg/5 mL"),
        ("140/80 mmHg", "120/80 mmHg"),
        ("1011 CFU", "10¹¹ CFU"),
        ("10⁹ CFU", "10¹¹ CFU"),
        ("4 hours", "6 hours"),
    ],
)
def test_different_value_is_flagged_as_written(answer_value, source_value):
    flagged_values = check_answer(ENGLISH.format(answer_value), ENGLISH.format(source_value))

    assert flagged_values == [answer_value]


@pytest.mark.parametrize(
    ("english_value", "greek_value", "is_equal"),
    [
        ("0.125 mg", "0.125 mg", True),
        ("0.125 mg", "0,125 mg", True),
        ("125 mg", "0.125 mg", False),
        ("2.5 mg", "2.5 mg", True),
        ("1,250.5 mL", "1.250,5 mL", True),
        ("1,250 mg", "1,250 mg", False),
        ("5.000 IU", "5.000 IU", False),
        ("10 units", "10 μονάδες", True),
        ("60–100 bpm", "60 έως 100 παλμοί το λεπτό", True),
        ("5 L/min", "5 λίτρα ανά λεπτό", True),
    ],
)
def test_number_is_read_in_the_language_of_its_text(english_value, greek_value, is_equal):
    english_text, greek_text = ENGLISH.format(english_value), GREEK.format(greek_value)

    assert (check_answer(english_text, greek_text) == []) is is_equal
    assert (check_answer(greek_text, english_text) == []) is is_equal


@pytest.mark.parametrize(
    "text", ["1. Gloves on page 12.", "The 5 moments", "2 large lobes", "Step 2\nL arm", "B12 dose"]
)
def test_number_without_a_clinical_unit_is_ignored(text):
    assert check_answer(text, "") == []


def test_repeated_value_is_flagged_once():
    assert check_answer("Give 5 mg, then 5 mg.", "") == ["5 mg"]


@given(
    st.lists(
        st.sampled_from(["1", "000", ".", ",", " ", "/", "-", "mg", "min", " per ", "⁹", "½", "×"]),
        min_size=5,
    ).map("".join)
)
def test_any_text_verifies_itself(text):
    assert check_answer(text, text) == []
