import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.tutor.markers import renumber_markers

VALID_NUMBERS = range(1, 7)
outputs = st.lists(
    st.sampled_from(["Word", " ", ". ", "\n"]) | st.integers(0, 12).map("[{}]".format)
).map("".join)


@pytest.mark.parametrize(
    ("output", "expected_text", "expected_numbers"),
    [
        ("A [3]. B [1]. C [3].", "A [1]. B [2]. C [1].", [3, 1]),
        ("A [2][2] [9].", "A [1].", [2]),
        ("A [9], [2].", "A [1].", [2]),
        ("A [4, 2].", "A [1][2].", [4, 2]),
        ("A [2-4].", "A [1][2][3].", [2, 3, 4]),
        ("A [0].", "A.", []),
        ("A [2", "A", []),
        ("[Na+] is [135-145], rate [12-20].", "[Na+] is [135-145], rate [12-20].", []),
    ],
)
def test_markers_are_renumbered_by_first_appearance(output, expected_text, expected_numbers):
    result = renumber_markers(output, valid_numbers=VALID_NUMBERS)

    assert (result.text, result.source_numbers) == (expected_text, expected_numbers)


@given(outputs)
def test_markers_and_citations_correspond(output):
    result = renumber_markers(output, valid_numbers=VALID_NUMBERS)

    marker_numbers = {int(number) for number in re.findall(r"\[(\d+)\]", result.text)}
    assert marker_numbers == set(range(1, len(result.source_numbers) + 1))


@given(outputs, st.integers(0, 40))
def test_streamed_text_is_a_prefix_of_the_final_text(output, length):
    streamed_text = renumber_markers(output[:length], valid_numbers=VALID_NUMBERS).text

    assert renumber_markers(output, valid_numbers=VALID_NUMBERS).text.startswith(streamed_text)
