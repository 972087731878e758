from hypothesis import given
from hypothesis import strategies as st

from chiron.tutor.reasoning import remove_reasoning

OUTPUT = "<think>First.</think>Na <135 <think>Second.</think>and K >5."
ANSWER = "Na <135 and K >5."


def test_text_around_reasoning_blocks_is_kept():
    assert remove_reasoning(OUTPUT) == ANSWER


@given(st.integers(0, len(OUTPUT)))
def test_no_prefix_of_the_output_shows_reasoning(length):
    assert ANSWER.startswith(remove_reasoning(OUTPUT[:length]))
