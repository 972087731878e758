import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.documents.chunking import MAX_CHUNK_LENGTH, split_into_chunks

TEN_ENGLISH_WORDS = "The nurse counts the radial pulse for one full minute."
TEN_GREEK_WORDS = "Ο νοσηλευτής μετρά τον κερκιδικό σφυγμό για ένα ολόκληρο λεπτό."

fragments = st.sampled_from(["word ", "Τέλος. ", "Heading\n", "x" * 90, "\n", "0.5 mg. "])
page_texts = st.lists(st.tuples(fragments, st.integers(1, 60)), max_size=12).map(
    lambda runs: "".join(fragment * count for fragment, count in runs)
)


def repeat_sentence(count, sentence=TEN_ENGLISH_WORDS):
    return " ".join([sentence] * count)


@pytest.mark.parametrize("sentence", [TEN_ENGLISH_WORDS, TEN_GREEK_WORDS])
def test_chunks_hold_80_words_of_whole_sentences(sentence):
    assert split_into_chunks(repeat_sentence(24, sentence)) == [repeat_sentence(8, sentence)] * 3


def test_short_remainder_joins_the_last_chunk():
    assert split_into_chunks(repeat_sentence(9)) == [repeat_sentence(9)]


def test_heading_stays_with_its_first_sentence():
    sections = [repeat_sentence(8), f"Blood pressure\n{repeat_sentence(5)}"]

    assert split_into_chunks("\n".join(sections)) == sections


def test_small_table_stays_in_one_chunk():
    table = "\n".join(f"Age {age} years 80 to 120 beats" for age in range(8))

    assert split_into_chunks(f"{repeat_sentence(6)}\n{table}") == [repeat_sentence(6), table]


def test_blank_page_has_no_chunks():
    assert split_into_chunks(" \n ") == []


@given(page_texts)
def test_chunks_preserve_every_character_in_order(text):
    assert "".join("".join(split_into_chunks(text)).split()) == "".join(text.split())


@given(page_texts)
def test_chunk_length_is_bounded(text):
    assert all(0 < len(chunk) <= MAX_CHUNK_LENGTH for chunk in split_into_chunks(text))
