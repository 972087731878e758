import pytest

from chiron.tutor.snippets import select_snippet

SOURCE_TEXT = "Cuff size\nCuff size changes the reading. The bladder covers 80% of the arm."


@pytest.mark.parametrize(
    ("answer_text", "expected_snippet"),
    [
        ("Cuff size changes readings. [2] Check the bladder. [1]", "The bladder covers"),
        ("Check the bladder [2][1]. Cuff size changes readings.", "The bladder covers"),
        ("Ο αεροθάλαμος καλύπτει το 80%. [1]", "The bladder covers"),
        ("Mind the cuff size. [1]", "Cuff size changes"),
        ("Size matters. [1] The bladder covers 80% of the arm. [1]", "Cuff size changes"),
    ],
)
def test_snippet_supports_the_citing_sentence(answer_text, expected_snippet):
    snippet = select_snippet(SOURCE_TEXT, answer_text=answer_text, marker_number=1)

    assert snippet.startswith(expected_snippet)
