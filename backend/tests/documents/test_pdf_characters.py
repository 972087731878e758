import pytest

from tests.documents.pdf_factory import (
    BODY_Y,
    Text,
    build_pdf,
    build_superscript,
    rotate_pdf,
    set_unicode_map,
)


@pytest.mark.parametrize(
    ("base", "exponent", "suffix", "expected"),
    [
        ("Give 10", "11", " CFU daily", "Give 10¹¹ CFU daily"),
        ("4 × 10", "9", "/L", "4 × 10⁹/L"),
        ("10", "-3", " mol", "10⁻³ mol"),
        ("75 mg/m", "2", ", once", "75 mg/m², once"),
        ("Ca", "2+", " ions", "Ca²⁺ ions"),
        ("The limit is 4.", "12", " Next", "The limit is 4.¹² Next"),
    ],
)
def test_raised_digits_become_superscripts(extract_pdf, base, exponent, suffix, expected):
    pdf = build_pdf([Text(base), build_superscript(exponent), Text(suffix, x=None)])

    assert extract_pdf(pdf) == [expected]


def test_exponent_is_restored_on_a_rotated_page(extract_pdf):
    pdf = build_pdf([Text("Give 10"), build_superscript("11"), Text(" CFU", x=None)])

    assert extract_pdf(rotate_pdf(pdf)) == ["Give 10¹¹ CFU"]


def test_exponent_is_restored_after_a_surrogate_pair(extract_pdf):
    pdf = build_pdf([Text("x = 10"), build_superscript("11")])

    pages = extract_pdf(set_unicode_map(pdf, font_name="Helvetica", mapping={"x": "𝑥"}))

    assert pages == ["𝑥 = 10¹¹"]


@pytest.mark.parametrize(
    "digit",
    [
        pytest.param(Text("2", x=None, y=BODY_Y + 2, size=7), id="subscript"),
        pytest.param(Text("2", x=None, size=7), id="small"),
        pytest.param(Text("2", x=None, y=BODY_Y - 1), id="misaligned"),
    ],
)
def test_digit_that_is_not_small_and_raised_is_unchanged(extract_pdf, digit):
    assert extract_pdf(build_pdf([Text("SpO"), digit])) == ["SpO2"]


@pytest.mark.parametrize(
    ("code", "reported", "expected"),
    [
        ("m", "\u00b5", "50 μg"),
        ("m", "m", "50 μg"),
        ("m", "\uf06d", "50 μg"),
        ("³", "³", "50 ≥g"),
        ("£", "\uf0a3", "50 ≤g"),
    ],
)
def test_symbol_font_character_is_decoded(extract_pdf, code, reported, expected):
    pdf = build_pdf([Text("50 "), Text(code, x=None, font="symbol"), Text("g", x=None)])

    pages = extract_pdf(set_unicode_map(pdf, font_name="Symbol", mapping={code: reported}))

    assert pages == [expected]


def test_symbol_font_mu_without_a_unicode_map_differs_from_m(extract_pdf):
    pdf = build_pdf([Text("50 "), Text("m", x=None, font="symbol"), Text("g, not 50 mg", x=None)])

    assert extract_pdf(pdf) == ["50 μg, not 50 mg"]


@pytest.mark.parametrize(
    ("reported", "expected"),
    [
        pytest.param("\u00b5", "μ", id="micro-sign"),
        pytest.param("\uf06d", "μ", id="symbol-code-in-renamed-font"),
        pytest.param("\u2206", "Δ", id="increment-sign"),
        pytest.param("α\u0301", "ά", id="combining-tonos"),
        pytest.param("⁹", "⁹", id="superscript"),
        pytest.param("\x16", "\ufffd", id="control-character"),
        pytest.param("\ue123", "\ufffd", id="private-use"),
    ],
)
def test_character_is_normalized(extract_pdf, reported, expected):
    pdf = set_unicode_map(build_pdf("50 xg"), font_name="Helvetica", mapping={"x": reported})

    assert extract_pdf(pdf) == [f"50 {expected}g"]
